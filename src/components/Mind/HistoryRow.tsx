import type { ReactElement } from 'react';
import type { RecordKind } from '../../../domain/records';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import type { IconName } from '../Icon';
import RecordRow from '../RecordRow';

interface Props {
  record: StoredRecord<RecordKind>;
  title: string;
  subtitle: string;
  icon?: IconName;
}

export default function HistoryRow({ record, ...rowProps }: Props): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <RecordRow
      {...rowProps}
      record={record}
      deleteLabel={`Delete ${rowProps.title}, ${rowProps.subtitle}`}
      onDelete={() => deleteWithUndo([record], 'Entry deleted')}
    />
  );
}
