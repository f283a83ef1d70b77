import { pickDailyCard } from '../../domain/mind/affirmationDeck';
import { addLocalDays } from '../../domain/time/localTime';
import { AFFIRMATIONS } from './affirmations';

function pickMonthOfCards(flareStatus) {
  return Array.from({ length: 30 }, (_unused, offset) =>
    pickDailyCard(AFFIRMATIONS, flareStatus, addLocalDays('2026-03-15', offset)),
  );
}

test('there are at least 120 different cards', () => {
  expect(new Set(AFFIRMATIONS.map(({ text }) => text)).size).toBeGreaterThanOrEqual(120);
});

test('no card promises a cure', () => {
  expect(
    AFFIRMATIONS.filter(({ text }) => /\b(cured?|heal(s|ed|ing)?|will get better)\b/i.test(text)),
  ).toEqual([]);
});

test('in a flare the daily card is about flares or fatigue', () => {
  expect(new Set(pickMonthOfCards('flare').map(({ theme }) => theme))).toEqual(
    new Set(['flare', 'fatigue']),
  );
});

test.each(['flare', 'mild', 'remission'])(
  'with the status %s no daily card repeats within 30 days',
  flareStatus => {
    expect(new Set(pickMonthOfCards(flareStatus)).size).toBe(30);
  },
);

test('there is no daily card when every card is hidden', () => {
  expect(pickDailyCard([], 'flare', '2026-03-15')).toBeUndefined();
});
