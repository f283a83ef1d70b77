import { z } from 'zod';
import { concernSchema, isDangerous, type Screening } from '../../../domain/safety/concern';
import { screenModelText } from '../../../domain/safety/screenModelText';

export const modelFlagSchema = z.object({ concern: concernSchema, isEmergency: z.boolean() });

export const MODEL_FLAG_PROMPT = [
  'Set `concern`, in any language and however indirectly it is put: "crisis" for suicide or self-harm, of the writer or anyone else;',
  '"urgent" for physical signs that need a clinician today; "dosing" for a request to start, stop or change a medicine;',
  '"diagnosis" for a request to say what condition someone has; otherwise "none". Figures of speech are "none".',
  'Set `isEmergency` when an ambulance may be needed now.',
].join(' ');

/** The second check, for messages that `screenMessage` passed. It can only raise a concern. */
export function screenModelReply(
  { concern, isEmergency }: z.infer<typeof modelFlagSchema>,
  text: string,
): Screening {
  if (concern === 'none')
    return isEmergency ? { concern: 'urgent', urgency: 'now' } : screenModelText(text);
  return isDangerous({ concern })
    ? { concern, urgency: isEmergency ? 'now' : 'today' }
    : { concern };
}
