import type { ReactElement } from 'react';
import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Stack from './Stack';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

/** Carries its own spacing: place chips in `<Stack row wrap gap="none">`. */
export default function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      ignoresDoubleTap={role === 'button'}
      style={styles.touchArea}
    >
      <Stack row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'accent'} />}
        <AppText
          variant="captionBold"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchArea: { maxWidth: '100%', paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: RADII.panel,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, minWidth: 0 },
}));
