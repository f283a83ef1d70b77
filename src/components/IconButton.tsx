import type { ReactElement } from 'react';
import { RADII, type ColorName } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { plain: 'muted', outlined: 'accent', filled: 'onPrimary' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  disabled?: boolean;
  /** Defaults to true for a delete button, since only the last delete can be undone. */
  ignoresDoubleTap?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
  ignoresDoubleTap = icon === 'trash-can-outline',
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      ignoresDoubleTap={ignoresDoubleTap}
      disabled={disabled}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  plain: { alignItems: 'center', borderRadius: RADII.control },
  outlined: { borderWidth: 2, borderColor: colors.border, backgroundColor: colors.card },
  filled: { borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
