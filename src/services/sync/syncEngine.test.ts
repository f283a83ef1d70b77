import { SAMPLE_PROFILE } from '../../../dev/sample/sampleProfile';
import { createEnvelope } from '../../../domain/records/mutations';
import { createMemoryRemote } from '../../../test/support/memoryRemote';
import { createSymptomData, openTestDevice } from '../../../test/support/testDevice';

async function syncInOrder(...devices) {
  for (const { engine } of devices) await engine.sync();
}

async function openSyncedPair() {
  const first = await openTestDevice();
  const second = await openTestDevice({ remote: first.remote });
  await first.store.upsert('profile', { ...SAMPLE_PROFILE, allergies: [] });
  const symptom = await first.store.create('symptom', createSymptomData({ note: 'private note' }));
  await syncInOrder(first, second);
  return { first, second, symptom };
}

async function createRemoteWith(contents) {
  const remote = createMemoryRemote();
  await remote.pushBatch(
    0,
    contents.map(content => createEnvelope(content, { nowMs: 1, deviceId: 'device00' })),
  );
  return remote;
}

test("a stale device's flare toggle does not erase a new allergy", async () => {
  const { first, second } = await openSyncedPair();
  await first.store.upsert('profile', { allergies: ['Peanuts'] });
  await second.store.upsert('profile', { flareStatus: 'flare' });
  await syncInOrder(first, second, first);
  expect((await first.store.get('profile')).data).toMatchObject({
    allergies: ['Peanuts'],
    flareStatus: 'flare',
  });
});

test('two devices that each add an allergy keep both', async () => {
  const { first, second } = await openSyncedPair();
  await first.store.upsert('profile', { allergies: ['Peanuts'] });
  await second.store.upsert('profile', { allergies: ['Fish/shellfish'] });
  await syncInOrder(first, second, first);
  expect((await first.store.get('profile')).data.allergies).toEqual(['Peanuts', 'Fish/shellfish']);
});

test('a later edit does not revive a deleted record', async () => {
  const { first, second, symptom } = await openSyncedPair();
  await first.store.remove([symptom.id]);
  await second.store.update(symptom, { pain: 5 });
  await syncInOrder(first, second);
  expect(await second.store.list('symptom')).toEqual([]);
});

test('a tombstone on the server holds no content', async () => {
  const { first, symptom } = await openSyncedPair();
  await first.store.remove([symptom.id]);
  await first.engine.sync();
  expect(JSON.parse(first.remote.documents.get(symptom.id).json).data).toEqual({});
});

test('a sync with nothing new makes one query', async () => {
  const { first } = await openSyncedPair();
  const spies = ['pullPage', 'pullKinds', 'pushBatch', 'readHeadSeq'].map(method =>
    jest.spyOn(first.remote, method),
  );
  await first.engine.sync();
  expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0, 0]);
});

test('a hanging request ends in a timeout', async () => {
  const remote = { ...createMemoryRemote(), pullKinds: () => new Promise(() => {}) };
  const { engine } = await openTestDevice({ remote, timeoutMs: 5 });
  await expect(engine.sync()).rejects.toThrow('timed out');
});

test('records are sent again to a server that was restored from an older backup', async () => {
  const { first } = await openSyncedPair();
  const { store, engine, remote } = await openTestDevice({ ports: first.ports });
  await store.create('symptom', createSymptomData());
  await engine.sync();
  expect(remote.documents.size).toBe(3);
});

test("fields, values and kinds from a newer app version survive an older version's edit", async () => {
  const newerFields = { dietType: 'mediterranean', pronouns: 'they' };
  const remote = await createRemoteWith([
    { id: 'profile', kind: 'profile', data: { ...SAMPLE_PROFILE, ...newerFields } },
    { id: 'sleep-1', kind: 'sleep', data: { hours: 7 } },
  ]);
  const { store, engine } = await openTestDevice({ remote });
  await engine.sync();
  await store.upsert('profile', { flareStatus: 'mild' });
  await engine.sync();

  expect(await remote.pullKinds(['profile', 'sleep'])).toMatchObject([
    { data: { ...newerFields, flareStatus: 'mild' } },
    { data: { hours: 7 } },
  ]);
});

describe('a first sync of 20,000 records that is cut after two pages', () => {
  const fractions = [];
  let device;

  beforeAll(async () => {
    const symptoms = Array.from({ length: 19_999 }, (_unused, index) => ({
      id: `symptom-${index}`,
      kind: 'symptom',
      data: createSymptomData({ at: `${2006 + Math.floor(index / 1000)}-01-01T08:00:00` }),
    }));
    const remote = await createRemoteWith([
      ...symptoms,
      { id: 'profile', kind: 'profile', data: SAMPLE_PROFILE },
    ]);
    const { pullPage } = remote;
    jest
      .spyOn(remote, 'pullPage')
      .mockImplementationOnce(pullPage)
      .mockImplementationOnce(pullPage)
      .mockRejectedValueOnce(new Error('offline'));
    device = await openTestDevice({ remote });
    await device.engine
      .sync({ onProgress: fraction => fractions.push(fraction) })
      .catch(() => undefined);
  });

  test('has the profile although it is the last record', async () => {
    expect((await device.store.get('profile')).data).toEqual(SAMPLE_PROFILE);
  });

  test('reported progress for each page', () => {
    expect(fractions).toEqual([0.025, 0.05]);
  });

  test('resumes from its cursor after a restart', async () => {
    const { engine, store, remote } = await openTestDevice(device);
    remote.pullPage.mockClear();
    await engine.sync();
    expect(remote.pullPage).toHaveBeenNthCalledWith(1, 1000, 500);
    expect(await store.listIndex('symptom')).toHaveLength(19_999);
  });
});
