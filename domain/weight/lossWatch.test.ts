import { addLocalDays } from '../time/localTime';
import { evaluateLossWatch } from './lossWatch';

const TODAY = '2026-06-20';
const CONFIRMED = true;

function getTime(daysAgo) {
  return `${addLocalDays(TODAY, -daysAgo)}T08:00:00`;
}

/** Each row is `[daysAgo, kg, isConfirmed]`. */
function evaluateRows(rows, { body = {}, ...settings } = {}) {
  const readings = rows.map(([daysAgo, kg, isConfirmed]) => ({
    id: `${daysAgo}`,
    at: getTime(daysAgo),
    kg,
    isConfirmed,
  }));
  return evaluateLossWatch(readings, { body, settings, today: TODAY });
}

// prettier-ignore
describe('loss', () => {
  test.each([[76.1, undefined], [76, 'routine'], [72, 'routine'], [71.9, 'prompt']])(
    'from 80 kg to %d kg has level %s',
    (kg, expected) => expect(evaluateRows([[150, 80], [0, kg]]).loss?.level).toBe(expected),
  );

  test('is measured from the highest reading', () => {
    const { drop } = evaluateRows([[150, 68], [80, 72], [0, 68]]).loss;
    expect(drop).toMatchObject({ baseline: { kg: 72 }, kg: 4, percent: 5.6 });
  });

  test('ignores readings from over six months earlier', () => {
    expect(evaluateRows([[190, 80], [100, 77], [0, 75]])).toEqual({});
  });

  test('ignores a history that ended long ago', () => {
    expect(evaluateRows([[400, 80], [300, 73]])).toEqual({});
  });

  test('is prompt for a BMI under 18.5 alone', () => {
    const { loss } = evaluateRows([[0, 52]], { body: { heightCm: 170, birthYear: 1990 } });
    expect(loss).toMatchObject({ level: 'prompt', lowBmi: 18, drop: undefined });
  });

  test.each([{ birthYear: 2008 }, { isPregnant: true }])('ignores BMI but not loss for %j', body => {
    const { loss } = evaluateRows([[60, 55], [0, 52]], { body: { heightCm: 170, ...body } });
    expect(loss).toMatchObject({ level: 'routine', lowBmi: undefined });
  });
});

// prettier-ignore
describe('outliers', () => {
  test.each([
    ['a low latest reading', [[30, 70], [20, 70], [10, 60]], 60],
    ['a high earlier reading', [[30, 70], [20, 90], [10, 70]], 90],
    ['a high first reading', [[30, 90], [20, 70], [10, 70]], 90],
    ["a run of a child's readings", [[30, 70], [25, 70], [20, 70], [11, 25], [10, 25.2]], 25.2],
  ])('%s only asks for confirmation', (_name, rows, expectedKg) => {
    const readingToConfirm = expect.objectContaining({ kg: expectedKg });
    expect(evaluateRows(rows)).toEqual({ readingToConfirm });
  });

  test('a confirmed outlier counts', () => {
    expect(evaluateRows([[30, 70], [20, 70], [10, 60, CONFIRMED]]).loss.level).toBe('prompt');
  });

  test('readings that follow a confirmed outlier count', () => {
    expect(evaluateRows([[30, 70], [20, 60, CONFIRMED], [10, 59.5]]).loss.latest.kg).toBe(59.5);
  });

  test('a low outlier in the past asks nothing', () => {
    expect(evaluateRows([[30, 70], [20, 50], [10, 70]])).toEqual({});
  });

  test('a high outlier does not hide a real loss', () => {
    expect(evaluateRows([[90, 70], [20, 66], [10, 96]]).loss.latest.kg).toBe(66);
  });
});

// prettier-ignore
describe('responses', () => {
  const lossResponse = {
    at: getTime(60), kg: 66, answer: 'planned', level: 'routine', lossPercent: 5.7, hasLowBmi: false,
  };

  test.each([
    ['holds while the weight is steady', [[0, 65.5]], 'planned'],
    ['lapses when the loss deepens', [[0, 64.6]], undefined],
    ['lapses when weight is regained and lost again', [[40, 69.8], [0, 66]], undefined],
  ])('an answer %s', (_name, laterRows, expected) => {
    const { loss } = evaluateRows([[150, 70], [60, 66], ...laterRows], { lossResponse });
    expect(loss.answer).toBe(expected);
  });

  test.each([
    ['the level rises', 73.5, { lossPercent: 9.6 }, {}],
    ['an older reading shows a greater loss', 72, {}, {}],
    ['the BMI turns out to be low', 70, { level: 'prompt' }, { heightCm: 190 }],
  ])('an answer lapses when %s', (_name, baselineKg, overrides, body) => {
    const context = { lossResponse: { ...lossResponse, ...overrides }, body };
    expect(evaluateRows([[150, baselineKg], [60, 66]], context).loss.answer).toBeUndefined();
  });

  test('an answer about a deleted reading does not hide a later loss', () => {
    expect(evaluateRows([[150, 72], [0, 68]], { lossResponse }).loss.answer).toBeUndefined();
  });
});

// prettier-ignore
describe('rapid drop', () => {
  test('asks to confirm the reading first', () => {
    const readingToConfirm = expect.objectContaining({ kg: 78 });
    expect(evaluateRows([[3, 80], [0, 78]])).toEqual({ readingToConfirm });
  });

  test.each([
    ['2 kg in seven days', [[7, 80], [0, 78, CONFIRMED]], true],
    ['3% in two days', [[2, 50], [0, 48.5, CONFIRMED]], true],
    ['2 kg in eight days', [[8, 80], [0, 78, CONFIRMED]], false],
    ['a drop from a fortnight ago', [[16, 80], [14, 78, CONFIRMED]], false],
  ])('%s', (_name, rows, expected) => {
    expect(evaluateRows(rows).rapidDrop !== undefined).toBe(expected);
  });

  test.each([[77.8, 'noSigns'], [76.2, undefined]])('at %d kg the answer is %s', (kg, expected) => {
    const rapidDropResponse = { at: getTime(1), kg: 78, answer: 'noSigns' };
    const rows = [[3, 80], [1, 78, CONFIRMED], [0, kg, CONFIRMED]];
    expect(evaluateRows(rows, { rapidDropResponse }).rapidDrop.answer).toBe(expected);
  });
});
