import type { Infusion, Medication } from '../records/kinds/dailyCare';
import { addLocalDays, type LocalDate } from '../time/localTime';
import { identifyExactMedicine } from './identifyMedicine';

export type MedicationCourse = Pick<
  Medication,
  'name' | 'dose' | 'doseSteps' | 'active' | 'startDate' | 'endDate'
>;
export type InfusionDrug = Pick<Infusion, 'at' | 'drug' | 'drugStoppedOn'>;

export interface Treatments {
  medications: MedicationCourse[];
  infusions: InfusionDrug[];
}

export interface CurrentMedicine {
  name: string;
  dose: string;
}

export function getDoseOnDate(
  regimen: Pick<Medication, 'dose' | 'doseSteps'>,
  date: LocalDate,
): string {
  const startedSteps = regimen.doseSteps.filter(step => step.from <= date);
  startedSteps.sort((left, right) => (left.from < right.from ? 1 : -1));
  return startedSteps[0]?.dose ?? regimen.dose;
}

/** True for a course that is running or has yet to start. */
export function isOngoing(
  { active, endDate }: Pick<Medication, 'active' | 'endDate'>,
  today: LocalDate,
): boolean {
  return active && (endDate === undefined || endDate >= today);
}

/** Equal for all the names of one drug. A fuzzy match could merge two different drugs. */
export function getDrugKey(drug: string): string {
  return identifyExactMedicine(drug)?.id ?? drug.toLowerCase();
}

/** The latest appointment for a drug decides whether that drug is stopped. */
export function getLatestInfusionPerDrug<Item extends InfusionDrug>(infusions: Item[]): Item[] {
  const latestByDrug = new Map<string, Item>();
  for (const infusion of infusions.filter(({ drug }) => drug !== '')) {
    const drugKey = getDrugKey(infusion.drug);
    const latest = latestByDrug.get(drugKey);
    if (!latest || infusion.at > latest.at) latestByDrug.set(drugKey, infusion);
  }
  return [...latestByDrug.values()];
}

/** Lists medicines in use on `today`, plus those that ended at most `lookbackDays` days earlier. */
export function listCurrentMedicines(
  { medications, infusions }: Treatments,
  today: LocalDate,
  lookbackDays = 0,
): CurrentMedicine[] {
  const earliestEndDate = addLocalDays(today, -lookbackDays);
  const hasEndedRecently = (endDate?: LocalDate): boolean =>
    lookbackDays > 0 && endDate !== undefined && endDate >= earliestEndDate;

  return [
    ...medications
      .filter(
        course =>
          course.startDate <= today &&
          (isOngoing(course, today) || hasEndedRecently(course.endDate)),
      )
      .map(course => ({ name: course.name, dose: getDoseOnDate(course, today) })),
    ...getLatestInfusionPerDrug(infusions)
      .filter(({ drugStoppedOn }) => drugStoppedOn === undefined || hasEndedRecently(drugStoppedOn))
      .map(({ drug }) => ({ name: drug, dose: 'by infusion' })),
  ];
}
