import { useMemo } from 'react';
import type { HealthContext } from '../../domain/contracts/food';
import { listCurrentMedicines } from '../../domain/medicines/currentMedicines';
import { useProfile } from '../context/AccountContext';
import { loadTreatments } from '../services/sosCard.service';
import { useToday } from './useClock';
import { useStoreQuery } from './useStoreQuery';

/**
 * Undefined until the medicines have loaded, so that no food is ever rated without them.
 * `medicineLookbackDays` adds the medicines that ended at most that many days ago.
 */
export function useHealthContext(medicineLookbackDays = 0): HealthContext | undefined {
  const profile = useProfile().data;
  const today = useToday();
  const treatments = useStoreQuery(['medication', 'infusion'], loadTreatments).data;
  return useMemo(() => {
    if (!treatments) return undefined;
    const { diagnosis, flareStatus, dietType, allergies, gutFactors, isPregnant } = profile;
    const medications = listCurrentMedicines(treatments, today, medicineLookbackDays).map(
      ({ name }) => name,
    );
    return {
      diagnosis,
      flareStatus,
      dietType,
      allergies,
      gutFactors,
      medications,
      ...(isPregnant && { isPregnant }),
    };
  }, [profile, treatments, today, medicineLookbackDays]);
}
