import type { ReactElement } from 'react';
import { assistantContract } from '../../../domain/contracts/assistant';
import Card from '../../components/Card';
import ChatView from '../../components/Chat/ChatView';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import { useHelplines } from '../../context/HelplineContext';
import { useChat } from '../../hooks/chat/useChat';
import { useStoredThread } from '../../hooks/chat/useStoredThread';
import { useAi } from '../../hooks/useAi';
import { useDraft } from '../../hooks/useDraft';
import { useHealthContext } from '../../hooks/useHealthContext';
import type { ScreenProps } from '../../navigation/navigation.type';

const SUGGESTED_PROMPTS = [
  'I keep letting people down',
  "I'm scared of having an accident",
  'This flare is my fault',
  "I don't feel at home in my body",
];

export default function ReframingChatScreen({
  navigation,
  route,
}: ScreenProps<'ReframingChat'>): ReactElement {
  const callAi = useAi();
  const context = useHealthContext();
  const { openSheet } = useHelplines();
  const threadId = route.params?.threadId;
  const thread = useStoredThread('reframing', threadId);
  const draft = useDraft<string>(`chat/${threadId ?? 'reframing'}`);
  const chat = useChat({
    ...thread,
    requestReply: request =>
      callAi(assistantContract, { ...request, mode: 'reframing', ...(context && { context }) }),
  });
  return (
    <ChatView
      title="Talk it through"
      headerAction={
        <IconButton icon="lifebuoy" label="Helplines" variant="outlined" onPress={openSheet} />
      }
      greeting="Tell me a thought that is weighing on you, and we can look for a fairer way to see it. I'm an AI, not a therapist."
      suggestedPrompts={SUGGESTED_PROMPTS}
      placeholder="What's on your mind?"
      chat={chat}
      draft={draft}
      query={thread.query}
    >
      <Card variant="rows">
        <ListRow
          title="Reframe step by step"
          subtitle="Needs no AI or connection"
          icon="thought-bubble-outline"
          onPress={() => navigation.navigate('ThoughtRecord')}
        />
        <ListRow
          title="Earlier conversations"
          icon="history"
          onPress={() =>
            navigation.navigate('ChatHistory', { mode: 'reframing', chatRoute: 'ReframingChat' })
          }
        />
      </Card>
      <CareDisclaimer />
    </ChatView>
  );
}
