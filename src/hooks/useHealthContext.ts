import { useMemo } from 'react';
import type { HealthContext } from '../../domain/contracts/food';
import { listCurrentMedicines } from '../../domain/medicines/currentMedicines';
import { useProfile } from '../context/AccountContext';
import { loadTreatments } from '../services/sosCard.service';
import { useToday } from './useClock';
import { useStoreQuery } from './useStoreQuery';

// Metronidazole reacts with alcohol for up to three days after the last dose.
const MEDICINE_LOOKBACK_DAYS = 3;

/** Undefined until the medicines have loaded, so that no food is ever rated without them. */
export function useHealthContext(): HealthContext | undefined {
  const profile = useProfile().data;
  const today = useToday();
  const treatments = useStoreQuery(['medication', 'infusion'], loadTreatments).data;
  return useMemo(() => {
    if (!treatments) return undefined;
    const { diagnosis, flareStatus, dietType, allergies, gutFactors } = profile;
    const medications = listCurrentMedicines(treatments, today, MEDICINE_LOOKBACK_DAYS).map(
      ({ name }) => name,
    );
    return { diagnosis, flareStatus, dietType, allergies, gutFactors, medications };
  }, [profile, treatments, today]);
}
