import type { HealthContext } from '../contracts/food';
import type { FoodRating } from '../records/kinds/food';
import { FOODS, type Food } from './catalogue';
import { FOOD_RULES } from './rules';

const MAX_PHRASE_WORDS = 2;
const FILLER_WORDS = [
  'and',
  'with',
  'a',
  'of',
  'on',
  'some',
  'plain',
  'boiled',
  'steamed',
  'grilled',
  'baked',
];

export interface FoodEstimate {
  rating: FoodRating | 'unknown';
  reasons: string[];
  tip: string;
  recognised: string[];
  unrecognised: string[];
}

interface Finding {
  rating: FoodRating;
  reason: string;
}

export function getStrictestRating(ratings: FoodRating[]): FoodRating {
  if (ratings.includes('avoid')) return 'avoid';
  return ratings.includes('caution') ? 'caution' : 'safe';
}

function findFood(phrase: string): Food | undefined {
  const food = FOODS.find(({ name }) =>
    [name, `${name}s`, name.replace(/s$/, '')].includes(phrase),
  );
  return (
    food ??
    FOODS.find(
      ({ name, attributes }) => attributes.includes('rawOrPeel') && phrase === `raw ${name}`,
    )
  );
}

function parseQuery(query: string): { foods: Food[]; unrecognised: string[] } {
  const words: string[] = query.toLowerCase().match(/[^\s,.;&+]+/g) ?? [];
  const foods: Food[] = [];
  const unrecognised: string[] = [];
  for (let index = 0; index < words.length; index++) {
    const longMatch = findFood(words.slice(index, index + MAX_PHRASE_WORDS).join(' '));
    const food = longMatch ?? findFood(words[index]);
    if (food) foods.push(food);
    else if (!FILLER_WORDS.includes(words[index])) unrecognised.push(words[index]);
    if (longMatch) index += MAX_PHRASE_WORDS - 1;
  }
  return { foods, unrecognised };
}

function listFindings(food: Food, context: HealthContext): Finding[] {
  const situations: string[] = [
    context.flareStatus,
    context.dietType,
    context.diagnosis,
    ...context.gutFactors,
  ];
  const label = food.name[0].toUpperCase() + food.name.slice(1);
  const findings: Finding[] = [];
  for (const allergen of food.allergens) {
    if (context.allergies.some(allergy => allergy.toLowerCase().startsWith(allergen))) {
      findings.push({
        rating: 'avoid',
        reason: `${label} contains ${allergen}, which is on your allergy list.`,
      });
    }
  }
  for (const { reason, caution, avoid } of food.attributes.map(
    attribute => FOOD_RULES[attribute],
  )) {
    if (avoid.some(situation => situations.includes(situation)))
      findings.push({ rating: 'avoid', reason: `${label} ${reason}.` });
    else if (caution.some(situation => situations.includes(situation)))
      findings.push({ rating: 'caution', reason: `${label} ${reason}.` });
  }
  return findings;
}

export function estimateFood(query: string, context: HealthContext): FoodEstimate {
  const { foods, unrecognised } = parseQuery(query);
  const recognised = foods.map(food => food.name);
  if (foods.length === 0)
    return { rating: 'unknown', reasons: [], tip: '', recognised, unrecognised };
  const findings = foods.flatMap(food => listFindings(food, context));
  if (unrecognised.length > 0)
    findings.push({
      rating: 'caution',
      reason: "We didn't recognise part of this, so it hasn't been checked.",
    });
  return {
    rating: getStrictestRating(findings.map(finding => finding.rating)),
    reasons:
      findings.length > 0
        ? findings.map(finding => finding.reason)
        : ['Nothing here clashes with your profile today.'],
    tip: `A usual portion of ${foods[0].name} is ${foods[0].portion}.`,
    recognised,
    unrecognised,
  };
}
