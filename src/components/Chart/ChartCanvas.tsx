import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { ChartDrawing } from '../../types/chart.type';
import { LABEL_FONT_SIZE } from './chartStyles';

export default function ChartCanvas({ width, height, shapes, labels }: ChartDrawing): ReactElement {
  const colors = useColors();
  return (
    <Svg width={width} height={height} aria-hidden>
      {shapes.map(shape => (
        <Path
          key={shape.id}
          testID={`chart-${shape.id}`}
          d={shape.path}
          fill={shape.fill ? colors[shape.fill] : 'none'}
          stroke={shape.stroke ? colors[shape.stroke] : 'none'}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dashArray}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={shape.opacity}
        />
      ))}
      {labels.map(({ text, x, y, anchor }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.muted}
          fontFamily={FONTS.regular}
          fontSize={LABEL_FONT_SIZE}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
