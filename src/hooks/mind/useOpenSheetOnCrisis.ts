import type { Screening } from '../../../domain/safety/concern';
import { useHelplines } from '../../context/HelplineContext';

/** Returns a function that opens the helpline sheet if the concern is `crisis`. */
export function useOpenSheetOnCrisis(): (screening: Screening) => void {
  const { openSheet } = useHelplines();
  return ({ concern, urgency }) => {
    if (concern === 'crisis') openSheet(urgency);
  };
}
