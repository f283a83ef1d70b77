import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { TONES } from '../constants/tones';
import { useColors } from '../hooks/useTheme';
import { navigationRef } from '../navigation/navigationRef';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Stack from './Stack';
import Touchable from './Touchable';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export default function Toast({
  message,
  isError,
  action,
  onClose,
}: ToastContent & { onClose(): void }): ReactElement {
  const { foreground, background, icon } = TONES[isError ? 'danger' : 'safe'];
  const backgroundColor = useColors()[background];
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACING.xl;

  // A toast from the previous screen would cover the emergency call button.
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (navigationRef.getCurrentRoute()?.name === 'Sos') onClose();
      }),
    [onClose],
  );

  function handleAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Stack row gap="xs" testID="toast" style={[styles.toast, { bottom, backgroundColor }]}>
      <Icon name={icon} color={foreground} />
      <AppText color={foreground} fill style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable ignoresDoubleTap onPress={handleAction}>
          <AppText variant="label" color={foreground} align="center" style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        color={foreground}
        ignoresDoubleTap
        onPress={onClose}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.raised,
  },
  message: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs },
  action: { textDecorationLine: 'underline' },
});
