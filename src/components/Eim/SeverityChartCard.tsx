import { useMemo, type ReactElement } from 'react';
import { getDatePart } from '../../../domain/time/localTime';
import { formatCount, formatRelativeDateTime } from '../../helpers/format.helper';
import { SCORE_AXIS, getChartStart } from '../../helpers/symptomChart.helper';
import { useToday } from '../../hooks/useClock';
import { useFlarePeriods } from '../../hooks/useFlarePeriods';
import type { StoredRecord } from '../../types/record.type';
import Card from '../Card';
import TimeSeriesChart from '../Chart/TimeSeriesChart';

const MAX_GAP_DAYS = 30;

/** `records` are the entries of one area, newest first. There must be at least one. */
export default function SeverityChartCard({
  records,
}: {
  records: StoredRecord<'eim'>[];
}): ReactElement {
  const today = useToday();
  const [from] = [getDatePart(records[records.length - 1].data.at), getChartStart(today)].sort();
  const periods = useFlarePeriods(from).data;
  const spec = useMemo(
    () => ({
      from,
      to: today,
      points: records.map(({ data }) => ({ at: data.at, value: data.severity })).reverse(),
      pointLabel: 'Severity',
      maxGapDays: MAX_GAP_DAYS,
      yDomain: SCORE_AXIS,
      periods,
    }),
    [records, from, today, periods],
  );
  return (
    <Card title="Over time">
      <TimeSeriesChart
        spec={spec}
        height={160}
        summary={`Severity chart of ${formatCount(records.length, 'entry', 'entries')}. The latest is ${records[0].data.severity} of 10.`}
        describePoint={({ at, value }) => `${formatRelativeDateTime(at, today)}: ${value}/10`}
      />
    </Card>
  );
}
