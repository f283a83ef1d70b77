import { addLocalDays, addLocalMonths, getDatePart, type LocalDate } from '../time/localTime';
import { computeBmi } from './bmi';
import type {
  Drop,
  LossFinding,
  LossResponse,
  LossWatch,
  LossWatchContext,
  RapidDropFinding,
  RapidDropResponse,
} from './lossWatch.type';
import { excludeOutliers } from './outliers';
import { countDaysBetween, findHighest, getLossPercent, type Reading } from './reading';
import { roundToDecimals } from './units';

const LOSS_WINDOW_MONTHS = 6;
const ROUTINE_LOSS_PERCENT = 5;
const PROMPT_LOSS_PERCENT = 10;
const RAPID_WINDOW_DAYS = 7;
const RAPID_LOSS_KG = 2;
const RAPID_LOSS_PERCENT = 3;
const FURTHER_LOSS_PERCENT = 2;

function measureDrop(readings: Reading[], since: string): Drop {
  const latest = readings[readings.length - 1];
  const baseline = findHighest([...readings.filter(reading => reading.at >= since), latest]);
  const percent = getLossPercent(baseline.kg, latest.kg);
  return { baseline, latest, kg: baseline.kg - latest.kg, percent };
}

/** A response lapses when it leaves the window or the weight falls further. */
function isResponseCurrent(
  response: LossResponse | RapidDropResponse,
  latest: Reading,
  windowStart: LocalDate,
): boolean {
  return (
    response.at >= windowStart && getLossPercent(response.kg, latest.kg) < FURTHER_LOSS_PERCENT
  );
}

export function createLossResponse(
  { latest, level, drop, lowBmi }: LossFinding,
  answer: LossResponse['answer'],
): LossResponse {
  const { at, kg } = latest;
  return {
    at,
    kg,
    answer,
    level,
    lossPercent: drop?.percent ?? 0,
    hasLowBmi: lowBmi !== undefined,
  };
}

/** A finding can worsen with no new reading, such as when older readings or a height are added. */
function hasWorsened(finding: LossFinding, response: LossResponse): boolean {
  const current = createLossResponse(finding, response.answer);
  return (
    (current.level === 'prompt' && response.level === 'routine') ||
    (current.hasLowBmi && !response.hasLowBmi) ||
    current.lossPercent - response.lossPercent >= FURTHER_LOSS_PERCENT
  );
}

function findLoss(readings: Reading[], context: LossWatchContext): LossFinding | undefined {
  const latest = readings[readings.length - 1];
  if (!latest || latest.at < addLocalMonths(context.today, -LOSS_WINDOW_MONTHS)) return undefined;
  const windowStart = addLocalMonths(getDatePart(latest.at), -LOSS_WINDOW_MONTHS);
  const drop = measureDrop(readings, windowStart);
  const bmi = computeBmi(latest.kg, context.body, context.today);
  const lowBmi = bmi?.band === 'below' ? bmi.value : undefined;
  const hasLoss = drop.percent >= ROUTINE_LOSS_PERCENT;
  if (!hasLoss && lowBmi === undefined) return undefined;

  const level = drop.percent > PROMPT_LOSS_PERCENT || lowBmi !== undefined ? 'prompt' : 'routine';
  const finding: LossFinding = { level, latest, drop: hasLoss ? drop : undefined, lowBmi };
  const response = context.settings.lossResponse;
  const isAnswered =
    response !== undefined &&
    isResponseCurrent(response, latest, windowStart) &&
    !hasWorsened(finding, response) &&
    // Weight that was regained and lost again is a new episode.
    measureDrop(readings, response.at).percent < ROUTINE_LOSS_PERCENT;
  return { ...finding, answer: isAnswered ? response.answer : undefined };
}

function isRapid({ kg, percent }: Drop): boolean {
  return roundToDecimals(kg, 1) >= RAPID_LOSS_KG || percent >= RAPID_LOSS_PERCENT;
}

function findRapidDrop(
  readings: Reading[],
  { settings, today }: LossWatchContext,
): RapidDropFinding | undefined {
  const latest = readings[readings.length - 1];
  if (!latest || countDaysBetween(latest.at, today) > RAPID_WINDOW_DAYS) return undefined;
  const windowStart = addLocalDays(getDatePart(latest.at), -RAPID_WINDOW_DAYS);
  const drop = measureDrop(readings, windowStart);
  if (!isRapid(drop)) return undefined;

  const response = settings.rapidDropResponse;
  const isAnswered =
    response !== undefined &&
    isResponseCurrent(response, latest, windowStart) &&
    !isRapid(measureDrop(readings, response.at));
  return { drop, answer: isAnswered ? response.answer : undefined };
}

/** Discards responses whose reading was since deleted or corrected, such as a typing mistake. */
function discardOrphanedResponses(
  readings: Reading[],
  { lossResponse, rapidDropResponse }: LossWatchContext['settings'],
): LossWatchContext['settings'] {
  const hasReading = (response?: LossResponse | RapidDropResponse): boolean =>
    readings.some(({ at, kg }) => at === response?.at && kg === response.kg);
  return {
    lossResponse: hasReading(lossResponse) ? lossResponse : undefined,
    rapidDropResponse: hasReading(rapidDropResponse) ? rapidDropResponse : undefined,
  };
}

/** Uses real readings, because smoothing hides a sudden loss. */
export function evaluateLossWatch(readings: Reading[], input: LossWatchContext): LossWatch {
  const context = { ...input, settings: discardOrphanedResponses(readings, input.settings) };
  const trustedReadings = excludeOutliers(readings);
  const loss = findLoss(trustedReadings, context);
  const rapidDrop = findRapidDrop(trustedReadings, context);
  if (rapidDrop && !rapidDrop.answer && !rapidDrop.drop.latest.isConfirmed)
    return { loss, readingToConfirm: rapidDrop.drop.latest };
  if (trustedReadings.length === readings.length) return { loss, rapidDrop };

  const possibleLoss = findLoss(readings, context);
  const possibleDrop = rapidDrop ? undefined : findRapidDrop(readings, context)?.drop;
  const wouldChangeLoss =
    possibleLoss?.level !== loss?.level || possibleLoss?.answer !== loss?.answer;
  const decisiveReadings = [
    ...(wouldChangeLoss ? [possibleLoss?.latest, possibleLoss?.drop?.baseline] : []),
    possibleDrop?.latest,
    possibleDrop?.baseline,
  ];
  const readingToConfirm = decisiveReadings.find(
    reading => reading && !trustedReadings.includes(reading),
  );
  return { loss, rapidDrop, readingToConfirm };
}
