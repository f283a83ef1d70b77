import { Fragment, useState, type ReactElement } from 'react';
import type { RecordKind } from '../../../domain/records';
import { useRecord } from '../../hooks/useRecords';
import type { StoredRecord } from '../../types/record.type';
import PendingScreen from './PendingScreen';

interface Props<Kind extends RecordKind> {
  title: string;
  kind: Kind;
  /** Undefined for a new record. */
  id: string | undefined;
  /** Renders the whole form screen. */
  children(editedRecord?: StoredRecord<Kind>): ReactElement;
}

function SavedRecord<Kind extends RecordKind>({
  title,
  kind,
  id,
  children,
}: Props<Kind>): ReactElement {
  const query = useRecord(kind, id);
  // `store.update` needs the version that the user saw, so later changes are not passed on.
  const [snapshot, setSnapshot] = useState<StoredRecord<Kind>>();
  if (snapshot) return children(snapshot);
  if (query.data) setSnapshot(query.data);
  return <PendingScreen title={title} query={query} />;
}

/** Loads the record that a form edits. */
export default function RecordScreen<Kind extends RecordKind>(props: Props<Kind>): ReactElement {
  return (
    <Fragment key={props.id}>{props.id ? <SavedRecord {...props} /> : props.children()}</Fragment>
  );
}
