import { MEDICINES } from './catalogue';
import { listCurrentMedicines } from './currentMedicines';
import { identifyMedicine, searchMedicines } from './identifyMedicine';

const TODAY = '2026-06-10';
const COURSE = {
  name: 'Flagyl',
  dose: '400 mg',
  doseSteps: [],
  active: true,
  startDate: '2026-06-01',
};

test('every listed name identifies its own medicine', () => {
  const mismatches = MEDICINES.flatMap(medicine =>
    [medicine.name, ...medicine.otherNames].filter(name => identifyMedicine(name) !== medicine),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  ['HUMIRA 40mg pen', 'adalimumab'],
  ['rinvoq15', 'upadacitinib'],
  ['metronidazol', 'metronidazole'],
  ['azathioprin', 'azathioprine'],
  ['metformin', undefined],
  ['metoprolol', undefined],
  ['sertraline', undefined],
])('identifies "%s" as %s', (text, expectedId) => {
  expect(identifyMedicine(text)?.id).toBe(expectedId);
});

test('the current dose is the latest step that has started', () => {
  const doseSteps = [
    { from: '2026-06-15', dose: '100 mg' },
    { from: '2026-06-08', dose: '200 mg' },
  ];
  expect(
    listCurrentMedicines({ medications: [{ ...COURSE, doseSteps }], infusions: [] }, TODAY),
  ).toEqual([{ name: 'Flagyl', dose: '200 mg' }]);
});

test.each([
  ['2026-06-07', 1],
  ['2026-06-06', 0],
])(
  'a course that ended on %s gives %i medicines with a three-day lookback',
  (endDate, expectedCount) => {
    expect(
      listCurrentMedicines(
        { medications: [{ ...COURSE, active: false, endDate }], infusions: [] },
        TODAY,
        3,
      ),
    ).toHaveLength(expectedCount);
  },
);

test('a drug marked stopped on its latest infusion is not current under any of its names', () => {
  const infusions = [
    { at: '2026-03-01T10:00:00', drug: 'Remicade' },
    { at: '2026-05-01T10:00:00', drug: 'infliximab', drugStoppedOn: '2026-05-20' },
  ];
  expect(listCurrentMedicines({ medications: [], infusions }, TODAY)).toEqual([]);
});

test.each([
  ['aza', 'Azathioprine'],
  ['HUM', 'Humira'],
  ['b12', 'Vitamin B12'],
  ['infliksimab', 'Infliximab'],
  ['Humira 40 mg', undefined],
  ['sertraline', undefined],
  ['', undefined],
])('the first suggestion for "%s" is %s', (query, expectedName) => {
  expect(searchMedicines(query)[0]?.name).toBe(expectedName);
});

test('two infusion drugs with similar names are both current', () => {
  const infusions = ['Vedolizumab', 'Mepolizumab'].map(drug => ({
    at: '2026-05-01T10:00:00',
    drug,
  }));
  expect(listCurrentMedicines({ medications: [], infusions }, TODAY)).toHaveLength(2);
});
