import type { Contract } from '../../../domain/contracts/contract';
import { defineAccountCallable, type Callable } from '../callable';
import { AI_API_KEY, AI_BASE_URL, AI_MODEL } from '../config';
import { consumeDailyQuota } from '../quota';
import { runAiTask, type AiTask } from './aiTask';

const DAILY_AI_CALL_LIMIT = 500;

/** The server path of every AI function: account check, validation, screening, quota, model and domain check. */
export function defineAiCallable<Definition extends Contract, Reply>(
  task: AiTask<Definition, Reply>,
): Callable {
  return defineAccountCallable(task.contract, { secrets: [AI_API_KEY] }, async (request, uid) => {
    const screenedResponse = task.screenRequest?.(request);
    if (screenedResponse) return screenedResponse;
    await consumeDailyQuota(uid, 'ai', DAILY_AI_CALL_LIMIT);
    const endpoint = {
      baseUrl: AI_BASE_URL.value(),
      model: AI_MODEL.value(),
      apiKey: AI_API_KEY.value(),
    };
    return runAiTask(endpoint, task, request, await task.buildModelInput?.(request, uid));
  });
}
