import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SPACING } from '../../constants/theme';
import type {
  ChartGeometry,
  ChartPoint,
  ChartShape,
  ChartSpec,
  PlottedPoint,
} from '../../types/chart.type';
import AppText from '../AppText';
import Stack from '../Stack';
import ChartCanvas from './ChartCanvas';
import { buildChartGeometry } from './chartGeometry';
import { createDotsPath } from './chartPaths';

// Time decides which point a touch selects; height only separates points that share a column.
const VERTICAL_DISTANCE_WEIGHT = 0.05;

interface Props {
  /** Memoise it: the geometry is rebuilt when its identity changes. */
  spec: ChartSpec;
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** The readout for a touched point. */
  describePoint(point: ChartPoint): string;
  emptyText?: string;
  height?: number;
}

function findNearestPoint(points: PlottedPoint[], x: number, y: number): PlottedPoint {
  const getDistance = (point: PlottedPoint): number =>
    Math.abs(point.x - x) + Math.abs(point.y - y) * VERTICAL_DISTANCE_WEIGHT;
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

function createCursorShapes({ plot }: ChartGeometry, selected?: PlottedPoint): ChartShape[] {
  if (!selected) return [];
  const markerPath = createDotsPath([selected], 5);
  return [
    { id: 'cursor', path: `M${selected.x},${plot.top}V${plot.bottom}`, stroke: 'muted' },
    { id: 'marker', path: markerPath, fill: 'card', stroke: 'text', strokeWidth: 2.5 },
  ];
}

export default function TimeSeriesChart({
  spec,
  summary,
  describePoint,
  emptyText = 'Nothing logged in this period.',
  height = 220,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedAt, setSelectedAt] = useState<string>();
  const geometry = useMemo(
    () => (width > 0 ? buildChartGeometry(spec, width, height) : undefined),
    [spec, width, height],
  );
  const points = geometry?.plottedPoints ?? [];
  const selected = points.find(({ point }) => point.at === selectedAt);
  const hint = geometry && points.length === 0 ? emptyText : 'Touch the chart to read a point.';

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    if (points.length === 0) return;
    setSelectedAt(findNearestPoint(points, nativeEvent.locationX, nativeEvent.locationY).point.at);
  }

  return (
    <Stack gap="sm">
      <AppText
        variant={selected ? 'captionBold' : 'caption'}
        color={selected ? 'text' : 'muted'}
        testID="chart-readout"
      >
        {selected ? describePoint(selected.point) : hint}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        {/* Ignores touches, so that their location is relative to the parent view. */}
        <View style={styles.canvas}>
          {geometry && (
            <ChartCanvas
              {...geometry}
              shapes={[...geometry.shapes, ...createCursorShapes(geometry, selected)]}
            />
          )}
        </View>
      </View>
      <Stack row wrap gap="none">
        {geometry?.legend.map(({ label, swatch }) => (
          <Stack key={label} row gap="xs" style={styles.legendEntry}>
            <ChartCanvas {...swatch} />
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  legendEntry: { marginRight: SPACING.md },
});
