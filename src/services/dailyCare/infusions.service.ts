import { getDrugKey } from '../../../domain/medicines/currentMedicines';
import type { Infusion } from '../../../domain/records/kinds/dailyCare';
import { getDatePart, type LocalDate } from '../../../domain/time/localTime';
import type { RecordStore } from '../../storage/recordStore';
import type { StoredRecord } from '../../types/record.type';

export type InfusionValues = Omit<Infusion, 'drugStoppedOn'>;

/** Newest first. */
async function listDrugInfusions(
  store: RecordStore,
  drug: string,
): Promise<StoredRecord<'infusion'>[]> {
  const infusions = await store.list('infusion');
  return infusions.filter(({ data }) => getDrugKey(data.drug) === getDrugKey(drug));
}

/** Marks every appointment, so that deleting or correcting one never revives the drug. */
export async function stopInfusionDrug(
  store: RecordStore,
  drug: string,
  today: LocalDate,
): Promise<void> {
  for (const infusion of await listDrugInfusions(store, drug)) {
    await store.update(infusion, { drugStoppedOn: today });
  }
}

export async function resumeInfusionDrug(store: RecordStore, drug: string): Promise<void> {
  for (const infusion of await listDrugInfusions(store, drug)) {
    if (infusion.data.drugStoppedOn) await store.update(infusion, { drugStoppedOn: undefined });
  }
}

/** A new appointment resumes a stopped drug, unless it is dated before the stop. */
export async function saveInfusion(
  store: RecordStore,
  values: InfusionValues,
  editedRecord?: StoredRecord<'infusion'>,
): Promise<void> {
  if (editedRecord && getDrugKey(editedRecord.data.drug) === getDrugKey(values.drug))
    return store.update(editedRecord, values);
  const [latest] = await listDrugInfusions(store, values.drug);
  const stopDate = latest?.data.drugStoppedOn;
  const drugStoppedOn = stopDate && getDatePart(values.at) < stopDate ? stopDate : undefined;
  if (editedRecord) await store.update(editedRecord, { ...values, drugStoppedOn });
  else await store.create('infusion', { ...values, drugStoppedOn });
}
