import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row and wraps within it. */
  fill?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
