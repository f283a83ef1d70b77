import { buildDailyDeck } from '../../domain/mind/affirmationDeck';
import { addLocalDays } from '../../domain/time/localTime';
import { AFFIRMATIONS } from './affirmations';

function pickMonthOfCards(flareStatus) {
  return Array.from(
    { length: 30 },
    (_unused, offset) =>
      buildDailyDeck(AFFIRMATIONS, [], flareStatus, addLocalDays('2026-03-15', offset)).dailyCard,
  );
}

function buildDeckWithout(hiddenCards) {
  const hiddenIds = hiddenCards.map(({ id }) => id);
  return buildDailyDeck(AFFIRMATIONS, hiddenIds, 'flare', '2026-03-15');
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
  expect(buildDeckWithout(AFFIRMATIONS).dailyCard).toBeUndefined();
});

test('hiding another card of the same theme keeps the daily card', () => {
  const { cards, dailyCard } = buildDeckWithout([]);
  const otherCard = cards.find(card => card.theme === dailyCard.theme && card !== dailyCard);
  expect(buildDeckWithout([otherCard]).dailyCard).toBe(dailyCard);
});

test('hiding the daily card keeps the order of the other cards', () => {
  const [dailyCard, ...otherCards] = buildDeckWithout([]).cards;
  expect(buildDeckWithout([dailyCard]).cards).toEqual(otherCards);
});
