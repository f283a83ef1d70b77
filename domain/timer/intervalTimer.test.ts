import fc from 'fast-check';
import {
  advanceStopwatch,
  getElapsedMs,
  getTimerPosition,
  pauseStopwatch,
  startStopwatch,
} from './intervalTimer';

const PHASES = [{ durationMs: 4000 }, { durationMs: 6000 }];
const STARTED = startStopwatch({ accumulatedMs: 0 }, 1000);

test('a phase begins at the exact end of the one before', () => {
  expect(getTimerPosition(PHASES, 3999)).toMatchObject({ phaseIndex: 0, phaseRemainingMs: 1 });
  expect(getTimerPosition(PHASES, 4000)).toMatchObject({ phaseIndex: 1, phaseRemainingMs: 6000 });
});

test('time past the end is reported as the total', () => {
  expect(getTimerPosition(PHASES, 99_000)).toMatchObject({
    isFinished: true,
    elapsedMs: 10_000,
    phaseIndex: 1,
  });
});

test('paused time does not count', () => {
  const resumed = startStopwatch(pauseStopwatch(STARTED, 3000), 60_000);
  expect(getElapsedMs(resumed, 61_000)).toBe(3000);
});

test('a tick that arrives after a pause does not resume', () => {
  expect(advanceStopwatch(pauseStopwatch(STARTED, 3000), 4000)).toEqual({ accumulatedMs: 2000 });
});

test('a clock that is set back loses no progress', () => {
  expect(advanceStopwatch(advanceStopwatch(STARTED, 9000), 0).accumulatedMs).toBe(8000);
});

test('the elapsed time is exact however the ticks are spaced', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 30_000 })), gapsMs => {
      let nowMs = 1000;
      const stopwatch = gapsMs.reduce(
        (current, gapMs) => advanceStopwatch(current, (nowMs += gapMs)),
        STARTED,
      );
      expect(stopwatch.accumulatedMs).toBe(nowMs - 1000);
    }),
  );
});
