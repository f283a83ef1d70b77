import { ALLERGENS, type Food, type FoodAttribute } from './food.type';
import { getFood } from './foods';
import { PREPARATIONS, type Preparation } from './preparations';

const RECIPE_ENTRY_PATTERN = /^(\?)?(\*)?(~)?(?:(\w+):)?(.+)$/;
const TRACE_ATTRIBUTES: readonly FoodAttribute[] = [
  ...ALLERGENS,
  'meat',
  'animalRennet',
  'grapefruit',
  'traceAlcohol',
];

/** One node of a food's recipe tree. In a list of components, the first is the food itself. */
export interface Component {
  food: Food;
  /** The foods from the root of the tree down to `food`. */
  path: Food[];
  /** `food.attributes` after preparation. */
  attributes: FoodAttribute[];
  isOptional?: boolean;
  isTrace?: boolean;
  isExcluded?: boolean;
  /** The replaceable (`*`) recipe entry that this component belongs to. */
  defaultFood?: Food;
}

const componentCache = new Map<Food, Component[]>();

export function hasAnyAttribute(
  attributes: readonly FoodAttribute[],
  candidates: readonly FoodAttribute[],
): boolean {
  return candidates.some(candidate => attributes.includes(candidate));
}

export function isMixedDish(components: Component[]): boolean {
  return components.filter(({ path }) => path.length === 2).length > 1;
}

export function applyPreparation(components: Component[], preparation: Preparation): Component[] {
  const { removes = [], removesFrom, adds = [], derives = {}, scope } = preparation;
  if (scope === 'ingredient' && isMixedDish(components)) return components;
  return components.map((component, index) => {
    const { attributes } = component;
    const isTarget = !removesFrom || hasAnyAttribute(attributes, removesFrom);
    const retained = attributes.filter(attribute => !(isTarget && removes.includes(attribute)));
    const derived = component.isTrace ? [] : attributes.flatMap(key => derives[key] ?? []);
    return { ...component, attributes: [...retained, ...derived, ...(index === 0 ? adds : [])] };
  });
}

function listTraceAttributes(attributes: FoodAttribute[]): FoodAttribute[] {
  return attributes
    .map(attribute => (attribute === 'alcohol' ? 'traceAlcohol' : attribute))
    .filter(attribute => TRACE_ATTRIBUTES.includes(attribute));
}

function expandRecipeEntry(entry: string, dish: Food): Component[] {
  const [, optionalMark, defaultMark, traceMark, preparationId, name] =
    RECIPE_ENTRY_PATTERN.exec(entry) ?? [];
  const food = getFood(name);
  const components = preparationId
    ? applyPreparation(
        listComponents(food),
        PREPARATIONS[preparationId as keyof typeof PREPARATIONS],
      )
    : listComponents(food);
  return components.map(component => ({
    food: component.food,
    path: [dish, ...component.path],
    // A recipe marks its raw vegetables explicitly, so `oftenRaw` no longer applies.
    attributes: traceMark
      ? listTraceAttributes(component.attributes)
      : component.attributes.filter(attribute => attribute !== 'oftenRaw'),
    isOptional: component.isOptional || Boolean(optionalMark),
    isTrace: component.isTrace || Boolean(traceMark),
    defaultFood: defaultMark ? food : component.defaultFood,
  }));
}

/** Flattens the recipe tree of `food`, so that a dish inherits from all its ingredients. */
export function listComponents(food: Food): Component[] {
  let components = componentCache.get(food);
  if (!components) {
    components = [
      { food, path: [food], attributes: food.attributes },
      ...(food.recipe?.split(', ') ?? []).flatMap(entry => expandRecipeEntry(entry, food)),
    ];
    componentCache.set(food, components);
  }
  return components;
}
