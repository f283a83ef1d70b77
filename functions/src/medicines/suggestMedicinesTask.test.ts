import { suggestMedicinesTask } from './suggestMedicinesTask';

function checkSuggestions(query, ...suggestions) {
  return suggestMedicinesTask.buildResponse({ suggestions }, { query }).suggestions;
}

test('repeats, bundled matches and names with a strength are dropped', () => {
  const names = ['Methotrexate', 'Metformin', 'metformin', 'Metformin 500 mg', ''];
  expect(checkSuggestions('met', ...names.map(name => ({ name, description: '' })))).toEqual([
    { name: 'Metformin', description: '' },
  ]);
});

test.each([
  ['Usually 500mg with meals.', ''],
  ['Taken twice a day.', ''],
  ['Can lower vitamin B12 levels.', 'Can lower vitamin B12 levels.'],
])('the description "%s" becomes "%s"', (description, expected) => {
  expect(checkSuggestions('met', { name: 'Metformin', description })[0].description).toBe(expected);
});

test("the bundled description replaces the model's", () => {
  const [suggestion] = checkSuggestions('hmra', { name: 'Humira', description: 'A vitamin.' });
  expect(suggestion.description).toContain('blocks TNF');
});

test('a dosing question never reaches the model', () => {
  expect(
    suggestMedicinesTask.screenRequest({ query: 'should I stop my medication?' }),
  ).toMatchObject({ suggestions: [] });
});
