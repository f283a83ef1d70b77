import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  chatRequestSchema,
  MAX_HISTORY_TURN_COUNT,
  type ChatReply,
  type ChatRequest,
} from '../../../domain/contracts/assistant';
import type { ChatTurn } from '../../../domain/records/kinds/mind';
import { screenMessage } from '../../../domain/safety';
import { createGuardReply } from '../../../domain/safety/guardReply';
import { useOpenSheetOnCrisis } from '../mind/useOpenSheetOnCrisis';
import { useErrorMessage } from '../useErrorMessage';

interface ChatOptions {
  /** Oldest first. The caller keeps them, in the store or in memory. */
  turns: ChatTurn[];
  appendTurn(turn: ChatTurn): Promise<void> | void;
  requestReply(request: ChatRequest): Promise<ChatReply>;
}

export interface Chat {
  turns: ChatTurn[];
  isWaiting: boolean;
  error: string | undefined;
  /** Calls `onAccepted` once the message is kept, which is when the composer may be cleared. */
  sendMessage(text: string, onAccepted?: () => void): Promise<void>;
  /** Defined while the last message has no reply. */
  retryMessage: (() => Promise<void>) | undefined;
  stopExchange(): void;
}

/** The conversation logic of every chat mode. A message with a concern is answered on the phone. */
export function useChat({ turns, appendTurn, requestReply }: ChatOptions): Chat {
  const openSheetOnCrisis = useOpenSheetOnCrisis();
  const toErrorMessage = useErrorMessage();
  const [isWaiting, setIsWaiting] = useState(false);
  const [error, setError] = useState<string>();
  const exchangeRef = useRef<AbortController>(undefined);

  function stopExchange(): void {
    exchangeRef.current?.abort();
    exchangeRef.current = undefined;
    setIsWaiting(false);
  }

  async function runExchange(exchange: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (exchangeRef.current) return;
    exchangeRef.current = new AbortController();
    const { signal } = exchangeRef.current;
    setError(undefined);
    setIsWaiting(true);
    try {
      await exchange(signal);
    } catch (cause) {
      if (!signal.aborted) setError(toErrorMessage(cause));
    }
    if (!signal.aborted) stopExchange();
  }

  async function appendReply(reply: ChatReply): Promise<void> {
    await appendTurn({ role: 'assistant', ...reply });
    AccessibilityInfo.announceForAccessibility(reply.text);
  }

  async function answerQuestion(
    question: string,
    earlierTurns: ChatTurn[],
    signal: AbortSignal,
  ): Promise<void> {
    const guardReply = createGuardReply(screenMessage(question));
    if (guardReply) return appendReply(guardReply);
    const history = earlierTurns
      .slice(-MAX_HISTORY_TURN_COUNT)
      .map(({ role, text }) => ({ role, text }));
    const reply = await requestReply({ question, history });
    // A crisis that only the model noticed is shown even after Stop.
    openSheetOnCrisis(reply.screening);
    if (!signal.aborted) await appendReply(reply);
  }

  async function sendMessage(text: string, onAccepted?: () => void): Promise<void> {
    // Before validation, storage and the network, so that none of them can block it.
    openSheetOnCrisis(screenMessage(text));
    const question = chatRequestSchema.shape.question.safeParse(text);
    if (!question.success) return setError(question.error.issues[0].message);
    return runExchange(async signal => {
      await appendTurn({ role: 'user', text: question.data });
      onAccepted?.();
      await answerQuestion(question.data, turns, signal);
    });
  }

  const lastTurn = turns.at(-1);
  const retryMessage =
    lastTurn?.role === 'user' && !isWaiting
      ? () => runExchange(signal => answerQuestion(lastTurn.text, turns.slice(0, -1), signal))
      : undefined;
  return { turns, isWaiting, error, sendMessage, retryMessage, stopExchange };
}
