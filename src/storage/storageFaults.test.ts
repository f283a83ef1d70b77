import { createSymptomData, openTestDevice } from '../../test/support/testDevice';

async function openDeviceWithEntry({ isSynced }) {
  const device = await openTestDevice();
  await device.store.create('symptom', createSymptomData({ note: 'bloody diarrhoea' }));
  if (isSynced) await device.engine.sync();
  return device;
}

function corruptArea({ ports }, area) {
  for (const key of ports.keyValueStore.values.keys()) {
    if (key.includes(`/${area}/`)) ports.keyValueStore.values.set(key, 'corrupt');
  }
}

test('raw storage holds no readable health data, kind or date', async () => {
  const { ports } = await openDeviceWithEntry({ isSynced: false });
  const rawText = [...ports.keyValueStore.values]
    .map(([key, value]) => `${key} ${value} ${Buffer.from(value, 'base64')}`)
    .join();
  expect(rawText).not.toMatch(/diarrhoea|symptom|stoolCount|2026-03/);
});

test('a second account on the same phone sees nothing of the first', async () => {
  const { ports } = await openDeviceWithEntry({ isSynced: false });
  const { store } = await openTestDevice({ ports, uid: 'user-2' });
  expect(await store.list('symptom')).toEqual([]);
});

test('a full disk gives a clear error and leaves the stored records unchanged', async () => {
  const { store, ports } = await openDeviceWithEntry({ isSynced: false });
  jest.spyOn(ports.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(store.create('symptom', createSymptomData())).rejects.toMatchObject({
    displayMessage: expect.stringContaining('out of space'),
  });
  expect(await store.list('symptom')).toHaveLength(1);
});

test('a corrupt record is recovered from the server', async () => {
  const device = await openDeviceWithEntry({ isSynced: true });
  corruptArea(device, 'record');
  const { store, engine } = await openTestDevice(device);

  expect(await store.list('symptom')).toEqual([]);
  await engine.sync();
  expect(await store.list('symptom')).toMatchObject([{ data: { note: 'bloody diarrhoea' } }]);
});

test('a corrupt index is rebuilt without losing an unsynced record', async () => {
  const device = await openDeviceWithEntry({ isSynced: false });
  corruptArea(device, 'index');
  await (await openTestDevice(device)).engine.sync();
  expect(device.remote.documents.size).toBe(1);
});

test('records are recovered from the server after the key is lost', async () => {
  const device = await openDeviceWithEntry({ isSynced: true });
  device.ports.secretStore.secrets.clear();
  const { store, engine } = await openTestDevice(device);
  await engine.sync();
  expect(await store.list('symptom')).toHaveLength(1);
});

test('a briefly unavailable keychain causes no new key and no wipe', async () => {
  const device = await openDeviceWithEntry({ isSynced: false });
  jest
    .spyOn(device.ports.secretStore, 'getItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));

  await expect(openTestDevice(device)).rejects.toThrow('errSecInteractionNotAllowed');
  expect(await (await openTestDevice(device)).store.list('symptom')).toHaveLength(1);
});

test('storage in a newer format is refused', async () => {
  const device = await openDeviceWithEntry({ isSynced: false });
  device.ports.keyValueStore.values.set('user-1/formatVersion', '2');
  await expect(openTestDevice(device)).rejects.toMatchObject({
    displayMessage: expect.stringContaining('Update the app'),
  });
});
