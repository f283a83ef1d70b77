import { MAX_REASON_COUNT, MAX_REASON_LENGTH } from '../records/kinds/food';
import { hasAnyAttribute, isMixedDish } from './catalogue/components';
import { FODMAP_GROUPS, type Food } from './catalogue/food.type';
import { capitaliseText, truncateText } from './displayText';
import type { FoodContext, RatedIngredient } from './estimate.type';
import { getItemLabel, type MealItem } from './parser/mealItem';
import { GUIDANCE } from './rules/guidance';
import { getFindingsRating } from './rules/itemFindings';
import { RATING_SEVERITY } from './rules/ratings';
import type { Finding } from './rules/rule.type';

const MAX_SUBJECT_COUNT = 4;
const MAX_SERVING_COUNT = 3;

export interface CheckedItem {
  item: MealItem;
  findings: Finding[];
}

/** A finding with the name of what it is about. Without `subject`, `reason` is a full sentence. */
export type DescribedFinding = Finding & { subject?: string };

export function describeFindings({ item, findings }: CheckedItem): DescribedFinding[] {
  const isMixed = isMixedDish(item.components);
  const label = getItemLabel(item);
  const certainReasons = findings
    .filter(({ component }) => !component?.isOptional)
    .map(({ reason }) => reason);
  const distinctFindings = findings.filter(
    ({ component, reason }) => !component?.isOptional || !certainReasons.includes(reason),
  );
  return distinctFindings.map(finding => {
    const { component } = finding;
    const ingredient = component?.path[1];
    if (!component || !ingredient || !isMixed) return { ...finding, subject: label };
    const source = component.isOptional ? `some ${label}` : label;
    return { ...finding, subject: `${component.food.name} (in ${source})` };
  });
}

/** States the assumption that a vegetable is cooked, for people to whom that matters. */
export function listCookingNotes(items: MealItem[], context: FoodContext): DescribedFinding[] {
  if (context.flareStatus === 'remission' && context.dietType !== 'lowResidue') return [];
  return items
    .filter(
      ({ components: [{ attributes }] }) =>
        attributes.includes('oftenRaw') && !attributes.includes('raw'),
    )
    .map(item => ({
      rating: 'safe',
      subject: getItemLabel(item),
      reason: 'rated as cooked. Raw is rougher on the gut.',
    }));
}

/** Strictest first. Among equal ratings, allergies come first, then the other safety findings. */
export function sortFindings<Item extends Finding>(findings: Item[]): Item[] {
  const getPriority = ({ guidance, isSafety }: Finding): number =>
    Number(guidance === GUIDANCE.allergen) + Number(isSafety === true);
  return [...findings].sort(
    (left, right) =>
      RATING_SEVERITY[right.rating] - RATING_SEVERITY[left.rating] ||
      getPriority(right) - getPriority(left),
  );
}

/** Writes one sentence for each distinct reason, naming the foods that share it. */
export function formatReasons(findings: DescribedFinding[]): string[] {
  const subjectsByReason = new Map<string, Set<string>>();
  for (const { reason, subject } of findings) {
    const subjects = subjectsByReason.get(reason) ?? new Set();
    subjectsByReason.set(reason, subject ? subjects.add(subject) : subjects);
  }
  return [...subjectsByReason].slice(0, MAX_REASON_COUNT).map(([reason, subjects]) => {
    const names = [...subjects]
      .slice(0, MAX_SUBJECT_COUNT)
      .join(', ')
      // "onion (in korma), garlic (in korma)" becomes "onion, garlic (in korma)".
      .replace(/( \(in [^)]+\))(?=, [^,(]+\1)/g, '');
    return truncateText(names ? `${capitaliseText(names)}: ${reason}` : reason, MAX_REASON_LENGTH);
  });
}

export function listRatedIngredients({ item, findings }: CheckedItem): RatedIngredient[] {
  if (!isMixedDish(item.components)) return [];
  return item.components
    .filter(({ path, isExcluded }) => path.length === 2 && !isExcluded)
    .map(({ food, isOptional = false }) => ({
      name: food.name,
      rating: getFindingsRating(findings.filter(({ component }) => component?.path[1] === food)),
      isOptional,
    }));
}

function listLowFodmapServings(items: MealItem[]): string[] {
  const servings = items
    .flatMap(item => item.components)
    .filter(
      ({ food, attributes, isOptional, isExcluded }) =>
        food.lowFodmapServing &&
        !isOptional &&
        !isExcluded &&
        hasAnyAttribute(attributes, FODMAP_GROUPS),
    )
    .map(({ food }) => `${food.name}, ${food.lowFodmapServing}`);
  return [...new Set(servings)].slice(0, MAX_SERVING_COUNT);
}

function isDefaultIngredient({ components }: MealItem, food: Food): boolean {
  return components.some(({ defaultFood }) => defaultFood === food);
}

export function formatPortionTip(items: MealItem[], context: FoodContext): string {
  const isLowFodmap = context.dietType === 'lowFodmap';
  const portions = items
    // The chicken of "chicken korma" is part of the korma's portion.
    .filter(({ food }, index) => !(items[index + 1] && isDefaultIngredient(items[index + 1], food)))
    .filter(({ food }) => !(isLowFodmap && food.lowFodmapServing))
    .map(({ food, name }) => `${capitaliseText(name)}: ${food.portion}.`);
  const sentences = [...new Set(portions)].slice(0, MAX_SERVING_COUNT);
  const servings = isLowFodmap ? listLowFodmapServings(items) : [];
  if (servings.length > 0) sentences.push(`Low-FODMAP limits: ${servings.join('; ')}.`);
  if (context.gutFactors.length > 0) sentences.push('Eat slowly and chew well.');
  else if (context.flareStatus === 'flare')
    sentences.push('Small meals, more often, are easier in a flare.');
  return truncateText(sentences.join('\n'), MAX_REASON_LENGTH);
}
