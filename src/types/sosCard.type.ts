import type { Treatments } from '../../domain/medicines/currentMedicines';
import type { Profile } from '../../domain/records/kinds/profile';

/** Holds whole courses, so the card shows the current dose of a taper without being rewritten. */
export interface SosCard {
  profile: Profile;
  treatments: Treatments;
}
