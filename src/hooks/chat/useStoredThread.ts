import { useMemo, useState } from 'react';
import {
  MAX_THREAD_TITLE_LENGTH,
  type ChatMode,
  type ChatTurn,
} from '../../../domain/records/kinds/mind';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { usePagedRecords } from '../useRecords';

interface StoredThread {
  /** The newest page or pages, oldest first. */
  turns: ChatTurn[];
  appendTurn(turn: ChatTurn): Promise<void>;
  query: ReturnType<typeof usePagedRecords<'chatMessage'>>;
}

// Counting code points keeps an emoji whole; each takes at most two code units.
function toThreadTitle(text: string): string {
  const title = Array.from(text)
    .slice(0, MAX_THREAD_TITLE_LENGTH / 2 - 1)
    .join('');
  return title === text ? title : `${title}…`;
}

/** Keeps a conversation in the store. Without `existingThreadId`, the first turn starts a thread. */
export function useStoredThread(mode: ChatMode, existingThreadId?: string): StoredThread {
  const store = useStore();
  const { clock } = usePorts();
  const [newThreadId] = useState(() => store.generateId());
  const threadId = existingThreadId ?? newThreadId;
  const query = usePagedRecords('chatMessage', { partition: threadId });
  const turns = useMemo(() => (query.data ?? []).map(({ data }) => data).reverse(), [query.data]);

  async function appendTurn(turn: ChatTurn): Promise<void> {
    const now = toLocalDateTime(clock.now());
    const thread = (await store.get('chatThread', threadId))?.data;
    // The thread was deleted while the reply was pending, and the reply must not recreate it.
    if (!thread && turn.role === 'assistant') return;
    // Local time can go backwards, on a flight or at a clock change, and turns sort by it.
    const at = thread && thread.at > now ? thread.at : now;
    await store.upsert(
      'chatThread',
      { at, mode, title: thread?.title ?? toThreadTitle(turn.text) },
      threadId,
    );
    await store.create('chatMessage', { ...turn, at, threadId });
  }

  return { turns, appendTurn, query };
}
