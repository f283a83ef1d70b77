import { DisplayableError } from '../../../domain/errors';
import { screenNames } from '../../../domain/safety';
import { getGuardText } from '../../../domain/safety/guardReply';
import { useHelplines } from '../../context/HelplineContext';

/** Screens a form's text before an AI call. Opens the helplines on a crisis, and throws on any concern. */
export function useRejectConcerningText(): (text: string) => void {
  const { openSheet } = useHelplines();
  return text => {
    const screening = screenNames(text);
    if (screening.concern === 'crisis') openSheet(screening.urgency);
    const guardText = getGuardText(screening);
    if (guardText) throw new DisplayableError('The form text failed screening', guardText);
  };
}
