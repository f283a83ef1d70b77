import { AppState } from 'react-native';
import {
  createSessionPorts,
  listAccountData,
  signInWithData,
} from '../../test/support/sessionPorts';
import { callFunction } from './callable.service';
import { Runtime } from './runtime.service';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('firebase/auth', () => jest.requireActual('../../test/support/sessionPorts').authMock);
jest.mock('./callable.service', () => ({ callFunction: jest.fn() }));
jest.mock('./sync/firestoreRecords.service', () => ({
  createFirestoreRecords: jest.requireActual('../../test/support/memoryRemote').createMemoryRemote,
}));

const UID = 'first-uid';

let ports;
let runtime;

async function restartApp() {
  jest.clearAllTimers();
  runtime = new Runtime(ports);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ports = createSessionPorts();
  await restartApp();
  await signInWithData(runtime.session, ports, UID);
});

afterEach(() => jest.useRealTimers());

test('Taken logs the dose in a process that started while the keychain was unavailable', async () => {
  const [{ body }] = ports.notifier.scheduled.values();
  jest.spyOn(ports.secretStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await restartApp();

  const [handleEvent] = ports.notifier.setEventHandler.mock.lastCall;
  await handleEvent({ type: 'takenPressed', data: body.data });
  await restartApp();
  expect(await runtime.session.getAccount().store.list('doseLog')).toMatchObject([
    { data: { status: 'taken' } },
  ]);
});

test('a signed-out phone that started offline learns of a deletion on foreground', async () => {
  await runtime.session.signOut({ shouldErase: false });
  callFunction.mockRejectedValue(new Error('Network request failed'));
  await restartApp();

  callFunction.mockResolvedValue({ isDeleted: true });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(listAccountData(ports, UID)).toEqual([]);
});
