import { getLatestInfusionPerDrug } from '../../domain/medicines/currentMedicines';
import type { LocalValues } from '../storage/localValues';
import type { RecordStore } from '../storage/recordStore';
import type { SosCard, SosTreatments } from '../types/sosCard.type';

const SOS_CARD_NAME = 'sosCard';

export const SOS_CARD_KINDS = ['profile', 'medication', 'infusion'] as const;

export async function loadTreatments(store: RecordStore): Promise<SosTreatments> {
  const medications = await store.list('medication', { order: 'oldestFirst' });
  const infusions = await store.list('infusion');
  return {
    medications: medications.map(
      ({ data: { name, dose, doseSteps, schedule, times, active, startDate, endDate } }) => ({
        name,
        dose,
        doseSteps,
        schedule,
        times,
        active,
        startDate,
        endDate,
      }),
    ),
    infusions: getLatestInfusionPerDrug(
      infusions.map(({ data: { at, drug, drugStoppedOn } }) => ({ at, drug, drugStoppedOn })),
    ),
  };
}

export function readCachedSosCard(localValues: LocalValues): Promise<SosCard | undefined> {
  return localValues.read<SosCard>(SOS_CARD_NAME);
}

export function cacheSosCard(localValues: LocalValues, card: SosCard): Promise<void> {
  return localValues.write(SOS_CARD_NAME, card);
}

export async function buildSosCard(store: RecordStore): Promise<SosCard | undefined> {
  const profile = await store.get('profile');
  return profile && { profile: profile.data, treatments: await loadTreatments(store) };
}
