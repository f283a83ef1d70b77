import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildBreathingPhases } from '../../domain/mind/breathing';
import { RuntimeContext } from '../context/RuntimeContext';
import { useIntervalTimer } from './useIntervalTimer';

jest.useFakeTimers();

const TEN_MINUTES_MS = 600_000;
const PHASES = buildBreathingPhases({ exercise: 'box', minutes: 10 });

/** The clock is separate from the timers, so that a tick can arrive late. */
function renderTimer() {
  const phone = { nowMs: 0, isAwake: false, finishTimesMs: [] };
  const ports = {
    clock: { now: () => new Date(phone.nowMs) },
    keepAwake: {
      acquire() {
        phone.isAwake = true;
        return () => void (phone.isAwake = false);
      },
    },
  };
  const navigation = { addListener: jest.fn() };
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ ports }}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RuntimeContext>
  );
  const callbacks = {
    onPhaseStart: jest.fn(),
    onFinish: () => phone.finishTimesMs.push(phone.nowMs),
  };
  const { result } = renderHook(() => useIntervalTimer(PHASES, callbacks), { wrapper });
  function deliverTick(delayMs) {
    phone.nowMs += delayMs;
    act(() => jest.runOnlyPendingTimers());
  }
  return { phone, navigation, result, deliverTick };
}

function enterBackground() {
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));
}

test('ten minutes with late and dropped ticks end on the first tick after ten minutes', () => {
  const { phone, deliverTick } = renderTimer();
  const delaysMs = [1000, 1340, 1075, 4200, 1900, 17_000, 1010];
  for (let index = 0; phone.nowMs < TEN_MINUTES_MS - 20_000; index++)
    deliverTick(delaysMs[index % delaysMs.length]);
  for (let index = 0; index < 30; index++) deliverTick(1000);

  expect(phone.finishTimesMs).toHaveLength(1);
  expect(phone.finishTimesMs[0]).toBeGreaterThanOrEqual(TEN_MINUTES_MS);
  expect(phone.finishTimesMs[0]).toBeLessThan(TEN_MINUTES_MS + 1000);
});

test('time in the background does not count', () => {
  const { result, deliverTick } = renderTimer();
  deliverTick(3000);
  enterBackground();
  deliverTick(120_000);
  expect(result.current).toMatchObject({ isRunning: false, elapsedMs: 3000 });
});

test('opening another screen pauses the timer', () => {
  const { navigation, result } = renderTimer();
  act(() => navigation.addListener.mock.lastCall[1]());
  expect(result.current.isRunning).toBe(false);
});

test('the screen is kept awake only while the timer runs', () => {
  const { phone, result } = renderTimer();
  expect(phone.isAwake).toBe(true);
  act(result.current.pause);
  expect(phone.isAwake).toBe(false);
});
