import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import AppText from './AppText';
import Stack from './Stack';

export default function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <Stack align="center" testID="loading" style={{ padding: SPACING.xl }}>
      <ActivityIndicator size="large" color={useColors().accent} aria-hidden />
      <AppText color="muted" align="center" aria-live="polite">
        {label}
      </AppText>
    </Stack>
  );
}
