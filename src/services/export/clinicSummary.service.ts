import { addLocalDays, type LocalDate } from '../../../domain/time/localTime';
import type { RecordStore } from '../../storage/recordStore';
import { createStoreReader } from '../../storage/storeReader';
import type { ClinicSummary } from '../../types/clinicSummary.type';
import { loadWeightSeries } from '../weight/readings.service';

const PERIOD_DAYS = 12 * 7;

export async function loadClinicSummary(
  store: RecordStore,
  today: LocalDate,
): Promise<ClinicSummary> {
  const profile = (await store.get('profile'))?.data;
  if (!profile) throw new Error('A clinic summary requires a profile record');
  const from = addLocalDays(today, 1 - PERIOD_DAYS);
  const readRecords = createStoreReader(store);
  return {
    profile,
    from,
    today,
    medications: await readRecords('medication'),
    infusions: await readRecords('infusion'),
    symptoms: await readRecords('symptom', from),
    eims: await readRecords('eim', from),
    weightSeries: await loadWeightSeries(store, from, today),
  };
}
