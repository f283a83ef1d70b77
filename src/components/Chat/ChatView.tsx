import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSetAiEnabled } from '../../hooks/useAi';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueryResult } from '../../hooks/useStoreQuery';
import Banner from '../Banner';
import Button from '../Button';
import Chip from '../Chip';
import ConcernActions from '../Helplines/ConcernActions';
import QueryView from '../QueryView';
import ScreenFrame, { type ScreenFrameProps } from '../Screen/ScreenFrame';
import { useScrollProps } from '../Screen/useScrollProps';
import Stack from '../Stack';
import ChatBubble from './ChatBubble';
import ChatComposer, { type ChatComposerProps } from './ChatComposer';
import ChatStatus from './ChatStatus';

interface Props extends ChatComposerProps, Pick<ScreenFrameProps, 'title' | 'headerAction'> {
  greeting: string;
  suggestedPrompts: string[];
  /** For a stored thread: its loading state and older pages. */
  query?: QueryResult<unknown> & { loadMore(): void };
  /** See `ConcernActions`. */
  teamAction?: ReactElement;
  /** Shown beneath the suggested prompts until the first message. */
  children?: ReactNode;
}

/** The whole screen of any chat mode. It needs no patient profile. */
export default function ChatView({
  title,
  headerAction,
  greeting,
  suggestedPrompts,
  query,
  teamAction,
  children,
  ...composerProps
}: Props): ReactElement {
  const { chat } = composerProps;
  const isOnline = useIsOnline();
  const isAiDeclined = useAiConsent() === 'declined';
  const setAiEnabled = useSetAiEnabled();
  const scrollProps = useScrollProps(false);

  const introduction = (
    <ScrollView {...scrollProps}>
      <ChatBubble role="assistant" text={greeting} />
      {isAiDeclined && (
        <Banner icon="creation" message="Replies need AI features, which you have turned off.">
          <Button label="Turn on AI" onPress={() => setAiEnabled(true)} />
        </Banner>
      )}
      {isOnline && !isAiDeclined && (
        <Stack row wrap gap="none">
          {suggestedPrompts.map(prompt => (
            <Chip key={prompt} label={prompt} onPress={() => chat.sendMessage(prompt)} />
          ))}
        </Stack>
      )}
      <Banner tone="danger" message={chat.error} />
      {children}
    </ScrollView>
  );

  // An inverted list stays on the newest turn when the keyboard opens or a reply arrives.
  const conversation = (
    <FlatList
      inverted
      data={[...chat.turns].reverse()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.conversation}
      onEndReached={query?.loadMore}
      ListHeaderComponent={<ChatStatus chat={chat} />}
      renderItem={({ item: { role, text, screening } }) => (
        <ChatBubble role={role} text={text}>
          {screening && <ConcernActions screening={screening} teamAction={teamAction} />}
        </ChatBubble>
      )}
    />
  );

  const content = chat.turns.length === 0 ? introduction : conversation;
  return (
    <ScreenFrame
      title={title}
      headerAction={headerAction}
      footer={<ChatComposer {...composerProps} />}
    >
      {query ? <QueryView query={query}>{() => content}</QueryView> : content}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  conversation: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.lg },
});
