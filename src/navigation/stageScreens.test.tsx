// Renders the whole app with React Native's own components, which the browser tests replace.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { createSharedRecords } from '../../test/support/caregiving';
import { createMemoryFileStore, createMemoryNotifier } from '../../test/support/memoryPorts';
import { PARAMS_BY_ROUTE, TAB_NAMES, listOpenableRoutes } from '../../test/support/routes';
import { openTestDevice } from '../../test/support/testDevice';
import { startRuntime } from '../services/runtime.service';
import { writeLastSession } from '../storage/lastSession';
import { navigationRef, openRoute } from './navigationRef';
import { getStageScreens } from './stageScreens';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('firebase/functions', () => ({
  FunctionsError: Error,
  httpsCallable: () => () => Promise.reject(new Error('offline')),
}));
jest.mock('firebase/firestore/lite', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
  getDocs: () => Promise.reject(new Error('offline')),
}));

async function createOfflinePorts() {
  const { ports, store, uid } = await openTestDevice();
  await store.upsert('profile', SAMPLE_PROFILE);
  for (const { kind, data, id } of createSharedRecords()) await store.create(kind, data, id);
  await writeLastSession(ports.keyValueStore, { uid, status: 'signedIn' });
  return {
    ...ports,
    clock: { now: () => new Date(), subscribe: () => () => {} },
    connectivity: { subscribe: listener => listener(false) },
    crashReporter: { report: jest.fn() },
    fileStore: createMemoryFileStore(),
    firebase: {},
    haptics: { playPulses: jest.fn() },
    keepAwake: { acquire: () => () => {} },
    locale: { getCountry: () => 'GB', getTimeZone: () => 'Europe/London' },
    notifier: {
      ...createMemoryNotifier(),
      setEventHandler: jest.fn(),
      getPermissions: async () => ({ canNotify: true, canUseExactAlarms: true }),
    },
  };
}

// The test renderer accepts text outside a Text element, which is an error on a phone.
function listTextOutsideText() {
  const views = screen.UNSAFE_root.findAll(element => element.type === 'View');
  return views.flatMap(view => view.children).filter(child => typeof child === 'string');
}

let ports;

beforeEach(async () => {
  ports = await createOfflinePorts();
});

afterEach(() => startRuntime(ports).session.getAccount().close());

test.each(listOpenableRoutes(Object.keys(getStageScreens('patient'))))(
  '%s opens offline without a crash report',
  async routeName => {
    render(<App ports={ports} />);
    await screen.findByTestId('screen-Home', {}, { timeout: 60_000 });

    await act(async () =>
      TAB_NAMES.includes(routeName)
        ? openRoute(routeName)
        : navigationRef.navigate(routeName, PARAMS_BY_ROUTE[routeName]),
    );
    await waitFor(() => expect(screen.queryAllByTestId('loading')).toHaveLength(0), {
      timeout: 60_000,
    });

    expect(ports.crashReporter.report).not.toHaveBeenCalled();
    expect(screen.getByTestId(`screen-${routeName}`)).toBeOnTheScreen();
    expect(listTextOutsideText()).toEqual([]);
  },
);
