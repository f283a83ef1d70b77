import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import Icon, { type IconName } from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

const MARK_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export default function OptionCard({
  label,
  description,
  icon,
  role,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const mark = (
    <Icon
      name={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
      size={24}
      color={isSelected ? 'accent' : 'fieldBorder'}
    />
  );
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ListRow title={label} subtitle={description} icon={icon} trailing={mark} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
