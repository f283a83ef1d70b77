export const RECORD_FORMAT_VERSION = 1;

export type FieldMap = Record<string, unknown>;

/** `<base-36 milliseconds>-<device id>`. The lexicographically greater stamp wins a merge. */
export type Stamp = string;

/** A record as it is stored and synced. */
export interface RecordEnvelope {
  id: string;
  kind: string;
  version: number;
  deleted: boolean;
  data: FieldMap;
  /** `deleted` is set by create and delete, and is the default stamp of every field in `data`. */
  stamps: { deleted: Stamp } & Record<string, Stamp>;
}

/** The Firestore document at `users/{uid}/records/{id}`. */
export interface RecordDocument extends Omit<RecordEnvelope, 'id'> {
  seq: number;
  at: string;
}

/** Returns the empty string for tombstones and undated kinds. */
export function getRecordTime(record: Pick<RecordEnvelope, 'data'>): string {
  return typeof record.data.at === 'string' ? record.data.at : '';
}

export function toRecordDocument(record: RecordEnvelope, seq: number): RecordDocument {
  const { kind, version, deleted, data, stamps } = record;
  return { kind, version, deleted, data, stamps, seq, at: getRecordTime(record) };
}

export function fromRecordDocument(id: string, document: RecordDocument): RecordEnvelope {
  const { kind, version, deleted, data, stamps } = document;
  return { id, kind, version, deleted, data, stamps };
}
