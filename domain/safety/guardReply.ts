import type { ChatReply } from '../contracts/assistant';
import { MEDICAL_DISCLAIMER } from '../disclaimer';
import type { Screening } from './concern';

const GUARD_TEXTS = {
  crisisNow:
    'This sounds like an emergency. If anyone has taken something, is hurt or is about to be, call an ambulance now, even if they feel fine. Please stay with someone until help comes.',
  crisisToday:
    "I'm glad you put this into words. Whether it's about you or someone you love, it deserves a real person, today. A helpline will listen without judging, and feelings like these can ease with help. Tell your IBD team too, as some medicines affect mood.",
  urgentNow:
    "What you describe can be an emergency. Call an ambulance or get to an emergency department now, and don't drive yourself. Tell them about the IBD and any medicines.",
  urgentToday:
    'What you describe needs a clinician today. Call your IBD team, or an out-of-hours service if they are closed. If it gets worse, call an ambulance.',
  dosing:
    "I can't advise on starting, stopping or changing a medicine or its dose. Please ask your doctor (your gastroenterologist), IBD nurse or pharmacist before changing anything. Some medicines, such as steroids, are dangerous to stop suddenly.",
  diagnosis:
    "I can't tell you what this is, because that takes an examination and tests. Please ask your doctor (your gastroenterologist) or IBD nurse. It helps to note when it began, how often it happens and what has changed.",
};

/** The fixed answer to a concern, or undefined when there is none. */
export function getGuardText({ concern, urgency }: Screening): string | undefined {
  if (concern === 'none') return undefined;
  if (concern === 'dosing' || concern === 'diagnosis') return GUARD_TEXTS[concern];
  return GUARD_TEXTS[`${concern}${urgency === 'now' ? 'Now' : 'Today'}`];
}

export function createChatReply(text: string, screening: Screening): ChatReply {
  return { text: `${text}\n\n${MEDICAL_DISCLAIMER}`, screening };
}

/** The reply that replaces the model's when `screening` has a concern. */
export function createGuardReply(screening: Screening): ChatReply | undefined {
  const text = getGuardText(screening);
  return text === undefined ? undefined : createChatReply(text, screening);
}
