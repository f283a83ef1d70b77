import { useState } from 'react';
import type { ChatReply, ChatRequest } from '../../../domain/contracts/assistant';
import { CallError } from '../../../domain/contracts/callError';
import { caregiverAssistantContract } from '../../../domain/contracts/caregiving';
import type { ChatTurn } from '../../../domain/records/kinds/mind';
import { useAccount } from '../../context/AccountContext';
import { useChat, type Chat } from '../chat/useChat';
import { useAi } from '../useAi';

/** The turns live in component state, so they never enter the caregiver's records. */
export function useCaregiverChat(patientId: string): Chat {
  const { patients } = useAccount();
  const callAi = useAi();
  const [turns, setTurns] = useState<ChatTurn[]>([]);

  async function requestReply(request: ChatRequest): Promise<ChatReply> {
    try {
      return await callAi(caregiverAssistantContract, { ...request, patientId });
    } catch (error) {
      if (error instanceof CallError && error.code === 'permission-denied')
        patients.removePatient(patientId);
      throw error;
    }
  }

  return useChat({
    turns,
    appendTurn: turn => setTurns(current => [...current, turn]),
    requestReply,
  });
}
