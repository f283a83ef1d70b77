import type { ReactElement } from 'react';
import EmptyState from '../../components/EmptyState';
import RecordRow from '../../components/RecordRow';
import ListScreen from '../../components/Screen/ListScreen';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { useDeleteThread } from '../../hooks/chat/useDeleteThread';
import { useToday } from '../../hooks/useClock';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function ChatHistoryScreen({
  navigation,
  route,
}: ScreenProps<'ChatHistory'>): ReactElement {
  const { mode, chatRoute } = route.params;
  const today = useToday();
  const deleteThread = useDeleteThread();
  return (
    <ListScreen
      title="Conversations"
      query={usePagedRecords('chatThread', { partition: mode })}
      emptyState={
        <EmptyState
          icon="forum-outline"
          title="No conversations yet"
          hint="Send a message and it is kept here. Caregivers never see these."
        />
      }
      renderItem={thread => (
        <RecordRow
          record={thread}
          title={thread.data.title}
          subtitle={formatRelativeDateTime(thread.data.at, today)}
          onPress={() => navigation.push(chatRoute, { threadId: thread.id })}
          onDelete={() => deleteThread(thread)}
        />
      )}
    />
  );
}
