import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { createSymptomData, openTestDevice } from '../support/testDevice';
import { SimulatedDevice } from './simulatedDevice';

const CLOCK_OFFSETS_MS = [0, 365 * 86_400_000, -10 * 60_000];
// Each device edits its own field, so its last confirmed value is the expected final value.
const FIELD_BY_DEVICE = ['pain', 'urgency', 'fatigue'];

export function createOperationsArbitrary(operationCount) {
  const operation = fc.record({
    type: fc.constantFrom(
      'create',
      'create',
      'edit',
      'edit',
      'edit',
      'remove',
      'undo',
      'addAllergy',
      'startSync',
      'startSync',
      'awaitSync',
      'setNetwork',
      'scheduleKill',
    ),
    deviceIndex: fc.nat(2),
    value: fc.nat(1000),
    networkMode: fc.constantFrom(
      'online',
      'online',
      'online',
      'offline',
      'hanging',
      'lostReply',
      'delayedPush',
    ),
  });
  return fc.array(operation, { minLength: operationCount, maxLength: operationCount });
}

async function pickRecord(store, value) {
  const records = await store.list('symptom');
  return records[value % records.length];
}

// A handler updates the model only after the store has confirmed the write.
const OPERATION_HANDLERS = {
  async create({ store, model, value }) {
    const note = `entry ${model.entries.size}`;
    const { id } = await store.create(
      'symptom',
      createSymptomData({ at: `2026-0${1 + (value % 3)}-01T08:00:00`, note }),
    );
    model.entries.set(id, {
      fields: { note },
      isDeleted: false,
      deletingDevices: new Set(),
      wasRestored: false,
    });
  },
  async edit({ store, model, value, deviceIndex }) {
    const record = await pickRecord(store, value);
    if (!record) return;
    const ownChange = { [FIELD_BY_DEVICE[deviceIndex]]: value % 11 };
    await store.update(record, {
      ...ownChange,
      stoolCount: value % 41,
      at: `2026-0${1 + (value % 4)}-02T08:00:00`,
    });
    Object.assign(model.entries.get(record.id).fields, ownChange);
  },
  async remove({ store, model, value, device }) {
    const record = await pickRecord(store, value);
    if (!record) return;
    await store.remove([record.id]);
    device.lastRemoved = record;
    Object.assign(model.entries.get(record.id), { isDeleted: true }).deletingDevices.add(device);
  },
  async undo({ store, model, device }) {
    if (!device.lastRemoved) return;
    await store.restore([device.lastRemoved]);
    Object.assign(model.entries.get(device.lastRemoved.id), {
      isDeleted: false,
      wasRestored: true,
    });
    device.lastRemoved = undefined;
  },
  async addAllergy({ store, model }) {
    const profile = await store.get('profile');
    const allergy = `allergy ${model.allergies.length}`;
    await store.update(profile, { allergies: [...profile.data.allergies, allergy] });
    model.allergies.push(allergy);
  },
  startSync: ({ device }) => void device.startSync(),
  awaitSync: ({ device }) => device.startSync(),
  async setNetwork({ device, networkMode }) {
    device.networkMode = networkMode;
    await device.flushDelayedRequests();
  },
  scheduleKill({ device, value }) {
    device.writesUntilKill = value % 4;
  },
};

async function applyOperation(operation, device, model) {
  if (device.isKilled) await device.restart();
  try {
    await OPERATION_HANDLERS[operation.type]({
      ...operation,
      device,
      model,
      store: device.process.store,
    });
  } catch (error) {
    const isExpected = device.isKilled || error.message.startsWith('Cannot update a deleted');
    if (!isExpected) throw error;
  }
}

async function readFinalStates(devices, remote) {
  for (const device of devices) {
    await device.activeSync;
    await device.flushDelayedRequests();
  }
  const processes = await Promise.all(
    devices.map(device => openTestDevice({ ports: device.storagePorts, remote })),
  );
  for (const { engine } of processes) await engine.sync();

  const states = [];
  for (const device of [await openTestDevice({ remote }), ...processes]) {
    await device.engine.sync();
    // Restarting bypasses the read cache, so the comparison covers what reached storage.
    const { store, replica } = await openTestDevice(device);
    states.push({
      symptoms: await store.list('symptom'),
      profile: await store.get('profile'),
      unsynced: await replica.countUnsynced(),
    });
  }
  return states;
}

function listViolations(model, [freshState, ...deviceStates]) {
  const violations = deviceStates
    .filter(state => !isEqual(state, freshState))
    .map(() => 'a device diverged');
  for (const [id, { fields, isDeleted, deletingDevices, wasRestored }] of model.entries) {
    const matches = freshState.symptoms.filter(record => record.data.note === fields.note);
    // An undo that races another device's delete has no single correct outcome.
    const isDeterminate = !wasRestored || deletingDevices.size === 1;
    if (matches.length > 1) violations.push(`${id} is duplicated`);
    if (isDeterminate && isDeleted && matches.length > 0) violations.push(`${id} is revived`);
    if (isDeterminate && !isDeleted && matches.length === 0) violations.push(`${id} is lost`);
    if (
      deletingDevices.size === 0 &&
      !isEqual({ ...matches[0]?.data, ...fields }, matches[0]?.data)
    )
      violations.push(`${id} lost an edit`);
  }
  const lostAllergies = model.allergies.filter(
    allergy => !freshState.profile.data.allergies.includes(allergy),
  );
  return [...violations, ...lostAllergies.map(allergy => `${allergy} is lost`)];
}

/** Runs `operations` on three devices and returns a description of each broken guarantee. */
export async function runSimulation(operations, remote, timeoutMs) {
  const setupDevice = await openTestDevice({ remote, clock: { now: () => new Date(1) } });
  await setupDevice.store.upsert('profile', SAMPLE_PROFILE);
  await setupDevice.engine.sync();

  let timeMs = Date.UTC(2026, 3, 1);
  const devices = CLOCK_OFFSETS_MS.map(
    clockOffsetMs =>
      new SimulatedDevice({ remote, clockOffsetMs, timeoutMs, getTimeMs: () => timeMs }),
  );
  for (const device of devices) {
    await (await openTestDevice({ ports: device.storagePorts, remote })).engine.sync();
    await device.restart();
  }

  const model = { entries: new Map(), allergies: [] };
  for (const operation of operations) {
    timeMs += operation.value;
    await applyOperation(operation, devices[operation.deviceIndex], model);
  }
  return listViolations(model, await readFinalStates(devices, remote));
}
