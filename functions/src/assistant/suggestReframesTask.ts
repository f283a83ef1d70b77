import { z } from 'zod';
import { MAX_SUGGESTION_COUNT, suggestReframesContract } from '../../../domain/contracts/assistant';
import { screenThoughtRecord } from '../../../domain/mind/thoughtRecord';
import { thinkingTrapSchema } from '../../../domain/records/kinds/mind';
import { removePhoneNumbers } from '../../../domain/safety/removePhoneNumbers';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { MODEL_FLAG_PROMPT, modelFlagSchema, screenModelReply } from './modelFlag';
import { REFRAMING_PRINCIPLES } from './modePrompts';

export const suggestReframesTask = defineAiTask({
  contract: suggestReframesContract,
  prompt: [
    'The data is a thought record. In `traps`, list up to three thinking traps that `thought` may contain, or none if it is realistic.',
    'In `reframes`, give two or three different balanced thoughts, in the first person and at most 35 words each, using the evidence given.',
    REFRAMING_PRINCIPLES,
    MODEL_FLAG_PROMPT,
  ].join('\n'),
  replySchema: modelFlagSchema.extend({
    traps: z.array(thinkingTrapSchema),
    reframes: z.array(z.string()),
  }),
  screenRequest(request) {
    const screening = screenThoughtRecord(request);
    return screening.concern === 'none' ? undefined : { screening, traps: [], reframes: [] };
  },
  buildResponse(reply) {
    const screening = screenModelReply(reply, reply.reframes.join('. '));
    if (screening.concern !== 'none') return { screening, traps: [], reframes: [] };
    const reframes = reply.reframes.map(text => removePhoneNumbers(text).trim()).filter(Boolean);
    if (reframes.length === 0) throw createUnusableReplyError('reframes is empty');
    return {
      screening,
      traps: [...new Set(reply.traps)].slice(0, MAX_SUGGESTION_COUNT),
      reframes: [...new Set(reframes)].slice(0, MAX_SUGGESTION_COUNT),
    };
  },
});
