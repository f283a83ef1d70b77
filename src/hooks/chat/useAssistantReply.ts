import {
  assistantContract,
  SYMPTOM_CONTEXT_DAY_COUNT,
  type ChatReply,
  type ChatRequest,
} from '../../../domain/contracts/assistant';
import { listDailyTotals } from '../../../domain/symptoms';
import { addLocalDays } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { requireContext } from '../../helpers/aiRequest.helper';
import { useAi } from '../useAi';
import { useToday } from '../useClock';
import { useHealthContext } from '../useHealthContext';

/** Asks the general assistant, with the profile, medicines and recent symptoms as context. */
export function useAssistantReply(): (request: ChatRequest) => Promise<ChatReply> {
  const store = useStore();
  const callAi = useAi();
  const today = useToday();
  const context = useHealthContext();
  return async request => {
    const from = addLocalDays(today, 1 - SYMPTOM_CONTEXT_DAY_COUNT);
    const entries = await store.list('symptom', { from, to: today });
    return callAi(assistantContract, {
      ...request,
      mode: 'general',
      context: requireContext(context),
      symptoms: { today, dailyTotals: listDailyTotals(entries.map(({ data }) => data)) },
    });
  };
}
