import type { FoodRating, FoodVerdict } from '../../records/kinds/food';
import { hasAnyAttribute, type Component } from '../catalogue/components';
import { FODMAP_GROUPS, type FoodAttribute } from '../catalogue/food.type';
import { getItemKey, type MealItem } from '../parser/mealItem';
import type { FoodContext } from '../estimate.type';
import { getMyFoodKey } from '../myFoodKey';
import { listAllergyFindings } from './allergyFindings';
import { readConditions } from './conditions';
import { DIET_RULES } from './dietRules';
import { GUIDANCE } from './guidance';
import type { FoodAllergy } from './interpretAllergies';
import { easeRating, getStrictestRating, RATING_SEVERITY } from './ratings';
import type { Condition, Finding, FoodRule } from './rule.type';
import { PREGNANCY_RULES } from './pregnancyRules';
import { SAFETY_RULES } from './safetyRules';
import { TEXTURE_RULES } from './textureRules';

export const VERDICT_FINDINGS: Record<FoodVerdict, Finding> = {
  sitsWell: { rating: 'safe', reason: 'you told us this sits well with you.' },
  unsure: { rating: 'caution', reason: 'you marked this as unsure in My foods.' },
  trigger: { rating: 'avoid', reason: 'you marked this as a trigger in My foods.' },
};

const HAZARD_GUIDANCE = [GUIDANCE.medicine, GUIDANCE.infection, GUIDANCE.pregnancy, GUIDANCE.stoma];

interface ActiveRule {
  attributes: FoodAttribute[];
  finding: Finding;
}

/** The rules that apply to one person. Build it once to rate many foods. */
export interface RuleSet {
  rules: ActiveRule[];
  allergies: FoodAllergy[];
  /** Keyed by `getMyFoodKey`. */
  verdicts: Map<string, FoodVerdict>;
}

function appendDetails(reason: string, details: string[]): string {
  return details.length > 0 ? `${reason.slice(0, -1)} (${details.join(', ')}).` : reason;
}

function nameFodmapGroups(finding: Finding, attributes: FoodAttribute[]): Finding {
  if (finding.guidance !== GUIDANCE.fodmap) return finding;
  const groups = FODMAP_GROUPS.filter(group => attributes.includes(group));
  return {
    ...finding,
    reason: appendDetails(
      finding.reason,
      groups.map(group => (group === 'gos' ? 'GOS' : group)),
    ),
  };
}

function activateRule(rule: FoodRule, conditions: Map<Condition, string[]>): ActiveRule[] {
  const matches = (Object.keys(rule.ratings) as Condition[]).filter(condition =>
    conditions.has(condition),
  );
  if (matches.length === 0) return [];
  const medicineNames = [...new Set(matches.flatMap(condition => conditions.get(condition) ?? []))];
  const finding: Finding = {
    rating: getStrictestRating(matches.map(condition => rule.ratings[condition] as FoodRating)),
    reason: appendDetails(rule.reason, medicineNames),
    guidance: rule.guidance,
    gentlerTip: rule.gentlerTip,
    isSafety: !rule.isTolerance || matches.includes('stricture'),
  };
  return [{ attributes: rule.attributes, finding }];
}

/** When a catalogue update gives two stored names one key, the stricter verdict applies. */
function indexVerdicts(myFoods: FoodContext['myFoods'] = []): RuleSet['verdicts'] {
  const getSeverity = (verdict: FoodVerdict): number =>
    RATING_SEVERITY[VERDICT_FINDINGS[verdict].rating];
  return new Map(
    [...myFoods]
      .sort((left, right) => getSeverity(left.verdict) - getSeverity(right.verdict))
      .map(({ name, verdict }) => [getMyFoodKey(name), verdict]),
  );
}

export function createRuleSet(context: FoodContext): RuleSet {
  const { conditions, allergies } = readConditions(context);
  return {
    rules: [...SAFETY_RULES, ...PREGNANCY_RULES, ...TEXTURE_RULES, ...DIET_RULES].flatMap(rule =>
      activateRule(rule, conditions),
    ),
    allergies,
    verdicts: indexVerdicts(context.myFoods),
  };
}

/** Derives the FODMAP level from the groups that remain after preparation. */
function listRatedAttributes({ attributes, food }: Component): FoodAttribute[] {
  if (!hasAnyAttribute(FODMAP_GROUPS, attributes))
    return attributes.filter(attribute => attribute !== 'highFodmap');
  const isModerate = food.lowFodmapServing !== undefined && !attributes.includes('highFodmap');
  return [...attributes, isModerate ? 'moderateFodmap' : 'highFodmap'];
}

/** An ingredient that only some recipes use counts one step less, but a hazard is still mentioned. */
function getOptionalRating({ rating, guidance }: Finding): FoodRating {
  return guidance && HAZARD_GUIDANCE.includes(guidance) ? 'caution' : easeRating(rating);
}

function listComponentFindings(component: Component, { rules, verdicts }: RuleSet): Finding[] {
  const attributes = listRatedAttributes(component);
  const findings = rules
    .filter(rule => hasAnyAttribute(rule.attributes, attributes))
    .map(({ finding }) => nameFodmapGroups(finding, attributes));
  const { name } = component.food;
  const labels = attributes.includes('raw') ? [name, `raw ${name}`] : [name, `cooked ${name}`];
  if (labels.some(label => verdicts.get(label) === 'trigger')) {
    findings.push({ ...VERDICT_FINDINGS.trigger, rating: component.isTrace ? 'caution' : 'avoid' });
  }
  return findings
    .map(finding => ({
      ...finding,
      component,
      rating: component.isOptional ? getOptionalRating(finding) : finding.rating,
    }))
    .filter(({ rating }) => rating !== 'safe');
}

/** Eases symptom findings by one step. Safety findings stay as they are. */
function applySitsWell(findings: Finding[]): Finding[] {
  if (findings.length === 0) return [VERDICT_FINDINGS.sitsWell];
  const remaining = findings
    .map(finding =>
      finding.isSafety ? finding : { ...finding, rating: easeRating(finding.rating) },
    )
    .filter(({ rating }) => rating !== 'safe');
  const reason =
    getFindingsRating(remaining) === getFindingsRating(findings)
      ? "you told us this sits well, but that can't lift the warning here."
      : 'rated more gently because you told us it sits well.';
  return [...remaining, { rating: 'safe', reason }];
}

export function getFindingsRating(findings: Finding[]): FoodRating {
  return getStrictestRating(findings.map(({ rating }) => rating));
}

export function listItemFindings(item: MealItem, ruleSet: RuleSet): Finding[] {
  const findings = [
    ...listAllergyFindings(item, ruleSet.allergies),
    ...item.components.flatMap(component =>
      component.isExcluded ? [] : listComponentFindings(component, ruleSet),
    ),
  ];
  const verdict = ruleSet.verdicts.get(getItemKey(item));
  if (verdict === 'sitsWell') return applySitsWell(findings);
  return verdict ? [...findings, VERDICT_FINDINGS[verdict]] : findings;
}
