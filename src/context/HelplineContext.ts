import type { Screening } from '../../domain/safety/concern';
import { createRequiredContext } from './createRequiredContext';

interface HelplineControls {
  /** The ISO code of the country whose numbers are shown. */
  country: string;
  setCountry(country: string): void;
  /** With the urgency `now`, the sheet puts the ambulance first. */
  openSheet(urgency?: Screening['urgency']): void;
}

export const [HelplineContext, useHelplines] =
  createRequiredContext<HelplineControls>('HelplineContext');
