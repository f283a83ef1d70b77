import { useStore } from '../../context/AccountContext';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';
import { useDeleteWithUndo } from '../useDeleteWithUndo';

/** Deletes a thread together with all of its messages. */
export function useDeleteThread(): (thread: StoredRecord<'chatThread'>) => Promise<void> {
  const store = useStore();
  const deleteWithUndo = useDeleteWithUndo();
  return useToastOnError(async thread => {
    const messages = await store.list('chatMessage', { partition: thread.id });
    await deleteWithUndo([thread, ...messages], 'Conversation deleted');
  });
}
