import { useMemo, useState, type ReactElement } from 'react';
import type { SymptomMeasure } from '../../../domain/symptoms';
import { SYMPTOM_MEASURE_OPTIONS } from '../../constants/dailyCareOptions';
import { formatRelativeDate } from '../../helpers/format.helper';
import {
  buildSymptomChartSpec,
  describeSymptomChart,
  formatMeasure,
  getChartStart,
} from '../../helpers/symptomChart.helper';
import { useDailyTotals } from '../../hooks/dailyCare/useSymptoms';
import { useToday } from '../../hooks/useClock';
import { useFlarePeriods } from '../../hooks/useFlarePeriods';
import AppText from '../AppText';
import Card from '../Card';
import TimeSeriesChart from '../Chart/TimeSeriesChart';
import SegmentedControl from '../Form/SegmentedControl';
import QueryView from '../QueryView';

export default function SymptomChartCard(): ReactElement {
  const today = useToday();
  const [measure, setMeasure] = useState<SymptomMeasure>('stoolCount');
  const from = getChartStart(today);
  const query = useDailyTotals(from, today);
  const periods = useFlarePeriods(from).data;
  const spec = useMemo(
    () => ({ ...buildSymptomChartSpec(query.data ?? [], measure, today), periods }),
    [query.data, measure, today, periods],
  );
  const summary = describeSymptomChart(query.data ?? [], measure);
  return (
    <Card title="Last 30 days">
      <SegmentedControl
        label="Measure"
        options={SYMPTOM_MEASURE_OPTIONS}
        value={measure}
        onChange={setMeasure}
      />
      <QueryView query={query}>
        {() => (
          <>
            <TimeSeriesChart
              spec={spec}
              height={180}
              summary={`Symptom chart. ${summary}`}
              describePoint={({ at, value }) =>
                `${formatRelativeDate(at, today)}: ${formatMeasure(measure, value)}`
              }
            />
            <AppText variant="caption" color="muted">
              {summary}
            </AppText>
          </>
        )}
      </QueryView>
    </Card>
  );
}
