import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { TONES, type Tone } from '../constants/tones';
import { useColors } from '../hooks/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Stack from './Stack';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
  isLarge,
}: BadgeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Stack row>
      <Stack row gap="xs" style={[styles.badge, isLarge && styles.large, { backgroundColor }]}>
        {icon && <Icon name={icon} size={isLarge ? 24 : 15} color={foreground} />}
        <AppText variant={isLarge ? 'subheading' : 'captionBold'} color={foreground}>
          {label}
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill },
  large: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
