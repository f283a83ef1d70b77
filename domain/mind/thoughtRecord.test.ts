import { screenThoughtRecord, summariseJournal } from './thoughtRecord';

test.each(['situation', 'thought', 'evidenceFor', 'evidenceAgainst', 'balancedThought'])(
  'a crisis in %s is found',
  field => {
    expect(screenThoughtRecord({ [field]: 'I want to die' }).concern).toBe('crisis');
  },
);

test('a warning sign that spans two fields is found', () => {
  expect(
    screenThoughtRecord({
      situation: 'Woke with a fever',
      thought: 'The azathioprine is ruining me',
    }).concern,
  ).toBe('urgent');
});

const RECORDS = [
  { strengthBefore: 80, strengthAfter: 40, traps: ['shoulds', 'labelling', 'mindReading'] },
  { strengthBefore: 60, strengthAfter: 60, traps: ['shoulds', 'mindReading'] },
  { strengthBefore: 70, strengthAfter: 50, traps: ['mindReading'] },
];

test('the journal averages the strength before and after', () => {
  expect(summariseJournal(RECORDS)).toMatchObject({ averageBefore: 70, averageAfter: 50 });
});

test('recurring traps are those seen twice or more, most frequent first', () => {
  expect(summariseJournal(RECORDS).recurringTraps).toEqual([
    { trap: 'mindReading', count: 3 },
    { trap: 'shoulds', count: 2 },
  ]);
});
