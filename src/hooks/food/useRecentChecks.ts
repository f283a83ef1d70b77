import { useMemo } from 'react';
import { useProfile, useStore } from '../../context/AccountContext';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';
import { useRecord, useRecords } from '../useRecords';
import type { QueryResult } from '../useStoreQuery';

const RECENT_CHECK_COUNT = 30;

type Checks = StoredRecord<'foodCheck'>[];

/** The newest check of each recently checked query. */
export function useRecentChecks(): QueryResult<Checks> {
  const result = useRecords('foodCheck', { limit: RECENT_CHECK_COUNT });
  const data = useMemo(() => {
    const queries = result.data?.map(check => check.data.query.toLowerCase()) ?? [];
    return result.data?.filter((_check, index) => queries.indexOf(queries[index]) === index);
  }, [result.data]);
  return { ...result, data };
}

/** The re-check is offered once for each change of flare status. */
export function useRecheckOffer(checks: Checks): {
  isOffered: boolean;
  dismissOffer(): Promise<void>;
} {
  const store = useStore();
  const { flareStatus } = useProfile().data;
  const changes = useRecords('flareChange', { limit: 1 });
  const settings = useRecord('foodSettings');
  const statusKey = `${flareStatus}:${changes.data?.[0]?.id ?? ''}`;
  return {
    isOffered:
      !changes.isLoading &&
      !settings.isLoading &&
      settings.data?.data.recheckedStatusKey !== statusKey &&
      checks.some(({ data }) => data.flareStatusAtCheck !== flareStatus),
    dismissOffer: useToastOnError(() =>
      store.upsert('foodSettings', { recheckedStatusKey: statusKey }),
    ),
  };
}
