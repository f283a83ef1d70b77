import { assembleText, isReadableText } from './assembleText';

const COLUMN_OFFSETS = [0, 500, 700, 950];
const ROWS = [
  ['Haemoglobin', '98', 'g/L', '115-165'],
  ['Platelets', '512', '10^9/L', '150-400'],
  ['Albumin', '41', 'g/L', '35-50'],
  ['CRP', '24', 'mg/L', '<5'],
];

/** Lists the cells column by column, as ML Kit does. */
function createTableFragments(tiltDegrees) {
  const angle = (tiltDegrees * Math.PI) / 180;
  return COLUMN_OFFSETS.flatMap((offset, columnIndex) =>
    ROWS.map((row, rowIndex) => {
      const text = row[columnIndex];
      const width = text.length * 12;
      const [centreX, centreY] = [offset + width / 2, rowIndex * 32];
      return {
        text,
        width,
        height: 20,
        x: centreX * Math.cos(angle) - centreY * Math.sin(angle) - width / 2,
        y: centreX * Math.sin(angle) + centreY * Math.cos(angle) - 10,
      };
    }),
  );
}

test.each([0, 1, -2, 3.5, -6])('rebuilds the rows of a table tilted by %s°', tiltDegrees => {
  expect(assembleText(createTableFragments(tiltDegrees))).toBe(
    ROWS.map(row => row.join('  ')).join('\n'),
  );
});

test('joins neighbouring words with one space', () => {
  const box = { y: 0, width: 50, height: 20 };
  expect(
    assembleText([
      { ...box, text: 'B12', x: 58 },
      { ...box, text: 'Vitamin', x: 0 },
    ]),
  ).toBe('Vitamin B12');
});

test.each([
  ['', false],
  ['~ i; ee |', false],
  ['CRP 24', true],
  ['Normal colon', true],
])('isReadableText("%s") is %s', (text, expected) => {
  expect(isReadableText(text)).toBe(expected);
});
