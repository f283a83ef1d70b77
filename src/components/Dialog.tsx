import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Button from './Button';
import Stack from './Stack';

interface Props {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Called for Android's Back button. Defaults to `onCancel`. */
  onDismiss?(): void;
  children: ReactNode;
}

export default function Dialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Stack gap="lg" style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <Stack row align="stretch">
            <Button label={cancelLabel} variant="neutral" fill onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              fill
              onPress={onConfirm}
            />
          </Stack>
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: 20,
    borderRadius: RADII.panel,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.md },
}));
