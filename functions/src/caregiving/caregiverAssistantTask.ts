import type { ChatRequest, assistantContract } from '../../../domain/contracts/assistant';
import { caregiverAssistantContract } from '../../../domain/contracts/caregiving';
import type { ContractRequest } from '../../../domain/contracts/contract';
import { defineAiTask } from '../ai/aiTask';
import { assistantTask } from '../assistant/assistantTask';
import { MODEL_FLAG_PROMPT } from '../assistant/modelFlag';
import { loadPatientContext } from './patientContext';

function toAssistantRequest({
  question,
  history,
}: ChatRequest): ContractRequest<typeof assistantContract> {
  return { question, history, mode: 'general' };
}

/** The assistant's guards around a prompt and a context of its own. */
export const caregiverAssistantTask = defineAiTask({
  contract: caregiverAssistantContract,
  prompt: [
    'The writer is a relative or friend who cares for a person with IBD. `history` holds the earlier turns.',
    'Reply to `question` in `text`, in its language and at most 200 words, as plain text without Markdown or a disclaimer.',
    "Give practical ways to help that respect the person's independence and follow their `carePlan`.",
    '`patient` holds all that the person has shared. When it or one of its fields is missing, say that you do not have that information, suggest asking the person, and never guess it.',
    MODEL_FLAG_PROMPT,
  ].join('\n'),
  replySchema: assistantTask.replySchema,
  screenRequest: request => assistantTask.screenRequest?.(toAssistantRequest(request)),
  async buildModelInput(request, uid) {
    const patient = await loadPatientContext(request.patientId, uid);
    const conversation = await assistantTask.buildModelInput?.(toAssistantRequest(request), uid);
    return { ...conversation, mode: 'caregiver', patient };
  },
  buildResponse: (reply, request) =>
    assistantTask.buildResponse(reply, toAssistantRequest(request)),
});
