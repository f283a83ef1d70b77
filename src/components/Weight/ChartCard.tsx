import { useMemo, useState, type ReactElement } from 'react';
import {
  chooseDefaultRange,
  getRangeStart,
  type ChartRange,
} from '../../../domain/weight/chartRange';
import { convertToKg } from '../../../domain/weight/units';
import { CHART_RANGE_OPTIONS } from '../../constants/weightOptions';
import {
  buildWeightChartSpec,
  describeSteroidEffect,
  describeWeightChart,
} from '../../helpers/weight/weightChart.helper';
import { formatReadingTime, formatVisibleWeight } from '../../helpers/weight/weightText.helper';
import { useToday } from '../../hooks/useClock';
import { useShareWeightPdf } from '../../hooks/weight/useWeightExport';
import { useWeightSeries } from '../../hooks/weight/useWeightHistory';
import type { WeightOverview, WeightPreferences, WeightSeries } from '../../types/weight.type';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import TimeSeriesChart from '../Chart/TimeSeriesChart';
import SegmentedControl from '../Form/SegmentedControl';
import QueryView from '../QueryView';
import Stack from '../Stack';

const STALE_OPACITY = 0.4;

interface ChartProps {
  series: WeightSeries;
  preferences: WeightPreferences;
}

function WeightChart({ series, preferences }: ChartProps): ReactElement {
  const today = useToday();
  const { spec, summary, steroidNote } = useMemo(
    () => ({
      spec: buildWeightChartSpec(series, preferences),
      summary: describeWeightChart(series, preferences),
      steroidNote: describeSteroidEffect(series, preferences),
    }),
    [series, preferences],
  );
  return (
    <>
      <TimeSeriesChart
        spec={spec}
        summary={summary}
        emptyText="No readings in this period. Try a longer one."
        describePoint={({ at, value }) =>
          `${formatVisibleWeight(convertToKg(value, preferences.unit), preferences)} · ${formatReadingTime(at, today)}`
        }
      />
      {steroidNote && (
        <AppText variant="caption" color="muted">
          {steroidNote}
        </AppText>
      )}
    </>
  );
}

interface Props {
  overview: WeightOverview;
  preferences: WeightPreferences;
}

export default function ChartCard({ overview, preferences }: Props): ReactElement {
  const today = useToday();
  const [chosenRange, setChosenRange] = useState<ChartRange>();
  const range = chosenRange ?? chooseDefaultRange(overview.firstAt, overview.latest.at, today);
  const from = getRangeStart(range, overview.firstAt, today);
  const query = useWeightSeries(from);
  const pdf = useShareWeightPdf(overview, preferences, from);
  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={CHART_RANGE_OPTIONS}
        value={range}
        onChange={setChosenRange}
      />
      <QueryView query={query}>
        {series => (
          <Stack
            gap="sm"
            aria-busy={series.from !== from}
            style={series.from !== from && { opacity: STALE_OPACITY }}
          >
            <WeightChart series={series} preferences={preferences} />
          </Stack>
        )}
      </QueryView>
      <Button
        label="Share clinic PDF"
        icon="file-document-outline"
        variant="secondary"
        isLoading={pdf.isSharing}
        onPress={pdf.share}
      />
    </Card>
  );
}
