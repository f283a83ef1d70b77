import type { FieldMap, RecordEnvelope, Stamp } from './envelope';
import { findKindDefinition } from './index';

/**
 * A last-writer-wins register: one field, or one item of a set field (keyed `field/item`).
 * An undefined `value` records a removal.
 */
export interface Register {
  value: unknown;
  stamp: Stamp;
}

function getSetFields(kind: string): readonly string[] {
  return findKindDefinition(kind)?.setFields ?? [];
}

/** Maps each register key in `data` to its value. */
export function flattenFields(kind: string, data: FieldMap): Map<string, unknown> {
  const setFields = getSetFields(kind);
  const values = new Map<string, unknown>();
  for (const [field, value] of Object.entries(data)) {
    if (setFields.includes(field) && Array.isArray(value)) {
      value.forEach(item => values.set(`${field}/${item}`, item));
    } else if (value !== undefined) {
      values.set(field, value);
    }
  }
  return values;
}

export function readRegisters(record: RecordEnvelope): Map<string, Register> {
  const { deleted: defaultStamp, ...stamps } = record.stamps;
  const registers = new Map<string, Register>();
  for (const [key, value] of flattenFields(record.kind, record.data)) {
    registers.set(key, { value, stamp: defaultStamp });
  }
  for (const [key, stamp] of Object.entries(stamps)) {
    registers.set(key, { value: registers.get(key)?.value, stamp });
  }
  return registers;
}

/** Returns `record` with its data and field stamps replaced by `registers`. */
export function writeRegisters(
  record: RecordEnvelope,
  registers: Map<string, Register>,
): RecordEnvelope {
  const sets = new Map(getSetFields(record.kind).map(field => [field, [] as unknown[]]));
  const data: FieldMap = Object.fromEntries(sets);
  const stamps: RecordEnvelope['stamps'] = { deleted: record.stamps.deleted };
  for (const [key, { value, stamp }] of registers) {
    if (stamp !== stamps.deleted) stamps[key] = stamp;
    if (value === undefined) continue;
    const setItems = sets.get(key.split('/')[0]);
    if (setItems) setItems.push(value);
    else data[key] = value;
  }
  return { ...record, data, stamps };
}
