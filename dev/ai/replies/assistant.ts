import type { assistantContract } from '../../../domain/contracts/assistant';
import type { ContractRequest } from '../../../domain/contracts/contract';

type AssistantRequest = ContractRequest<typeof assistantContract>;

const TEXTS_BY_MODE: Record<AssistantRequest['mode'], string[]> = {
  general: [
    'IBD differs from person to person. Noting what you eat and how you feel for a few days gives your team something to work with.',
  ],
  reframing: [
    'That sounds heavy, especially on top of being unwell. What was happening when the thought arrived?',
    'The hard part is real, and it is not your fault. If a friend with IBD told you the same thing, what would you say to them?',
    'Perhaps a fairer version is: "This is difficult, and I am handling it as well as I can today." How does that sit with you?',
  ],
};

export function createReply({ mode, history }: AssistantRequest): object {
  const texts = TEXTS_BY_MODE[mode];
  const replyCount = history.filter(({ role }) => role === 'assistant').length;
  return { concern: 'none', isEmergency: false, text: texts[replyCount % texts.length] };
}
