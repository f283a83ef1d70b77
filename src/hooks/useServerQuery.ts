import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import { useErrorMessage } from './useErrorMessage';
import type { QueryResult } from './useStoreQuery';

export interface ServerQuery<Data> extends QueryResult<Data> {
  isRefreshing: boolean;
  /** Replaces the data with a newer answer from the server, and ignores any load in flight. */
  setData(data: Data): void;
}

/**
 * Runs `load` whenever the screen comes into view, the app returns or the connection changes.
 * A failure sets `error` and keeps the last `data`. `load` must have a stable identity.
 */
export function useServerQuery<Data>(load: () => Promise<Data>): ServerQuery<Data> {
  const { isOnline } = useRuntime();
  const toErrorMessage = useErrorMessage();
  const [result, setResult] = useState<{ data?: Data; error?: string }>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestLoadIdRef = useRef(0);

  const reload = useCallback(async () => {
    const loadId = ++latestLoadIdRef.current;
    setIsRefreshing(true);
    const outcome = await load().then(
      data => ({ data, error: undefined }),
      error => ({ error: toErrorMessage(error) }),
    );
    if (loadId !== latestLoadIdRef.current) return;
    setResult(previous => ({ ...previous, ...outcome }));
    setIsRefreshing(false);
  }, [load, toErrorMessage]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const unsubscribe = isOnline.subscribe(reload);
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') reload();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    }, [isOnline, reload]),
  );

  function setData(data: Data): void {
    latestLoadIdRef.current += 1;
    setResult({ data });
    setIsRefreshing(false);
  }

  return {
    data: result?.data,
    error: result?.error,
    isLoading: result === undefined,
    isRefreshing,
    reload,
    setData,
  };
}
