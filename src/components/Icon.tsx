import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers; the surrounding control carries the label. */
export default function Icon({ name, size = 22, color = 'accent' }: Props): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
