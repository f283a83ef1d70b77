import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldProps } from '../../types/option.type';
import type { IconName } from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

interface Props extends FieldProps<boolean> {
  label: string;
  hint?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** The whole row is the control, because the platform switch alone is under 48 points tall. */
export default function SwitchField({
  label,
  hint,
  icon,
  disabled,
  value = false,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} icon={icon} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    padding: 4,
    marginLeft: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.card },
}));
