import { applyPreparation, listComponents, type Component } from '../catalogue/components';
import type { Food, FoodAttribute, NamedFood } from '../catalogue/food.type';
import type { Preparation } from '../catalogue/preparations';
import { splitPhrases } from './words';

/** One food of a meal, as prepared. `name` is the name that was typed. */
export interface MealItem extends NamedFood {
  components: Component[];
  /** Names of the preparations that changed the food. */
  preparationNames: string[];
  /** What the text says is absent, whether or not the usual recipe has it. */
  omittedAttributes: FoodAttribute[];
  omittedFoods: Food[];
  /** True when an unknown word beside the food may change what it is: "shoe cream". */
  isUncertain: boolean;
}

export function createMealItem(food: Food, name = food.name): MealItem {
  return {
    food,
    name,
    components: listComponents(food),
    preparationNames: [],
    omittedAttributes: [],
    omittedFoods: [],
    isUncertain: false,
  };
}

/** The displayed name, such as "raw zucchini". */
export function getItemLabel(item: MealItem): string {
  return [...item.preparationNames, item.name].join(' ');
}

/** Identifies a food and its preparation across regional names. */
export function getItemKey(item: MealItem): string {
  return [...[...item.preparationNames].sort(), item.food.name].join(' ');
}

export function isChangedByPreparation(item: MealItem, preparation: Preparation): boolean {
  return applyPreparation(item.components, preparation).some(
    ({ attributes }, index) => attributes.join() !== item.components[index].attributes.join(),
  );
}

export function prepareItem(item: MealItem, preparation: Preparation): void {
  const isChanged = isChangedByPreparation(item, preparation);
  const [name] = splitPhrases(preparation.names);
  if (isChanged && name && !item.preparationNames.includes(name)) item.preparationNames.push(name);
  item.omittedAttributes.push(...(preparation.removes ?? []));
  item.components = applyPreparation(item.components, preparation);
}

/** A variety counts as its parent food: "no cheese" removes mozzarella. */
function isPartOf(component: Component, food: Food): boolean {
  return component.path.slice(1).some(parent => parent === food || parent.recipe === food.name);
}

export function excludeComponents(
  item: MealItem,
  isMatch: (component: Component) => boolean,
): void {
  item.components = item.components.map(component =>
    isMatch(component) ? { ...component, isExcluded: true } : component,
  );
}

export function hasIngredient(item: MealItem, food: Food): boolean {
  return item.components.some(component => isPartOf(component, food));
}

export function excludeIngredient(item: MealItem, food: Food): void {
  excludeComponents(item, component => isPartOf(component, food));
  item.omittedFoods.push(food);
  item.omittedAttributes.push(
    ...listComponents(food).flatMap(({ attributes, isOptional }) => (isOptional ? [] : attributes)),
  );
}
