import { capitaliseText, type FoodContext } from '../../domain/food';
import type { CheckedMeal } from '../../domain/mealPlan/checkPlan';
import { partitionLikedFoods } from '../../domain/mealPlan/likedFoods';
import type { MealPlan } from '../../domain/records/kinds/aiModules';
import {
  DIAGNOSIS_OPTIONS,
  DIET_TYPE_OPTIONS,
  FLARE_STATUS_OPTIONS,
  GUT_FACTOR_OPTIONS,
} from '../constants/profileOptions';
import { html, type Html } from './html.helper';
import { getOptionLabel } from './option.helper';
import { renderTable, type PdfDocument } from './pdf.helper';

export function formatPlanTitle({ days }: MealPlan): string {
  return `${days}-day meal plan`;
}

export function describeLikedFoods({ likedFoods }: MealPlan, context: FoodContext): string {
  const { usable, excluded } = partitionLikedFoods(likedFoods, context);
  return [
    usable.length > 0 && `Liked foods: ${usable.join(', ')}.`,
    excluded.length > 0 && `Left out, as the food check says to avoid: ${excluded.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeContext(context: FoodContext): string {
  return [
    getOptionLabel(DIAGNOSIS_OPTIONS, context.diagnosis),
    getOptionLabel(FLARE_STATUS_OPTIONS, context.flareStatus),
    getOptionLabel(DIET_TYPE_OPTIONS, context.dietType),
    ...context.gutFactors.map(factor => getOptionLabel(GUT_FACTOR_OPTIONS, factor)),
    `Allergies: ${context.allergies.join(', ') || 'none listed'}`,
  ].join(' · ');
}

function renderDay(meals: CheckedMeal[], dayIndex: number): Html {
  const rows = meals.map(({ slot, name, ingredients, cautions }) => [
    html`<b>${capitaliseText(slot)}: ${name}</b><br />${capitaliseText(ingredients.join(', '))}${
      cautions.length > 0 && html`<br /><small>Caution. ${cautions.join(' ')}</small>`
    }`,
  ]);
  return html`<section style="break-inside: avoid"><h2>Day ${dayIndex + 1}</h2>${renderTable([], rows)}</section>`;
}

export function buildMealPlanDocument(
  plan: MealPlan,
  checkedDays: CheckedMeal[][],
  context: FoodContext,
  patientName: string,
): PdfDocument {
  return {
    title: formatPlanTitle(plan),
    subtitle: patientName,
    body: html`<p>${describeContext(context)}</p>
      <p>${describeLikedFoods(plan, context)}</p>
      ${checkedDays.map(renderDay)}
      <p><small>Suggested by AI. Ingredients were checked against the profile above; portions and nutrition were not.</small></p>`,
  };
}
