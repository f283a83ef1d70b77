import { buildBreathingPhases } from './breathing';

const listSeconds = phases => phases.map(({ durationMs }) => durationMs / 1000);
const countHolds = phases => phases.filter(({ step }) => step.startsWith('hold')).length;

describe.each(['belly', 'box', 'fourSevenEight', 'custom'])('%s', exercise => {
  const customPattern = { inhale: 7, holdFull: 3, exhale: 11, holdEmpty: 0 };
  const plans = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(minutes => ({
    exercise,
    minutes,
    customPattern,
  }));

  test('lasts exactly the chosen minutes', () => {
    const totals = plans.map(plan =>
      listSeconds(buildBreathingPhases(plan)).reduce((sum, seconds) => sum + seconds),
    );
    expect(totals).toEqual(plans.map(({ minutes }) => minutes * 60));
  });

  test('never ends on an in-breath or with full lungs', () => {
    const lastSteps = plans.map(plan => buildBreathingPhases(plan).at(-1).step);
    expect(lastSteps.filter(step => step === 'inhale' || step === 'holdFull')).toEqual([]);
  });
});

test('4-7-8 eases into relaxed breathing after four breaths by default', () => {
  const phases = buildBreathingPhases({ exercise: 'fourSevenEight', minutes: 2 });
  expect(listSeconds(phases).slice(0, 16)).toEqual([
    4, 7, 8, 4, 7, 8, 4, 7, 8, 4, 7, 8, 4, 6, 4, 6,
  ]);
});

test('4-7-8 continues when easing is off', () => {
  expect(
    countHolds(
      buildBreathingPhases({ exercise: 'fourSevenEight', minutes: 2, isEasingEnabled: false }),
    ),
  ).toBe(6);
});

test.each(['belly', 'urgency'])('%s has no holds', exercise => {
  expect(countHolds(buildBreathingPhases({ exercise, minutes: 1 }))).toBe(0);
});
