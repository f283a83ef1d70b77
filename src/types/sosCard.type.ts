import type { MedicationCourse, Treatments } from '../../domain/medicines/currentMedicines';
import type { Medication } from '../../domain/records/kinds/dailyCare';
import type { Profile } from '../../domain/records/kinds/profile';

export interface SosTreatments extends Treatments {
  /** A card cached by an earlier version has no `schedule` or `times`. */
  medications: (MedicationCourse & Partial<Pick<Medication, 'schedule' | 'times'>>)[];
}

/** Holds whole courses, so the card shows the current dose of a taper without being rewritten. */
export interface SosCard {
  profile: Profile;
  treatments: SosTreatments;
}
