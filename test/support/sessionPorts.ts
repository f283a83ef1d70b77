import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { createMedicationData } from './dailyCareData';
import { createMemoryFileStore, createMemoryNotifier, createStoragePorts } from './memoryPorts';

/** The ports that a session uses, in memory. The test must mock the Firebase modules. */
export function createSessionPorts() {
  return {
    ...createStoragePorts(),
    clock: { now: () => new Date() },
    connectivity: { subscribe: jest.fn() },
    crashReporter: { report: jest.fn() },
    documentSharer: { deleteExports: jest.fn(async () => {}) },
    fileStore: createMemoryFileStore(),
    firebase: {},
    locale: { getTimeZone: () => 'UTC' },
    notifier: { ...createMemoryNotifier(), setEventHandler: jest.fn() },
  };
}

/** A `firebase/auth` in which a custom token is the uid that it signs in. */
export const authMock = {
  onAuthStateChanged: () => {},
  signInWithCustomToken: async (_auth, uid) => ({ user: { uid } }),
  signOut: async () => {},
};

/** Needs fake timers. Leaves records, a file, an SOS card and reminders on the phone. */
export async function signInWithData(session, ports, uid) {
  await session.signIn(`${uid}@evengut.test`, uid);
  const { store } = session.getAccount();
  await store.create('profile', SAMPLE_PROFILE, 'profile');
  await store.create('medication', createMedicationData());
  await ports.fileStore.put(`${uid}/report.pdf`, 'file:///report.pdf');
  await jest.advanceTimersByTimeAsync(0);
}

/** The storage keys, keychain items and files of `uid`. */
export function listAccountData({ keyValueStore, secretStore, fileStore }, uid) {
  const names = [keyValueStore.values, secretStore.secrets, fileStore.files].flatMap(map => [
    ...map.keys(),
  ]);
  return names.filter(name => name.includes(uid));
}
