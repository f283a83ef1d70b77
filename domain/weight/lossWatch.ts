import type { WeightSettings } from '../records/kinds/weight';
import { addLocalDays, addLocalMonths, getDatePart, type LocalDate } from '../time/localTime';
import { computeBmi, type BodyProfile } from './bmi';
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

export type LossResponse = NonNullable<WeightSettings['lossResponse']>;
export type RapidDropResponse = NonNullable<WeightSettings['rapidDropResponse']>;

export interface Drop {
  baseline: Reading;
  latest: Reading;
  kg: number;
  percent: number;
}

export interface LossFinding {
  level: LossResponse['level'];
  latest: Reading;
  /** Undefined when only the BMI is low. */
  drop?: Drop;
  lowBmi?: number;
  /** The user's answer, for as long as it covers this finding. */
  answer?: LossResponse['answer'];
}

export interface RapidDropFinding {
  drop: Drop;
  answer?: RapidDropResponse['answer'];
}

export interface LossWatch {
  loss?: LossFinding;
  rapidDrop?: RapidDropFinding;
  /** Would cause a finding once the user confirms it. */
  readingToConfirm?: Reading;
}

export interface LossWatchContext {
  body: BodyProfile;
  settings: Pick<WeightSettings, 'lossResponse' | 'rapidDropResponse'>;
  today: LocalDate;
}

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
  const response = context.settings.lossResponse;
  const isAnswered =
    response !== undefined &&
    isResponseCurrent(response, latest, windowStart) &&
    (response.level === 'prompt' || level === 'routine') &&
    // Weight that was regained and lost again is a new episode.
    measureDrop(readings, response.at).percent < ROUTINE_LOSS_PERCENT;
  const answer = isAnswered ? response.answer : undefined;
  return { level, latest, drop: hasLoss ? drop : undefined, lowBmi, answer };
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
