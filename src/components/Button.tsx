import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'accent', background: 'tint' },
  neutral: { foreground: 'text', background: 'raised' },
  danger: { foreground: 'onSos', background: 'sos' },
  text: { foreground: 'accent' },
  dangerText: { foreground: 'danger' },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  ignoresDoubleTap?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  ignoresDoubleTap,
  fill,
  accessibilityLabel,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      ignoresDoubleTap={ignoresDoubleTap}
      disabled={disabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        fill && styles.fill,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  fill: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
