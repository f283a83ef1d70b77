import type { ReactElement } from 'react';
import type { BreathingSession } from '../../../domain/records/kinds/mind';
import type { LocalDate } from '../../../domain/time/localTime';
import EmptyState from '../../components/EmptyState';
import HistoryRow from '../../components/Mind/HistoryRow';
import ListScreen from '../../components/Screen/ListScreen';
import { BREATHING_OPTIONS, CALM_OPTIONS } from '../../data/mindOptions';
import { formatDuration } from '../../helpers/duration.helper';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { getOptionLabel } from '../../helpers/option.helper';
import { useToday } from '../../hooks/useClock';
import { usePagedRecords } from '../../hooks/useRecords';

function describeSession(
  { at, calmBefore, calmAfter }: BreathingSession,
  today: LocalDate,
): string {
  return [
    formatRelativeDateTime(at, today),
    calmBefore && `Before: ${getOptionLabel(CALM_OPTIONS, calmBefore)}`,
    calmAfter && `After: ${getOptionLabel(CALM_OPTIONS, calmAfter)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export default function BreathingHistoryScreen(): ReactElement {
  const today = useToday();
  return (
    <ListScreen
      title="Breathing history"
      query={usePagedRecords('breathingSession')}
      emptyState={
        <EmptyState
          icon="waves"
          title="No exercises yet"
          hint="Finish one and it shows here, so you can see which pattern suits you."
        />
      }
      renderItem={record => (
        <HistoryRow
          record={record}
          title={`${getOptionLabel(BREATHING_OPTIONS, record.data.exercise)} · ${formatDuration(record.data.durationSeconds * 1000)}`}
          icon={BREATHING_OPTIONS.find(({ value }) => value === record.data.exercise)?.icon}
          subtitle={describeSession(record.data, today)}
        />
      )}
    />
  );
}
