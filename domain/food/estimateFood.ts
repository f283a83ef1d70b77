import { identifyMedicine } from '../medicines/identifyMedicine';
import { quoteText } from './displayText';
import type { FoodContext, FoodEstimate } from './estimate.type';
import {
  describeFindings,
  formatPortionTip,
  formatReasons,
  listCookingNotes,
  listRatedIngredients,
  sortFindings,
  type CheckedItem,
  type DescribedFinding,
} from './explanation';
import { getItemLabel, type MealItem } from './parser/mealItem';
import { parseMeal, type ParsedMeal } from './parser/parseMeal';
import { createAllergyFinding, mentionsAllergy } from './rules/allergyFindings';
import { GUIDANCE } from './rules/guidance';
import {
  createRuleSet,
  getFindingsRating,
  listItemFindings,
  VERDICT_FINDINGS,
  type RuleSet,
} from './rules/itemFindings';
import type { Finding } from './rules/rule.type';

const SAFE_REASONS: Record<FoodContext['flareStatus'], string> = {
  remission: 'Nothing here clashes with your profile, and variety is good for you in remission.',
  mild: 'Nothing here clashes with your profile, and it is usually easy on a grumbling gut.',
  flare: 'Nothing here clashes with your profile, and it is usually gentle in a flare.',
};
const UNNAMED_INGREDIENT_REASON =
  "Any sauce, marinade or butter that isn't named here hasn't been checked against your allergies.";
const NO_PORTION_TIP = "A smaller portion doesn't solve this one. Choose something else.";
const CHECK_FIRST_TIP = 'Check it against your allergy before you have any.';

/** What a model contributes to an estimate. It can only add findings, never remove them. */
export interface ModelAdditions {
  assumedItems: MealItem[];
  findings: DescribedFinding[];
  /** True when `assumedItems` describe the text that the catalogue did not recognise. */
  explainsUnrecognised: boolean;
  tip?: string;
}

/** Findings for text that the catalogue lacks: it may still be a listed allergy or in My foods. */
export function listUnrecognisedFindings(
  texts: string[],
  ruleSet: RuleSet,
  isExplained = false,
): DescribedFinding[] {
  return texts.flatMap(text => {
    const verdict = ruleSet.verdicts.get(text);
    const findings: Finding[] = ruleSet.allergies
      .filter(allergy => mentionsAllergy(text, allergy))
      .map(allergy => createAllergyFinding(allergy));
    if (verdict) findings.push(VERDICT_FINDINGS[verdict]);
    if (!isExplained)
      findings.push({
        rating: 'caution',
        reason: "we don't know this, so it hasn't been checked.",
        isSafety: true,
      });
    return findings.map(finding => ({ ...finding, subject: quoteText(text) }));
  });
}

export function listUnclearAllergyFindings({ allergies }: RuleSet): DescribedFinding[] {
  return allergies
    .filter(({ isUnclear }) => isUnclear)
    .map(({ text }) => ({
      rating: 'caution',
      subject: quoteText(text),
      reason: "we can't tell which foods this allergy covers. Please name them in your profile.",
      guidance: GUIDANCE.allergen,
      isSafety: true,
    }));
}

/** Portion advice is withheld where it would suggest that a little is acceptable. */
function getWarningTip(findings: Finding[]): string | undefined {
  if (findings.some(({ rating, isSafety }) => rating === 'avoid' && isSafety))
    return NO_PORTION_TIP;
  return findings.some(({ guidance }) => guidance === GUIDANCE.allergen)
    ? CHECK_FIRST_TIP
    : undefined;
}

/** A warning about a food holds whatever the unknown words beside it mean; its absence does not. */
function isConclusive({ item, findings }: CheckedItem): boolean {
  return !item.isUncertain || getFindingsRating(findings) !== 'safe';
}

export function estimateMeal(
  meal: ParsedMeal,
  context: FoodContext,
  additions?: ModelAdditions,
): FoodEstimate {
  // "Wine on metronidazole" names a medicine that the profile may lack.
  const typedMedicines = meal.unrecognised.filter(identifyMedicine);
  const medications = [...context.medications, ...typedMedicines];
  const ruleSet = createRuleSet({ ...context, medications });
  const checkedItems = [...meal.items, ...(additions?.assumedItems ?? [])].map(item => ({
    item,
    findings: listItemFindings(item, ruleSet),
  }));
  const unclearAllergyFindings = listUnclearAllergyFindings(ruleSet);
  const findings = sortFindings([
    ...checkedItems.flatMap(describeFindings),
    ...unclearAllergyFindings,
    ...listUnrecognisedFindings(meal.unrecognised, ruleSet, additions?.explainsUnrecognised),
    ...(additions?.findings ?? []),
  ]);
  const rating = getFindingsRating(findings);
  const isRated =
    checkedItems.some(isConclusive) || rating === 'avoid' || Boolean(additions?.findings.length);
  const hasAllergen = findings.some(
    finding => finding.rating === 'avoid' && finding.guidance === GUIDANCE.allergen,
  );
  if (rating === 'safe' && findings.length === 0)
    findings.push({ rating, reason: SAFE_REASONS[context.flareStatus] });
  if (rating === 'safe' && ruleSet.allergies.length > 0)
    findings.push({ rating, reason: UNNAMED_INGREDIENT_REASON });
  findings.push(...listCookingNotes(meal.items, context));

  return {
    rating: isRated ? rating : 'unknown',
    reasons: isRated ? formatReasons(findings) : [],
    tip: isRated
      ? (getWarningTip(findings) ?? (additions?.tip || formatPortionTip(meal.items, context)))
      : '',
    gentlerTips: hasAllergen
      ? []
      : [...new Set(findings.flatMap(({ gentlerTip }) => gentlerTip ?? []))],
    guidance: [...new Set(findings.flatMap(({ guidance }) => guidance ?? []))],
    items: checkedItems.map((checkedItem, index) => ({
      label: getItemLabel(checkedItem.item),
      isUncertain: checkedItem.item.isUncertain,
      foodName: checkedItem.item.food.name,
      rating: getFindingsRating([...checkedItem.findings, ...unclearAllergyFindings]),
      ingredients: listRatedIngredients(checkedItem),
      isAssumed: index >= meal.items.length,
    })),
    recognised: [...new Set(meal.items.map(getItemLabel))],
    unrecognised: meal.unrecognised,
    excluded: meal.excluded,
    corrections: meal.corrections,
    unclearAllergies: ruleSet.allergies
      .filter(({ isUnclear }) => isUnclear)
      .map(({ text }) => text),
  };
}

/** Rates free text from the catalogue alone, with no connection. */
export function estimateFood(query: string, context: FoodContext): FoodEstimate {
  return estimateMeal(parseMeal(query), context);
}
