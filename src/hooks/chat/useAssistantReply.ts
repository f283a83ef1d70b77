import {
  assistantContract,
  SYMPTOM_CONTEXT_DAY_COUNT,
  type ChatReply,
  type ChatRequest,
} from '../../../domain/contracts/assistant';
import { redactPersonalDetails } from '../../../domain/labs/redactPersonalDetails';
import { listDailyTotals } from '../../../domain/symptoms';
import { addLocalDays } from '../../../domain/time/localTime';
import { useProfile, useStore } from '../../context/AccountContext';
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
  const profile = useProfile().data;
  return async request => {
    const { diagnosisYear, sex, surgeries } = profile;
    const from = addLocalDays(today, 1 - SYMPTOM_CONTEXT_DAY_COUNT);
    const entries = await store.list('symptom', { from, to: today });
    return callAi(assistantContract, {
      ...request,
      mode: 'general',
      context: requireContext(context),
      medicalHistory: {
        sex,
        // An entry is free text, which can name the doctor.
        surgeries: surgeries.map(surgery => redactPersonalDetails(surgery, profile)),
        ...(diagnosisYear !== undefined && { diagnosisYear }),
      },
      symptoms: { today, dailyTotals: listDailyTotals(entries.map(({ data }) => data)) },
    });
  };
}
