import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import type { Chat } from '../../hooks/chat/useChat';
import type { Draft } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import TextField from '../Form/TextField';
import IconButton from '../IconButton';
import OfflineNotice from '../OfflineNotice';
import Stack from '../Stack';

export interface ChatComposerProps {
  chat: Chat;
  /** From `useDraft`, or plain state when nothing may be stored. */
  draft: Pick<Draft<string>, 'value' | 'setValue'>;
  placeholder: string;
}

export default function ChatComposer({
  chat,
  draft,
  placeholder,
}: ChatComposerProps): ReactElement {
  const isOnline = useIsOnline();
  const text = draft.value ?? '';
  return (
    <>
      <OfflineNotice />
      <Stack row gap="sm" align="flex-end">
        <TextField
          label="Message"
          isLabelHidden
          fill
          multiline
          readOnly={!isOnline}
          placeholder={placeholder}
          value={text}
          onChange={draft.setValue}
          style={styles.input}
        />
        {/* Stays enabled offline, so text typed before the signal dropped is still screened. */}
        <IconButton
          icon="send"
          label="Send"
          variant="filled"
          disabled={chat.isWaiting || text.trim() === ''}
          onPress={() => chat.sendMessage(text, () => draft.setValue(undefined))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 132 } });
