import { SyncEngine } from '../../src/services/sync/syncEngine.service';
import { openAccountStorage } from '../../src/storage/accountStorage';
import { LocalValues } from '../../src/storage/localValues';
import { RecordStore } from '../../src/storage/recordStore';
import { RecordTable } from '../../src/storage/recordTable';
import { Replica } from '../../src/storage/replica';
import { createStoragePorts } from './memoryPorts';
import { createMemoryRemote } from './memoryRemote';

/** The real store and sync engine over in-memory ports. Pass a device as `options` to restart it. */
export async function openTestDevice(options = {}) {
  const {
    ports = createStoragePorts(),
    remote = createMemoryRemote(),
    uid = 'user-1',
    clock = { now: () => new Date() },
    timeoutMs,
  } = options;
  const storage = await openAccountStorage(ports, uid);
  const table = new RecordTable(storage);
  const replica = new Replica(table);
  return {
    ports,
    remote,
    uid,
    clock,
    replica,
    store: new RecordStore(table, clock),
    localValues: new LocalValues(storage),
    engine: new SyncEngine(replica, remote, timeoutMs),
  };
}

export function createSymptomData(overrides = {}) {
  return {
    at: '2026-03-01T08:00:00',
    stoolCount: 2,
    pain: 0,
    blood: false,
    urgency: 0,
    fatigue: 0,
    note: '',
    ...overrides,
  };
}
