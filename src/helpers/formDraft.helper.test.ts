import { applyFieldEdit, createFormDraft } from './formDraft.helper';

test('a draft omits unchanged fields', () => {
  expect(createFormDraft({ at: 'noon', pain: 3 }, { at: 'noon', pain: 0 })).toEqual({
    pain: { before: 0, after: 3 },
  });
});

test('a stale draft keeps an allergy that was saved after it', () => {
  expect(applyFieldEdit({ before: [], after: ['Latex'] }, ['Penicillin'])).toEqual([
    'Penicillin',
    'Latex',
  ]);
});

test('a stale draft still removes the item that it removed', () => {
  expect(applyFieldEdit({ before: ['Milk'], after: [] }, ['Milk', 'Penicillin'])).toEqual([
    'Penicillin',
  ]);
});

test('a cleared field is restored as undefined', () => {
  expect(applyFieldEdit({ before: 2019 }, 2019)).toBeUndefined();
});
