import { httpsCallable } from 'firebase/functions';
import {
  createSessionPorts,
  listAccountData,
  signInWithData,
} from '../../test/support/sessionPorts';
import { Session } from './session.service';

jest.mock('firebase/auth', () => jest.requireActual('../../test/support/sessionPorts').authMock);
jest.mock('firebase/functions', () => ({ FunctionsError: class {}, httpsCallable: jest.fn() }));
jest.mock('./sync/firestoreRecords.service', () => ({
  createFirestoreRecords: jest.requireActual('../../test/support/memoryRemote').createMemoryRemote,
}));

const UID = '11111111-1111-4111-8111-111111111111';
const OTHER_UID = '22222222-2222-4222-8222-222222222222';
const NEVER_SETTLED = new Promise(() => {});

let server;
let ports;
let session;

async function restartApp() {
  jest.clearAllTimers();
  session = new Session(ports);
  await session.restore();
  await jest.advanceTimersByTimeAsync(0);
}

function startDeletionOnServer() {
  server.getDeletionStatus = async ({ uid }) => ({ isDeleted: uid === UID });
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = {
    deleteAccount: () => NEVER_SETTLED,
    getDeletionStatus: async () => ({ isDeleted: false }),
  };
  httpsCallable.mockImplementation((_functions, name) => async request => ({
    data: await server[name](request),
  }));
  ports = createSessionPorts();
  await restartApp();
  await signInWithData(session, ports, UID);
});

afterEach(() => jest.useRealTimers());

describe('deleteAccount', () => {
  test('erases the phone after 2 s while the server is still erasing records', async () => {
    session.deleteAccount(UID);
    startDeletionOnServer();
    await jest.advanceTimersByTimeAsync(2000);
    expect(session.state.get().status).toBe('deleted');
    expect(listAccountData(ports, UID)).toEqual([]);
  });

  test('erases the phone within 2 s of a deletion that a cold start delayed', async () => {
    session.deleteAccount(UID);
    await jest.advanceTimersByTimeAsync(5000);
    startDeletionOnServer();
    await jest.advanceTimersByTimeAsync(2000);
    expect(session.state.get().status).toBe('deleted');
  });

  test('takes the answer of the request while a status check hangs', async () => {
    server.deleteAccount = () => new Promise(resolve => setTimeout(resolve, 3000, {}));
    server.getDeletionStatus = () => NEVER_SETTLED;
    session.deleteAccount(UID);
    await jest.advanceTimersByTimeAsync(3000);
    expect(session.state.get().status).toBe('deleted');
  });

  test('times out and erases nothing when the deletion never starts', async () => {
    const outcome = session.deleteAccount(UID).catch(error => error.code);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toBe('deadline-exceeded');
    expect(await session.getAccount().store.list('medication')).toHaveLength(1);
  });
});

describe('a signed-out phone', () => {
  beforeEach(() => session.signOut({ shouldErase: false }));

  test('is erased at start-up after its account was deleted', async () => {
    startDeletionOnServer();
    await restartApp();
    expect(listAccountData(ports, UID)).toEqual([]);
    expect([session.state.get().status, session.sosCard.get()]).toEqual(['deleted', undefined]);
  });

  test.each([
    ['the account exists', async () => ({ isDeleted: false })],
    ['the request fails', () => Promise.reject(new Error('Network request failed'))],
  ])('keeps its data and SOS card when %s', async (_name, getDeletionStatus) => {
    const expected = listAccountData(ports, UID);
    server.getDeletionStatus = getDeletionStatus;
    await restartApp();
    expect(listAccountData(ports, UID)).toEqual(expected);
    expect(session.sosCard.get()).toBeDefined();
  });

  test("erases a deleted account's data after another account has signed in", async () => {
    await signInWithData(session, ports, OTHER_UID);
    startDeletionOnServer();
    await restartApp();
    expect(listAccountData(ports, UID)).toEqual([]);
    expect(await session.getAccount().store.list('medication')).toHaveLength(1);
  });

  test('keeps a sign-in that starts while it is being erased', async () => {
    startDeletionOnServer();
    ports.documentSharer.deleteExports = () => new Promise(resolve => setTimeout(resolve, 1000));
    await restartApp();
    session.signIn('second@evengut.test', OTHER_UID);
    await jest.advanceTimersByTimeAsync(1000);
    expect(session.getAccount()?.identity.uid).toBe(OTHER_UID);
  });
});

describe('sign out and erase', () => {
  test('erases the data although the reminders cannot be cancelled', async () => {
    jest.spyOn(ports.notifier, 'cancel').mockRejectedValue(new Error('cancel failed'));
    await session.signOut({ shouldErase: true });
    expect(listAccountData(ports, UID)).toEqual([]);
  });

  test('leaves no data or reminder after the app was killed at its first step', async () => {
    jest.spyOn(session.getAccount(), 'close').mockReturnValue(NEVER_SETTLED);
    session.signOut({ shouldErase: true });
    await jest.advanceTimersByTimeAsync(0);
    await restartApp();
    expect([...listAccountData(ports, UID), ...ports.notifier.scheduled.keys()]).toEqual([]);
  });

  test('is finished by the next sign-in after it failed', async () => {
    ports.documentSharer.deleteExports.mockRejectedValueOnce(new Error('EBUSY'));
    await expect(session.signOut({ shouldErase: true })).rejects.toThrow('EBUSY');
    await session.signIn('second@evengut.test', OTHER_UID);
    expect(listAccountData(ports, UID)).toEqual([]);
  });
});
