import { useEffect, useReducer, useState } from 'react';
import type { RecordKind } from '../../domain/records';
import { useStore } from '../context/AccountContext';
import type { RecordStore } from '../storage/recordStore';
import { useErrorMessage } from './useErrorMessage';

// A long download changes the store once per page; reloading each time would starve it.
const SYNC_RELOAD_DELAY_MS = 250;

export interface QueryResult<Data> {
  /** The previous result stays available while a reload runs. */
  data: Data | undefined;
  isLoading: boolean;
  error: string | undefined;
  reload(): void;
}

/** Runs `load` now and after each change to `kinds`. `load` must have a stable identity. */
export function useStoreQuery<Data>(
  kinds: readonly RecordKind[],
  load: (store: RecordStore) => Promise<Data>,
): QueryResult<Data> {
  const store = useStore();
  const toErrorMessage = useErrorMessage();
  const [result, setResult] = useState<{ data?: Data; error?: string }>();
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);
  const kindsKey = kinds.join();

  useEffect(() => {
    let latestLoadId = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runLoad(): Promise<void> {
      const loadId = ++latestLoadId;
      const outcome = await load(store).then(
        data => ({ data }),
        error => ({ error: toErrorMessage(error) }),
      );
      if (loadId === latestLoadId) setResult(outcome);
    }

    function scheduleLoad(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        runLoad();
      }, SYNC_RELOAD_DELAY_MS);
    }

    runLoad();
    const unsubscribe = store.subscribe(kindsKey.split(',') as RecordKind[], ({ origin }) =>
      origin === 'local' ? runLoad() : scheduleLoad(),
    );
    return () => {
      latestLoadId += 1;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, kindsKey, load, reloadCount, toErrorMessage]);

  return { data: result?.data, error: result?.error, isLoading: result === undefined, reload };
}
