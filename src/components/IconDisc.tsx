import type { ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import Icon, { type IconName } from './Icon';
import Stack from './Stack';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export default function IconDisc({
  name,
  size = 40,
  color = 'accent',
  background = 'tint',
}: Props): ReactElement {
  const backgroundColor = useColors()[background];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </Stack>
  );
}
