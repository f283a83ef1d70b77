import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { createSymptomData, openTestDevice } from '../../test/support/testDevice';

async function openStoreWithDates(dates) {
  const { store } = await openTestDevice();
  await store.createMany(
    'symptom',
    dates.map(date => ({ data: createSymptomData({ at: `${date}T23:00:00` }) })),
  );
  return store;
}

const getDates = records => records.map(record => record.data.at.slice(0, 10));

test('a record is readable after a restart', async () => {
  const device = await openTestDevice();
  const record = await device.store.create('symptom', createSymptomData({ note: 'ça va 😀' }));
  expect(await (await openTestDevice(device)).store.list('symptom')).toEqual([record]);
});

test('a date range includes both of its end days', async () => {
  const store = await openStoreWithDates(['2026-01-30', '2026-01-31', '2026-02-01', '2026-02-02']);
  expect(getDates(await store.list('symptom', { from: '2026-01-31', to: '2026-02-01' }))).toEqual([
    '2026-02-01',
    '2026-01-31',
  ]);
});

test('a limit returns the newest records across months', async () => {
  const store = await openStoreWithDates(['2026-03-01', '2025-01-01', '2026-01-05', '2026-01-20']);
  expect(getDates(await store.list('symptom', { limit: 2 }))).toEqual(['2026-03-01', '2026-01-20']);
});

test('a record moved to another month is listed once', async () => {
  const store = await openStoreWithDates(['2026-03-01']);
  await store.update((await store.list('symptom'))[0], { at: '2026-02-01T10:00:00' });
  expect(getDates(await store.list('symptom'))).toEqual(['2026-02-01']);
});

test('an out-of-range value is rejected with a message for the user', async () => {
  const { store } = await openTestDevice();
  await expect(store.create('symptom', createSymptomData({ pain: 11 }))).rejects.toMatchObject({
    displayMessage: 'Enter a whole number from 0 to 10.',
  });
});

test('an undefined change removes an optional field', async () => {
  const { store } = await openTestDevice();
  const record = await store.create('symptom', createSymptomData({ bristol: 4 }));
  await store.update(record, { bristol: undefined });
  expect((await store.get('symptom', record.id)).data).not.toHaveProperty('bristol');
});

test('saving a stale form keeps an allergy that was added after it opened', async () => {
  const { store } = await openTestDevice();
  const snapshot = await store.create('profile', SAMPLE_PROFILE, 'profile');
  await store.upsert('profile', { allergies: ['Penicillin', 'Sesame'] });
  await store.update(snapshot, { ...snapshot.data, doctorName: 'Ward 5' });
  expect((await store.get('profile')).data).toMatchObject({
    allergies: ['Penicillin', 'Sesame'],
    doctorName: 'Ward 5',
  });
});

test('a partition query returns one thread in creation order', async () => {
  const { store } = await openTestDevice();
  for (const [threadId, text] of [
    ['a', 'first'],
    ['b', 'other'],
    ['a', 'second'],
  ]) {
    await store.create('chatMessage', { at: '2026-03-01T08:00:00', threadId, role: 'user', text });
  }
  const messages = await store.list('chatMessage', { partition: 'a', order: 'oldestFirst' });
  expect(messages.map(message => message.data.text)).toEqual(['first', 'second']);
});

test('a long list is fetched and decrypted 50 values at a time', async () => {
  const device = await openTestDevice();
  await device.store.createMany('symptom', Array(120).fill({ data: createSymptomData() }));
  const { store, ports } = await openTestDevice(device);
  const getMany = jest.spyOn(ports.keyValueStore, 'getMany');

  await store.list('symptom');
  expect(getMany.mock.calls.slice(-3).map(([keys]) => keys.length)).toEqual([50, 50, 20]);
});
