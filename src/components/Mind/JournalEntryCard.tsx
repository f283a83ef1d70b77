import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../domain/time/localTime';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { describeFeelingChange, listThoughtAnswers } from '../../helpers/thoughtJournal.helper';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import Stack from '../Stack';
import SyncMark from '../SyncMark';
import LabelledText from './LabelledText';
import TintedPanel from './TintedPanel';

interface Props {
  record: StoredRecord<'thoughtRecord'>;
  today: LocalDate;
  isPinned: boolean;
  onTogglePin(): void;
}

export default function JournalEntryCard({
  record,
  today,
  isPinned,
  onTogglePin,
}: Props): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = record;
  return (
    <Card gap="sm">
      <Stack row>
        <Stack fill gap="none">
          <AppText variant="label">{describeFeelingChange(data)}</AppText>
          <AppText variant="caption" color="muted">
            {formatRelativeDateTime(data.at, today)}
          </AppText>
        </Stack>
        <IconButton
          icon={isPinned ? 'pin' : 'pin-outline'}
          label={isPinned ? 'Unpin' : 'Pin'}
          color="accent"
          onPress={onTogglePin}
        />
      </Stack>
      {isExpanded ? (
        listThoughtAnswers(data).map(answer => <LabelledText key={answer.label} {...answer} />)
      ) : (
        <LabelledText label="My first thought" text={data.thought} numberOfLines={3} />
      )}
      <TintedPanel label="A fairer thought">
        <AppText numberOfLines={isExpanded ? undefined : 6}>{data.balancedThought}</AppText>
      </TintedPanel>
      <SyncMark syncState={record.syncState} />
      <Stack row wrap justify="space-between" gap="none">
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <Stack row gap="none">
          <IconButton
            icon="pencil-outline"
            label="Edit entry"
            onPress={() => navigation.navigate('ThoughtRecord', { id: record.id })}
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete entry"
            onPress={() => deleteWithUndo([record], 'Entry deleted')}
          />
        </Stack>
      </Stack>
    </Card>
  );
}
