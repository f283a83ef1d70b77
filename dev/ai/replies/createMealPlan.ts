import type { HealthContext } from '../../../domain/contracts/food';
import { capitaliseText } from '../../../domain/food';
import { checkMeal } from '../../../domain/mealPlan/checkPlan';
import type { Meal } from '../../../domain/records/kinds/aiModules';

interface ModelInput {
  days: number;
  likedFoods: string[];
  triggerFoods: string[];
  context: HealthContext;
}

const RECIPES: Record<Meal['slot'], string[][]> = {
  breakfast: [
    ['porridge', 'banana'],
    ['scrambled eggs', 'white toast'],
    ['rice cakes', 'banana'],
    ['rice cakes', 'maple syrup'],
  ],
  lunch: [['white rice', 'cooked carrot'], ['peeled boiled potato'], ['rice noodles']],
  dinner: [['peeled boiled potato', 'cooked carrot'], ['pasta', 'olive oil'], ['white rice']],
  snack: [['yoghurt'], ['banana'], ['rice cakes']],
};

/** Adds a liked food to each lunch and dinner, and prefers the recipes that the food rules allow. */
export function createReply({ days, likedFoods, triggerFoods, context }: ModelInput): object {
  const myFoods = triggerFoods.map(name => ({ name, verdict: 'trigger' as const }));

  function createMeal(slot: Meal['slot'], dayIndex: number, likedFood?: string): object {
    const recipes = RECIPES[slot].map((_, index, all) => all[(index + dayIndex) % all.length]);
    const likedRecipes = likedFood ? recipes.map(foods => [likedFood.toLowerCase(), ...foods]) : [];
    const meals = [...likedRecipes, ...recipes].map(foods => {
      const ingredients = [...new Set(foods)];
      return { name: capitaliseText(ingredients.slice(0, 2).join(' with ')), ingredients };
    });
    return (
      meals.find(meal => checkMeal({ ...meal, slot }, { ...context, myFoods }).isAllowed) ??
      meals[0]
    );
  }

  return {
    days: Array.from({ length: days }, (_, dayIndex) => ({
      breakfast: createMeal('breakfast', dayIndex),
      lunch: createMeal('lunch', dayIndex, likedFoods[(dayIndex * 2) % likedFoods.length]),
      dinner: createMeal('dinner', dayIndex, likedFoods[(dayIndex * 2 + 1) % likedFoods.length]),
      snack: createMeal('snack', dayIndex),
    })),
  };
}
