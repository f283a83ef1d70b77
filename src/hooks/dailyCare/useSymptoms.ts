import { useCallback } from 'react';
import { symptomSchema, type Symptom } from '../../../domain/records/kinds/dailyCare';
import { definePastDateTime } from '../../../domain/records/pastDateTime';
import type { DailyTotal, SymptomWarning } from '../../../domain/symptoms';
import { getDatePart, toLocalDateTime, type LocalDate } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import {
  loadDailyTotals,
  loadLatestTotal,
  loadSymptomWarning,
} from '../../services/dailyCare/symptoms.service';
import type { RecordStore } from '../../storage/recordStore';
import type { StoredRecord } from '../../types/record.type';
import { useToday } from '../useClock';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

export function useDailyTotals(from: LocalDate, to: LocalDate): QueryResult<DailyTotal[]> {
  const load = useCallback((store: RecordStore) => loadDailyTotals(store, from, to), [from, to]);
  return useStoreQuery(['symptom'], load);
}

export function useLatestTotal(): QueryResult<DailyTotal | undefined> {
  return useStoreQuery(['symptom'], loadLatestTotal);
}

export function useSymptomWarning(): QueryResult<SymptomWarning | undefined> {
  const today = useToday();
  const load = useCallback((store: RecordStore) => loadSymptomWarning(store, today), [today]);
  return useStoreQuery(['symptom'], load);
}

export function useSymptomForm(
  editedRecord: StoredRecord<'symptom'> | undefined,
  onSaved: (warning?: SymptomWarning) => void,
): DraftForm<Symptom> {
  const store = useStore();
  const { clock } = usePorts();
  const getNow = (): string => toLocalDateTime(clock.now());
  return useDraftForm({
    draftKey: `symptom/${editedRecord?.id ?? 'new'}`,
    schema: symptomSchema.extend({ at: definePastDateTime(getNow, editedRecord?.data.at) }),
    defaultValues: editedRecord?.data ?? {
      at: getNow(),
      stoolCount: 0,
      pain: 0,
      blood: false,
      urgency: 0,
      fatigue: 0,
      note: '',
    },
    async onSubmit(values) {
      // `bristol` is named, because an absent key would keep the saved type.
      if (editedRecord) await store.update(editedRecord, { ...values, bristol: values.bristol });
      else await store.create('symptom', values);
      onSaved(await loadSymptomWarning(store, getDatePart(getNow())));
    },
  });
}
