import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING } from '../constants/theme';

export interface StackProps extends ViewProps {
  row?: boolean;
  gap?: keyof typeof SPACING;
  /** Defaults to `center` in a row and `stretch` in a column. */
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  fill?: boolean;
}

export default function Stack({
  row,
  gap = 'md',
  align,
  justify,
  wrap,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    flexDirection: row ? 'row' : 'column',
    gap: SPACING[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}
