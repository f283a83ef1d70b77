import type { FlareStatus } from '../records/kinds/profile';
import type { LocalDate } from '../time/localTime';

export type AffirmationTheme =
  | 'flare'
  | 'fatigue'
  | 'urgency'
  | 'body'
  | 'treatment'
  | 'work'
  | 'relationships'
  | 'caregivers'
  | 'remission'
  | 'own';

export interface Affirmation {
  id: string;
  theme: AffirmationTheme;
  text: string;
}

const DAY_MS = 86_400_000;
// A prime above any deck size: each card comes up once per cycle, and the theme varies daily.
const DAILY_STRIDE = 7919;

// Themes that assume a stoma, a treatment day or a caring role are never the card of the day.
const DAILY_THEMES: Record<FlareStatus, AffirmationTheme[]> = {
  flare: ['flare', 'fatigue'],
  mild: ['fatigue', 'urgency', 'relationships'],
  remission: ['remission', 'relationships'],
};

interface DailyDeck {
  /** The cards that are not hidden, rotated to start at the day's position. */
  cards: Affirmation[];
  /** Undefined when every card that suits the status is hidden. */
  dailyCard: Affirmation | undefined;
}

/** The day's position ignores `hiddenIds`, so hiding one card moves none of the others. */
export function buildDailyDeck(
  allCards: Affirmation[],
  hiddenIds: string[],
  flareStatus: FlareStatus,
  today: LocalDate,
): DailyDeck {
  const isSuitable = ({ theme }: Affirmation): boolean => DAILY_THEMES[flareStatus].includes(theme);
  const suitableCards = allCards.filter(isSuitable);
  const dayNumber = Date.parse(today) / DAY_MS;
  const startIndex = allCards.indexOf(
    suitableCards[(dayNumber * DAILY_STRIDE) % suitableCards.length],
  );
  const cards = [...allCards.slice(startIndex), ...allCards.slice(0, startIndex)].filter(
    ({ id }) => !hiddenIds.includes(id),
  );
  return { cards, dailyCard: cards.find(isSuitable) };
}
