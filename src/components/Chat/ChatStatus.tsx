import type { ReactElement } from 'react';
import type { Chat } from '../../hooks/chat/useChat';
import { useSetAiEnabled } from '../../hooks/useAi';
import { useAiConsent } from '../../hooks/useAiConsent';
import Banner from '../Banner';
import Button from '../Button';
import IconButton from '../IconButton';
import Stack from '../Stack';
import ChatBubble from './ChatBubble';

/** Follows the newest turn: the wait for a reply, or the failure and the way to recover. */
export default function ChatStatus({ chat }: { chat: Chat }): ReactElement {
  const { isWaiting, error, retryMessage } = chat;
  const isAiDeclined = useAiConsent() === 'declined';
  const setAiEnabled = useSetAiEnabled();

  async function enableAiAndRetry(): Promise<void> {
    await setAiEnabled(true);
    await retryMessage?.();
  }

  return (
    <Stack gap="sm" aria-live="polite">
      {isWaiting && (
        <Stack row>
          <Stack fill>
            <ChatBubble role="assistant" text="Thinking…" />
          </Stack>
          {/* In the position of Send, this would receive the second tap of a double tap. */}
          <IconButton
            icon="stop"
            label="Stop"
            variant="outlined"
            color="danger"
            onPress={chat.stopExchange}
          />
        </Stack>
      )}
      <Banner tone="danger" message={error} />
      {retryMessage && isAiDeclined && (
        <Button label="Turn on AI" icon="creation" variant="secondary" onPress={enableAiAndRetry} />
      )}
      {retryMessage && !isAiDeclined && (
        <Button label="Try again" icon="refresh" variant="secondary" onPress={retryMessage} />
      )}
    </Stack>
  );
}
