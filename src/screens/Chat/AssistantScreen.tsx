import type { ReactElement } from 'react';
import ChatView from '../../components/Chat/ChatView';
import Disclaimer from '../../components/Disclaimer';
import IconButton from '../../components/IconButton';
import { useAssistantReply } from '../../hooks/chat/useAssistantReply';
import { useChat } from '../../hooks/chat/useChat';
import { useStoredThread } from '../../hooks/chat/useStoredThread';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/navigation.type';

const SUGGESTED_PROMPTS = [
  'Summarise my last two weeks',
  'What is gentle to eat today?',
  'Help me prepare for my appointment',
  'How can I cope with fatigue?',
];

export default function AssistantScreen({
  navigation,
  route,
}: ScreenProps<'Assistant'>): ReactElement {
  const threadId = route.params?.threadId;
  const thread = useStoredThread('general', threadId);
  const draft = useDraft<string>(`chat/${threadId ?? 'general'}`);
  const chat = useChat({ ...thread, requestReply: useAssistantReply() });
  return (
    <ChatView
      title="Assistant"
      headerAction={
        <IconButton
          icon="history"
          label="Earlier conversations"
          variant="outlined"
          onPress={() =>
            navigation.navigate(
              'ChatHistory',
              { mode: 'general', chatRoute: 'Assistant' },
              { pop: true },
            )
          }
        />
      }
      greeting="Ask me anything about living with IBD. I take your diagnosis, medicines, diet and last two weeks of symptoms into account. I'm an AI, so I can't diagnose or advise on doses."
      suggestedPrompts={SUGGESTED_PROMPTS}
      placeholder="Ask a question"
      chat={chat}
      draft={draft}
      query={thread.query}
    >
      <Disclaimer />
    </ChatView>
  );
}
