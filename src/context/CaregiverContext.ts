import type { CaregiverProfile } from '../../domain/records/kinds/caregiving';
import { createRequiredContext } from './createRequiredContext';

/** Has a value for a caregiver who has finished their onboarding and is not a patient. */
export const [CaregiverProfileContext, useCaregiverProfile] =
  createRequiredContext<CaregiverProfile>('CaregiverProfileContext');
