import { listCurrentMedicines } from '../../domain/medicines/currentMedicines';
import type { Infusion, Medication } from '../../domain/records/kinds/dailyCare';
import type { LocalDate } from '../../domain/time/localTime';
import { describeSchedule } from './dailyCare.helper';
import { formatDate, formatTime } from './format.helper';

interface TreatmentLine {
  name: string;
  details: string;
}

/** The medicines in use on `today`, each with its dose and schedule. */
export function listTreatmentLines(
  { medications, infusions }: { medications: Medication[]; infusions: Infusion[] },
  today: LocalDate,
): TreatmentLine[] {
  const courses = medications.flatMap(medication =>
    listCurrentMedicines({ medications: [medication], infusions: [] }, today).map(
      ({ name, dose }) => ({
        name,
        details: [dose, describeSchedule(medication)].filter(Boolean).join(' · '),
      }),
    ),
  );
  const infusedDrugs = listCurrentMedicines({ medications: [], infusions }, today);
  return [...courses, ...infusedDrugs.map(({ name }) => ({ name, details: 'By infusion' }))];
}

/** The last appointment before `today` and the first from `today` on. `infusions` is newest first. */
export function listInfusionLines(infusions: Infusion[], today: LocalDate): TreatmentLine[] {
  const appointments = {
    'Last infusion': infusions.find(({ at }) => at < today),
    'Next infusion': infusions.filter(({ at }) => at >= today).pop(),
  };
  return Object.entries(appointments).flatMap(([name, infusion]) => {
    if (!infusion) return [];
    const { at, drug, site } = infusion;
    return {
      name,
      details: [`${formatDate(at)}, ${formatTime(at)}`, drug, site].filter(Boolean).join(' · '),
    };
  });
}
