import { useCallback } from 'react';
import type { DoseRecords } from '../../../domain/doses/doseStatus';
import type { LocalDate } from '../../../domain/time/localTime';
import { usePorts } from '../../context/RuntimeContext';
import { loadDoseRecords } from '../../services/dailyCare/doses.service';
import type { RecordStore } from '../../storage/recordStore';
import { useCurrentMinute } from '../useClock';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

export interface DatedDoseRecords extends DoseRecords {
  /** The date that was loaded, which lags behind the requested one during a reload. */
  date: LocalDate;
}

export function useDoseRecords(date: LocalDate): QueryResult<DatedDoseRecords> {
  const load = useCallback(
    async (store: RecordStore) => ({ ...(await loadDoseRecords(store, date)), date }),
    [date],
  );
  return useStoreQuery(['medication', 'doseLog'], load);
}

/** The current instant, which unlike wall-clock time is never ambiguous. Re-renders each minute. */
export function useNow(): Date {
  useCurrentMinute();
  return usePorts().clock.now();
}
