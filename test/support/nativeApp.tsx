// Renders the whole app with React Native's own components, which the browser tests replace.
// Import it before any app module, so that its Firebase mocks apply.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { navigationRef, openRoute } from '../../src/navigation/navigationRef';
import { startRuntime } from '../../src/services/runtime.service';
import { writeLastSession } from '../../src/storage/lastSession';
import { createMemoryFileStore, createMemoryNotifier } from './memoryPorts';
import { TAB_NAMES } from './routes';
import { openTestDevice } from './testDevice';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('firebase/functions', () => ({
  FunctionsError: Error,
  httpsCallable:
    ({ callServer }) =>
    async request => ({ data: await callServer(request) }),
}));
jest.mock('firebase/firestore/lite', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
  getDocs: () => Promise.reject(new Error('offline')),
}));

configure({ asyncUtilTimeout: 60_000 });

let ports;

afterEach(() => startRuntime(ports).session.getAccount().close());

/** The app is offline unless `callServer`, which answers every Cloud Function call, is given. */
export async function renderApp({ records = [], callServer } = {}) {
  const device = await openTestDevice();
  await device.store.upsert('profile', SAMPLE_PROFILE);
  for (const { kind, data, id } of records) await device.store.create(kind, data, id);
  await writeLastSession(device.ports.keyValueStore, { uid: device.uid, status: 'signedIn' });
  ports = {
    ...device.ports,
    clock: { now: () => new Date(), subscribe: () => () => {} },
    connectivity: { subscribe: listener => listener(callServer !== undefined) },
    crashReporter: { report: jest.fn() },
    fileStore: createMemoryFileStore(),
    firebase: {
      functions: { callServer: callServer ?? (() => Promise.reject(new Error('offline'))) },
    },
    haptics: { playPulses: jest.fn() },
    keepAwake: { acquire: () => () => {} },
    locale: { getCountry: () => 'GB', getTimeZone: () => 'Europe/London' },
    notifier: {
      ...createMemoryNotifier(),
      setEventHandler: jest.fn(),
      getPermissions: async () => ({ canNotify: true, canUseExactAlarms: true }),
    },
  };
  await mountApp();
  return { ports, store: startRuntime(ports).session.getAccount().store };
}

async function mountApp() {
  render(<App ports={ports} />);
  await screen.findByTestId('screen-Home');
}

/** Drops all component state and keeps the storage, as a restart does. */
export async function remountApp() {
  screen.unmount();
  await mountApp();
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByTestId('loading')).toHaveLength(0));
}

export async function openScreen(routeName, params) {
  await act(async () =>
    TAB_NAMES.includes(routeName)
      ? openRoute(routeName)
      : navigationRef.navigate(routeName, params),
  );
  await waitUntilLoaded();
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
  await waitUntilLoaded();
}

export function fillField(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function createAiConsentRecord(aiConsent) {
  return { kind: 'preferences', id: 'preferences', data: { aiConsent } };
}
