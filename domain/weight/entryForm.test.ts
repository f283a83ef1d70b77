import {
  agreedRangeSchema,
  createEntrySchema,
  createWeightInput,
  getInputKg,
  stepWeightInput,
  toMeasurement,
} from './entryForm';
import { convertToCm, splitFeet } from './height';
import { formatChange, formatWeight } from './units';

const NOW = '2026-06-20T09:00:00';

function createInput(unit, mainText, poundsText = '') {
  return { unit, mainText, poundsText };
}

function findError(weight, at = NOW, savedAt = undefined) {
  return createEntrySchema(() => NOW, savedAt).safeParse({ weight, at, note: '' }).error?.issues[0]
    .message;
}

test('field report 1: a decimal comma is not dropped', () => {
  expect(toMeasurement(createInput('kg', '93,5')).kg).toBe(93.5);
});

test.each(['72,4', '72.4', ' 72.4 '])('field report 2: "%s" means 72.4 kg', text => {
  expect(toMeasurement(createInput('kg', text)).kg).toBe(72.4);
});

test('field report 3: stones are shown with whole pounds', () => {
  expect(formatWeight(87, 'st')).toBe('13 st 10 lb');
});

test('field report 4: rounding never leaves fourteen pounds', () => {
  expect(formatWeight(63.49, 'st')).toBe('10 st 0 lb');
});

test('field report 5: pounds convert to kilograms', () => {
  expect(formatWeight(getInputKg(createInput('lb', '175.4')), 'kg')).toBe('79.6 kg');
});

test('field report 6: every value in pounds is shown as it was entered', () => {
  for (let tenths = 441; tenths <= 8818; tenths++) {
    const text = (tenths / 10).toFixed(1);
    expect(formatWeight(getInputKg(createInput('lb', text)), 'lb')).toBe(`${text} lb`);
  }
});

test('shows a typed half pound with stones', () => {
  expect(formatWeight(getInputKg(createInput('st', '9', '4,5')), 'st')).toBe('9 st 4.5 lb');
});

test.each([
  [-1.26, '−1.3 kg'],
  [0.5, '+0.5 kg'],
  [-0.01, '0.0 kg'],
])('formats a change of %d kg as %s', (kg, expected) => {
  expect(formatChange(kg, 'kg')).toBe(expected);
});

test.each([
  ['kg', '20', ''],
  ['kg', '400', ''],
  ['lb', '44.1', ''],
  ['lb', '881.8', ''],
  ['st', '3', '3'],
  ['st', '62', '13'],
])('accepts the stated limit in %s: %s %s', (...parts) => {
  expect(findError(createInput(...parts))).toBeUndefined();
});

test.each(['19.9', '400.1', '', 'abc', '-70', '7e1', '70.1.2'])('refuses "%s" kg', text => {
  expect(findError(createInput('kg', text))).toBe('Enter a weight from 20 to 400 kg.');
});

test('refuses decimal stones, which could mean stones and pounds', () => {
  expect(findError(createInput('st', '10.7'))).toMatch(/whole stones/);
});

test('refuses a remainder of fourteen pounds', () => {
  expect(findError(createInput('st', '10', '14'))).toMatch(/fewer than 14/);
});

test('refuses a time in the future', () => {
  expect(findError(createInput('kg', '70'), '2026-06-20T09:01:00')).toMatch(/future/);
});

test('accepts a saved time that travel has put in the future', () => {
  const savedAt = '2026-06-20T20:00:00';
  expect(findError(createInput('kg', '70'), savedAt, savedAt)).toBeUndefined();
});

test('a step carries pounds into stones', () => {
  expect(stepWeightInput(createInput('st', '9', '13.5'), 1)).toEqual(createInput('st', '10', '0'));
});

test('refuses an agreed range whose ends are reversed', () => {
  const range = { lower: createWeightInput(66, 'kg'), upper: createWeightInput(62, 'kg') };
  expect(agreedRangeSchema.safeParse(range).error.issues[0].path).toEqual(['upper']);
});

test('a height in feet and inches survives storage in centimetres', () => {
  for (let inches = 0; inches < 12; inches++)
    expect(splitFeet(convertToCm({ feet: 5, inches }))).toEqual({ feet: 5, inches });
});
