import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EIM_AREA_OPTIONS } from '../../constants/dailyCareOptions';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { getOptionLabel } from '../../helpers/option.helper';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import AppText from '../AppText';
import Badge from '../Badge';
import RecordRow from '../RecordRow';
import { EYE_CARE_TEXT } from './EyeCareBanner';

export default function EimRow({ record }: { record: StoredRecord<'eim'> }): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { at, area, severity, photoKey } = record.data;
  return (
    <RecordRow
      record={record}
      note={record.data.note}
      icon={EIM_AREA_OPTIONS.find(({ value }) => value === area)?.icon}
      title={`${getOptionLabel(EIM_AREA_OPTIONS, area)} · ${severity}/10`}
      subtitle={formatRelativeDateTime(at, useToday())}
      onPress={() => navigation.navigate('EimEntry', { id: record.id })}
      onDelete={() => deleteWithUndo([record], 'Entry deleted')}
    >
      {area === 'eyes' && (
        <AppText variant="captionBold" color="caution">
          {EYE_CARE_TEXT}
        </AppText>
      )}
      {photoKey !== undefined && <Badge label="Photo" icon="image-outline" />}
    </RecordRow>
  );
}
