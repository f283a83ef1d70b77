import fc from 'fast-check';
import { readWeightFile } from '..';
import { writeWeightCsv } from '../exportCsv';
import { createMeasurement } from '../units';

describe('date order', () => {
  const AMBIGUOUS_ROWS = '\n03/04/2025,70\n05/04/2025,70';

  test.each([
    ['no day is over 12', `Date,kg${AMBIGUOUS_ROWS}`],
    ['the rows contradict each other', 'Date,kg\n13/04/2025,70\n04/14/2025,70'],
  ])('is asked for when %s', (_name, text) => {
    expect(readWeightFile(text).needs).toEqual(['dateOrder']);
  });

  test.each([
    ['the answer', `Date,kg${AMBIGUOUS_ROWS}`, '2025-04-03'],
    ['the header', `Date (MM/DD/YYYY),kg${AMBIGUOUS_ROWS}`, '2025-03-04'],
    ['a day over 12', `Date,kg${AMBIGUOUS_ROWS}\n05/20/2025,70`, '2025-03-04'],
    ['a row with no weight', `Date,kg${AMBIGUOUS_ROWS}\n05/20/2025,`, '2025-03-04'],
  ])('comes from %s', (_name, text, expected) => {
    expect(readWeightFile(text, { dateOrder: 'dayFirst' }).readings[0].date).toBe(expected);
  });
});

test("the file's unit takes precedence over an answer", () => {
  expect(readWeightFile('Date,kg\n2025-01-01,70', { unit: 'lb' }).readings[0].kg).toBe(70);
});

test.each([
  ['another measurement', 'Date,Pulse\n2025-01-01,70'],
  ['a training log', 'Date,Weight (kg),Reps\n2025-01-01,70,5'],
  ['unnamed columns', '2025-01-01,70,24,55'],
])('asks for the column of %s', (_name, text) => {
  expect(readWeightFile(text).needs).toEqual(['columns']);
});

test('field report 11: a line that cannot be read gets a reason', () => {
  expect(readWeightFile('2024-08-09T02:00:00 73.40\n2024-13-40 72', { unit: 'kg' })).toMatchObject({
    readings: [{ at: '2024-08-09T02:00:00', kg: 73.4 }],
    problems: [{ line: 2, message: 'date not recognised' }],
  });
});

test.each([
  ['2025-02-30,70', 'date not recognised'],
  ['3 March,70', 'date not recognised'],
  ['3 ao\uFFFDt 2025,70', 'save the file as CSV (UTF-8)'],
  [',70', 'no date'],
  ['2025-01-02,--', 'no weight'],
  ['2025-01-02,about 70', 'weight not recognised'],
  ['2025-01-02,-70', 'weight not recognised'],
  ['2025-01-02,19', '19 is outside 20 to 400 kg'],
  ['2025-01-02,70,4,', 'a comma splits the weight'],
])('reports the line number and reason for "%s"', (line, reason) => {
  const { problems } = readWeightFile(`Date,kg,Note\n2025-01-01,70,"two\nlines"\n\n${line}`);
  expect(problems).toEqual([{ line: 5, message: expect.stringContaining(reason) }]);
});

test('keeps multi-line notes intact across parsing steps', () => {
  const { readings } = readWeightFile(`Date,kg,Note${'\n2025-01-01,70,"a\nb\nc\nd"'.repeat(300)}`);
  expect(readings.map(reading => reading.note)).toEqual(Array(300).fill('a\nb\nc\nd'));
});

test.each([
  ['no readings', 'Date,Weight\n'],
  ['over 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1)],
  ['over 50,000 rows', '2025-01-01,70\n'.repeat(50_001)],
  ["isn't a CSV", 'PK\u0003\u0004\u0000'],
  ["isn't a CSV", '[{"date":"2025-01-01","weight":70}]'],
  ['No column of dates', 'Week,Weight\n1,70'],
  ['No column of weights', 'Date,Steps\n2025-01-01,9000'],
  [
    'could be stones and pounds',
    'Date,Stones\n2025-01-01,10.13\n2025-01-08,10.11\n2025-01-15,10.9',
  ],
])('refuses the whole file: %s', (reason, text) => {
  expect(readWeightFile(text).problems).toEqual([
    { line: 0, message: expect.stringContaining(reason) },
  ]);
});

test('never throws on arbitrary cells', () => {
  const cell = fc.oneof(
    fc.string(),
    fc.constantFrom('Date', 'Weight', 'kg', 'st', '2025-01-01', '1/2/25', '7:05', '70', '"', ''),
  );
  const table = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 6 });
  fc.assert(
    fc.property(table, fc.constantFrom(',', ';', ' '), (rows, delimiter) => {
      const text = rows.map(cells => cells.join(delimiter)).join('\n');
      expect(() => readWeightFile(text, { unit: 'kg' })).not.toThrow();
    }),
    { numRuns: 1000, seed: 1 },
  );
});

describe('export', () => {
  function createEntry(note) {
    return { at: '2025-03-04T07:05:09', ...createMeasurement(150, 'lb'), note, isConfirmed: true };
  }

  test.each(['=1+1', '+1', '-1', '@A1', '=A1\nB'])('writes the note %j as text', note => {
    expect(writeWeightCsv([createEntry(note)])).toContain(`"'${note}"`);
  });

  test.each([
    '=1+1',
    "'=1",
    "'quoted'",
    '"quoted"',
    'a, b; c\td',
    'one\ntwo',
    'kg',
    '2020-01-01',
    '71',
    'Ünï 🙂',
    `${'line\n'.repeat(399)}end`,
    '1 2 3 4 5 6 7 8 9 '.repeat(9) + '0',
  ])('imports back unchanged, case %#', note => {
    const entries = [
      createEntry(note),
      { at: '2025-03-05T00:00:00', ...createMeasurement(68.25, 'kg') },
    ];
    expect(readWeightFile(writeWeightCsv(entries))).toMatchObject({
      readings: entries,
      problems: [],
    });
  });
});
