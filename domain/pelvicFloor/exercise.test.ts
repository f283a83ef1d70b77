import { getTimerPosition } from '../timer/intervalTimer';
import { buildPelvicPhases } from './exercise';

const phases = buildPelvicPhases({ contractSeconds: 4, relaxSeconds: 6, repetitionCount: 2 });

test.each([
  [0, 'prepare', 1],
  [3000, 'contract', 1],
  [7000, 'relax', 1],
  [13_000, 'contract', 2],
  [22_999, 'relax', 2],
])('at %i ms the step is %s of repetition %i', (elapsedMs, step, repetition) => {
  expect(getTimerPosition(phases, elapsedMs)).toMatchObject({
    phase: { step, repetition },
    isFinished: false,
  });
});

test('the exercise finishes after the last relaxation', () => {
  expect(getTimerPosition(phases, 23_000).isFinished).toBe(true);
});
