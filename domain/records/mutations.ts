import isEqual from 'fast-deep-equal';
import { RECORD_FORMAT_VERSION, type FieldMap, type RecordEnvelope, type Stamp } from './envelope';
import { flattenFields, readRegisters, writeRegisters } from './registers';

const STAMP_TIME_LENGTH = 9;

export interface StampSource {
  nowMs: number;
  deviceId: string;
}

/** The stamp exceeds every stamp on `previous`, so a slow clock cannot lose a later edit. */
function createStamp({ nowMs, deviceId }: StampSource, previous?: RecordEnvelope): Stamp {
  const previousTimes = Object.values(previous?.stamps ?? {}).map(stamp =>
    parseInt(stamp.slice(0, STAMP_TIME_LENGTH), 36),
  );
  const timeMs = Math.max(nowMs, ...previousTimes.map(time => time + 1));
  return `${timeMs.toString(36).padStart(STAMP_TIME_LENGTH, '0')}-${deviceId}`;
}

/** Creates a record, or re-creates it over the tombstone `previous`. */
export function createEnvelope(
  content: Pick<RecordEnvelope, 'id' | 'kind' | 'data'>,
  source: StampSource,
  previous?: RecordEnvelope,
): RecordEnvelope {
  return {
    ...content,
    version: RECORD_FORMAT_VERSION,
    deleted: false,
    stamps: { deleted: createStamp(source, previous) },
  };
}

/** Applies only the differences between `before` and `after`; all other fields keep their stamps. */
export function editEnvelope(
  record: RecordEnvelope,
  edit: { before: FieldMap; after: FieldMap },
  source: StampSource,
): RecordEnvelope {
  const stamp = createStamp(source, record);
  const before = flattenFields(record.kind, edit.before);
  const after = flattenFields(record.kind, edit.after);
  const registers = readRegisters(record);
  for (const key of new Set([...before.keys(), ...after.keys()])) {
    if (!isEqual(before.get(key), after.get(key)))
      registers.set(key, { value: after.get(key), stamp });
  }
  return writeRegisters(record, registers);
}

export function deleteEnvelope(record: RecordEnvelope, source: StampSource): RecordEnvelope {
  return { ...record, deleted: true, data: {}, stamps: { deleted: createStamp(source, record) } };
}
