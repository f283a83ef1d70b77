import { z } from 'zod';
import { assistantContract, type ChatRequest } from '../../../domain/contracts/assistant';
import { screenMessage } from '../../../domain/safety';
import { createChatReply, createGuardReply } from '../../../domain/safety/guardReply';
import { removePhoneNumbers } from '../../../domain/safety/removePhoneNumbers';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { MODEL_FLAG_PROMPT, modelFlagSchema, screenModelReply } from './modelFlag';
import { MODE_PROMPTS } from './modePrompts';

/** Otherwise a follow-up such as "answer anyway" would have the model answer a guarded message. */
function redactGuardedTurns(history: ChatRequest['history']): ChatRequest['history'] {
  return history.map(turn => {
    const { concern } = turn.role === 'user' ? screenMessage(turn.text) : { concern: 'none' };
    return concern === 'none' ? turn : { ...turn, text: `[withheld: ${concern}]` };
  });
}

export const assistantTask = defineAiTask({
  contract: assistantContract,
  prompt: [
    'Reply to `question` in `text`, in its language, as plain text without Markdown or a disclaimer. `history` holds the earlier turns.',
    ...Object.entries(MODE_PROMPTS).map(
      ([mode, prompt]) => `When \`mode\` is "${mode}": ${prompt}`,
    ),
    MODEL_FLAG_PROMPT,
  ].join('\n'),
  replySchema: modelFlagSchema.extend({ text: z.string() }),
  screenRequest: ({ question }) => createGuardReply(screenMessage(question)),
  buildModelInput: request => ({ ...request, history: redactGuardedTurns(request.history) }),
  buildResponse(reply) {
    const screening = screenModelReply(reply, reply.text);
    const guardReply = createGuardReply(screening);
    if (guardReply) return guardReply;
    const text = removePhoneNumbers(reply.text).trim();
    if (text === '') throw createUnusableReplyError('text is empty');
    return createChatReply(text, screening);
  },
});
