import type { RecordEnvelope } from './envelope';
import { readRegisters, writeRegisters } from './registers';

/**
 * Merges two versions of one record register by register; `remote` wins ties.
 * Against a tombstone the `deleted` stamp decides the whole record, so edits cannot revive it.
 */
export function mergeEnvelopes(local: RecordEnvelope, remote: RecordEnvelope): RecordEnvelope {
  const newest = local.stamps.deleted > remote.stamps.deleted ? local : remote;
  if (local.deleted || remote.deleted) return newest;

  const registers = readRegisters(remote);
  for (const [key, localRegister] of readRegisters(local)) {
    const remoteRegister = registers.get(key);
    if (!remoteRegister || localRegister.stamp > remoteRegister.stamp)
      registers.set(key, localRegister);
  }
  return writeRegisters({ ...newest, version: Math.max(local.version, remote.version) }, registers);
}
