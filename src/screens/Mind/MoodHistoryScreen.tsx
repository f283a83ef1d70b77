import { useState, type ReactElement } from 'react';
import { addLocalDays } from '../../../domain/time/localTime';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/Form/SegmentedControl';
import HistoryRow from '../../components/Mind/HistoryRow';
import MoodCalendar from '../../components/Mind/MoodCalendar';
import ListScreen from '../../components/Screen/ListScreen';
import { FLARE_STATUS_OPTIONS } from '../../constants/profileOptions';
import { MOODS } from '../../data/mindOptions';
import { formatDate, formatRelativeDateTime } from '../../helpers/format.helper';
import { getOptionLabel } from '../../helpers/option.helper';
import { useToday } from '../../hooks/useClock';
import { usePagedRecords } from '../../hooks/useRecords';

const PERIOD_OPTIONS = [4, 8, 12].map(value => ({ value, label: `${value} weeks` }));

export default function MoodHistoryScreen(): ReactElement {
  const today = useToday();
  const [weekCount, setWeekCount] = useState(PERIOD_OPTIONS[0].value);
  return (
    <ListScreen
      title="Mood and flares"
      query={usePagedRecords('moodCheckIn')}
      emptyState={
        <EmptyState
          icon="emoticon-outline"
          title="No check-ins yet"
          hint="Tap how you are on the Mind tab, whenever you like. Gaps are fine."
        />
      }
      renderItem={record => {
        const { at, mood, flareStatus } = record.data;
        return (
          <HistoryRow
            record={record}
            title={MOODS[mood].label}
            icon={MOODS[mood].icon}
            subtitle={`${formatRelativeDateTime(at, today)} · ${getOptionLabel(FLARE_STATUS_OPTIONS, flareStatus)}`}
          />
        );
      }}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <Card gap="sm">
        <AppText variant="label">
          {formatDate(addLocalDays(today, 1 - weekCount * 7))} to today
        </AppText>
        <MoodCalendar weekCount={weekCount} />
      </Card>
    </ListScreen>
  );
}
