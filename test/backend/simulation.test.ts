import fc from 'fast-check';
import { createFirestoreRecords } from '../../src/services/sync/firestoreRecords.service';
import { createSignedInClient } from '../support/backendClient';
import { createSymptomData, openTestDevice } from '../support/testDevice';
import { createOperationsArbitrary, runSimulation } from '../sync/simulation';

async function createEmulatorRemote() {
  const { firestore, uid } = await createSignedInClient();
  return createFirestoreRecords(firestore, uid);
}

test.each([1, 2, 3])(
  'the simulation with seed %i holds against the emulator and its rules',
  async seed => {
    const [operations] = fc.sample(createOperationsArbitrary(120), { seed, numRuns: 1 });
    expect(await runSimulation(operations, await createEmulatorRemote(), 500)).toEqual([]);
  },
);

test('a record that the rules refuse blocks none of the 99 others in its batch', async () => {
  const { store, engine, replica, remote } = await openTestDevice({
    remote: await createEmulatorRemote(),
  });
  const records = await store.createMany('symptom', Array(100).fill({ data: createSymptomData() }));
  await store.remove([records[40].id]);
  await store.restore([{ ...records[40], data: createSymptomData({ pain: 99 }) }]);

  await engine.sync();

  expect(await replica.countUnsynced()).toEqual({ pending: 0, refused: 1 });
  expect(await remote.readHeadSeq()).toBe(99);
});
