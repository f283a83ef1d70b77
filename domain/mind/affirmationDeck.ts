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

export function pickDailyCard(
  cards: Affirmation[],
  flareStatus: FlareStatus,
  today: LocalDate,
): Affirmation | undefined {
  const suitableCards = cards.filter(({ theme }) => DAILY_THEMES[flareStatus].includes(theme));
  if (suitableCards.length === 0) return undefined;
  const dayNumber = Date.parse(today) / DAY_MS;
  return suitableCards[(dayNumber * DAILY_STRIDE) % suitableCards.length];
}
