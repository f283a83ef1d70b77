import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getExactKg } from '../../../domain/weight/units';
import { formatReadingTime, formatVisibleWeight } from '../../helpers/weight/weightText.helper';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import type { WeightPreferences } from '../../types/weight.type';
import RecordRow from '../RecordRow';

interface Props {
  record: StoredRecord<'weight'>;
  preferences: WeightPreferences;
}

export default function ReadingRow({ record, preferences }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const time = formatReadingTime(record.data.at, useToday());
  return (
    <RecordRow
      record={record}
      title={formatVisibleWeight(getExactKg(record.data), preferences)}
      subtitle={time}
      onPress={() => navigation.navigate('WeightEntry', { id: record.id })}
      note={record.data.note}
      deleteLabel={`Delete reading: ${time}`}
      onDelete={() => deleteWithUndo([record], 'Reading deleted')}
    />
  );
}
