import type { ReactElement } from 'react';
import type { RecordKind } from '../../../domain/records';
import { useRecord } from '../../hooks/useRecords';
import type { StoredRecord } from '../../types/record.type';
import PendingScreen from './PendingScreen';

interface Props<Kind extends RecordKind> {
  title: string;
  kind: Kind;
  id: string;
  /** Renders the whole screen. */
  children(record: StoredRecord<Kind>): ReactElement;
}

/** Follows one record as it changes, and covers its loading, error and deleted states. */
export default function LiveRecordScreen<Kind extends RecordKind>({
  title,
  kind,
  id,
  children,
}: Props<Kind>): ReactElement {
  const query = useRecord(kind, id);
  if (query.data) return children(query.data);
  return <PendingScreen title={title} query={query} />;
}
