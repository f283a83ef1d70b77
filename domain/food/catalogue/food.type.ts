// prettier-ignore
export const ALLERGENS = [
  'milk', 'egg', 'fish', 'crustacean', 'mollusc', 'treeNut', 'peanut', 'wheat', 'gluten', 'soy',
  'sesame', 'celery', 'mustard', 'lupin', 'sulphite',
] as const;

// prettier-ignore
export const FODMAP_GROUPS = ['fructans', 'gos', 'lactose', 'fructose', 'sorbitol', 'mannitol'] as const;

export type Allergen = (typeof ALLERGENS)[number];
type FodmapGroup = (typeof FODMAP_GROUPS)[number];

// prettier-ignore
export type FoodAttribute =
  | Allergen | FodmapGroup | 'highFodmap' | 'moderateFodmap'
  // Fibre and texture
  | 'hardPieces' | 'hulls' | 'driedFruit' | 'stringy' | 'raw' | 'oftenRaw' | 'skin' | 'pips' | 'pith'
  | 'chewy' | 'fibrous' | 'wholegrain' | 'pulse' | 'tenderFibre' | 'softFibre' | 'gristle'
  // Fat, spice and stimulants
  | 'fatty' | 'deepFried' | 'hotSpice' | 'mildSpice' | 'caffeine' | 'fizz' | 'addedPolyols'
  | 'alcohol' | 'traceAlcohol' | 'sugary' | 'acidic' | 'laxative'
  // Origin
  | 'vegetable' | 'meat' | 'poultry' | 'pork' | 'redMeat' | 'processedMeat' | 'animalRennet'
  // Infection risk
  | 'toxic' | 'highInfectionRisk' | 'rawAnimal' | 'rawFish' | 'rawStarch' | 'listeria' | 'undercooked'
  // Pregnancy
  | 'retinol' | 'highMercury'
  // Medicine interactions
  | 'grapefruit' | 'calcium' | 'stJohnsWort' | 'tyramine' | 'supplement'
  // The name does not determine the ingredients
  | 'unspecified' | 'substitutes' | 'seasoned' | 'possibleDairy' | 'guessedSpelling'
  // The kinds of fruit, vegetable or seasoning vary beyond those in the recipe
  | 'variableFruit' | 'variableVegetables' | 'variableSeasonings';

/** `low:` gives the serving that stays low in FODMAPs; `may:` an allergen in some products. */
type FoodTag = FoodAttribute | `low:${string}` | `may:${Allergen}`;

/**
 * Foods that share a portion, swaps and tags. Names are separated by `|`; the first is displayed.
 *
 * A recipe is a comma-separated list of catalogue names, each with optional prefixes in this order:
 * `?` in some recipes only, `*` a default that a typed protein or milk replaces, `~` a small amount,
 * and a preparation such as `raw:`.
 */
export interface CatalogueSection {
  portion: string;
  /** Comma-separated queries to offer instead, best first. */
  swaps: string;
  tags?: FoodTag[];
  ingredients?: [names: string, ...tags: FoodTag[]][];
  dishes?: [names: string, recipe: string, ...tags: FoodTag[]][];
}

// prettier-ignore
export type FoodGroup =
  | 'fruit' | 'vegetables' | 'grains' | 'meat' | 'seafood' | 'dairy' | 'pulses' | 'nuts' | 'seasonings'
  | 'sauces' | 'snacks' | 'sweets' | 'drinks' | 'everydayMeals' | 'europeanMeals' | 'latinMeals'
  | 'southAsianMeals' | 'eastAsianMeals' | 'middleEasternMeals' | 'supplements' | 'hazards';

export interface Food {
  name: string;
  /** Every name, `name` included. */
  names: string[];
  group: FoodGroup;
  portion: string;
  swaps: string;
  attributes: FoodAttribute[];
  possibleAllergens: Allergen[];
  lowFodmapServing?: string;
  recipe?: string;
}

/** A food under one of its names. */
export interface NamedFood {
  food: Food;
  name: string;
}
