import { blake2s } from '@noble/hashes/blake2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { FoodCheck, ModelOpinion } from '../records/kinds/food';
import type { LocalDateTime } from '../time/localTime';
import type { FoodContext, FoodEstimate } from './estimate.type';
import { estimateFood } from './estimateFood';
import { applyModelOpinion, estimateDish } from './modelOpinion';
import { RATING_SEVERITY } from './rules/ratings';

const HASH_BYTE_COUNT = 12;
const OUTDATED_OPINION_REASON =
  'The AI rated this before your profile or status changed. Check it again.';

/** What is needed to rate a check again. */
export type CheckInput = Pick<
  FoodCheck,
  'query' | 'opinion' | 'profileHash' | 'flareStatusAtCheck'
>;

export function hashText(text: string): string {
  return bytesToHex(blake2s(utf8ToBytes(text), { dkLen: HASH_BYTE_COUNT }));
}

function hashProfile({
  diagnosis,
  dietType,
  allergies,
  gutFactors,
  medications,
  isPregnant = false,
}: FoodContext): string {
  const sortedLists = [allergies, gutFactors, medications].map(values => [...values].sort());
  return hashText(JSON.stringify([diagnosis, dietType, isPregnant, sortedLists]));
}

export function createCheckInput(
  query: string,
  context: FoodContext,
  opinion?: ModelOpinion,
): CheckInput {
  return {
    query,
    profileHash: hashProfile(context),
    flareStatusAtCheck: context.flareStatus,
    ...(opinion && { opinion }),
  };
}

export function isCheckOutdated(check: CheckInput, context: FoodContext): boolean {
  return (
    check.flareStatusAtCheck !== context.flareStatus || check.profileHash !== hashProfile(context)
  );
}

/**
 * Rates a check for `context`. Screens show this and never the stored rating, which a new allergy
 * or medicine may have outdated.
 */
export function estimateCheck(check: CheckInput, context: FoodContext): FoodEstimate {
  const { query, opinion } = check;
  if (!opinion) return estimateFood(query, context);
  if (!isCheckOutdated(check, context)) return applyModelOpinion(query, opinion, context);

  const dish = { name: query, ingredients: opinion.ingredients };
  const estimate = estimateDish(dish, context);
  const { rating: ruleRatingAtCheck } = estimateDish(dish, {
    ...context,
    flareStatus: check.flareStatusAtCheck,
    myFoods: [],
  });
  // A warning that came from the model alone cannot be recomputed, so it stands until a new check.
  const isModelOnlyWarning = [estimate.rating, ruleRatingAtCheck].every(
    rating =>
      RATING_SEVERITY[opinion.rating] > RATING_SEVERITY[rating === 'unknown' ? 'safe' : rating],
  );
  return isModelOnlyWarning
    ? applyModelOpinion(query, { ...opinion, reasons: [OUTDATED_OPINION_REASON] }, context)
    : estimate;
}

/** Returns undefined when the text cannot be rated, since such a check is not stored. */
export function createFoodCheck(
  input: CheckInput,
  context: FoodContext,
  at: LocalDateTime,
): FoodCheck | undefined {
  const { rating, reasons, tip } = estimateCheck(input, context);
  if (rating === 'unknown') return undefined;
  return { ...input, at, rating, reasons, tip, source: input.opinion ? 'ai' : 'offlineEstimate' };
}
