import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getExactKg } from '../../../domain/weight/units';
import { formatReadingTime, formatVisibleWeight } from '../../helpers/weight/weightText.helper';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import type { WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SyncMark from '../SyncMark';

interface Props {
  record: StoredRecord<'weight'>;
  preferences: WeightPreferences;
}

export default function ReadingRow({ record, preferences }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const time = formatReadingTime(record.data.at, useToday());
  return (
    <Card variant="rows" testID="weight-row">
      <ListRow
        title={formatVisibleWeight(getExactKg(record.data), preferences)}
        subtitle={time}
        onPress={() => navigation.navigate('WeightEntry', { id: record.id })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete reading: ${time}`}
            onPress={() => deleteWithUndo([record], 'Reading deleted')}
          />
        }
      >
        {record.data.note ? (
          <AppText variant="caption" numberOfLines={2}>
            {record.data.note}
          </AppText>
        ) : null}
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
  );
}
