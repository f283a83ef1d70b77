import { useState, type ReactElement } from 'react';
import { summariseJournal } from '../../../domain/mind/thoughtRecord';
import Button from '../../components/Button';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/Form/SegmentedControl';
import IconButton from '../../components/IconButton';
import JournalEntryCard from '../../components/Mind/JournalEntryCard';
import JournalSummaryCard from '../../components/Mind/JournalSummaryCard';
import ListScreen from '../../components/Screen/ListScreen';
import { useMindSettings } from '../../hooks/mind/useMindSettings';
import { useJournalExport, usePinnedThoughts } from '../../hooks/mind/useThoughtJournal';
import { useToday } from '../../hooks/useClock';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

const SUMMARY_RECORD_COUNT = 30;
const VIEW_OPTIONS = [
  { value: false, label: 'All entries' },
  { value: true, label: 'Pinned' },
];

export default function ThoughtJournalScreen({
  navigation,
}: ScreenProps<'ThoughtJournal'>): ReactElement {
  const today = useToday();
  const allQuery = usePagedRecords('thoughtRecord');
  const pinnedQuery = usePinnedThoughts();
  const { settings, toggleId } = useMindSettings();
  const { share, isSharing } = useJournalExport();
  const [isPinnedOnly, setIsPinnedOnly] = useState(false);
  const summary = summariseJournal(
    (allQuery.data ?? []).slice(0, SUMMARY_RECORD_COUNT).map(({ data }) => data),
  );
  return (
    <ListScreen
      title="Journal"
      headerAction={
        summary && (
          <IconButton
            icon="export-variant"
            label="Export as PDF"
            variant="outlined"
            disabled={isSharing}
            onPress={share}
          />
        )
      }
      footer={
        <Button
          label="Reframe a thought"
          icon="plus"
          onPress={() => navigation.navigate('ThoughtRecord')}
        />
      }
      query={isPinnedOnly ? pinnedQuery : allQuery}
      emptyState={
        summary ? (
          <EmptyState
            icon="pin-outline"
            title="Nothing pinned yet"
            hint="Pin the reframes you want to find again on a hard day."
          />
        ) : (
          <EmptyState
            icon="notebook-outline"
            title="No entries yet"
            hint="Reframe a thought and it is kept here, with how you felt before and after."
          />
        )
      }
      renderItem={record => (
        <JournalEntryCard
          record={record}
          today={today}
          isPinned={settings.pinnedThoughtIds?.includes(record.id) ?? false}
          onTogglePin={() => toggleId('pinnedThoughtIds', record.id)}
        />
      )}
    >
      {summary && <JournalSummaryCard summary={summary} />}
      <Disclaimer text="Never shared with caregivers. It doesn't replace professional care." />
      {summary && (
        <SegmentedControl
          label="Entries shown"
          options={VIEW_OPTIONS}
          value={isPinnedOnly}
          onChange={setIsPinnedOnly}
        />
      )}
    </ListScreen>
  );
}
