import { createLazyValue } from '../../lazyValue';
import { toPhraseKey } from '../parser/words';
import { CATALOGUE_SECTIONS } from './data';
import type {
  Allergen,
  CatalogueSection,
  Food,
  FoodAttribute,
  FoodGroup,
  NamedFood,
} from './food.type';

function listTagValues(tags: string[], prefix: string): string[] {
  return tags.filter(tag => tag.startsWith(prefix)).map(tag => tag.slice(prefix.length));
}

function addImpliedGluten(values: string[]): string[] {
  return values.includes('wheat') ? [...values, 'gluten'] : values;
}

function readSection(section: CatalogueSection, group: FoodGroup): Food[] {
  function createFood(joinedNames: string, ownTags: string[], recipe?: string): Food {
    const names = joinedNames.split('|');
    const tags = [...(section.tags ?? []), ...ownTags];
    return {
      name: names[0],
      names,
      group,
      portion: section.portion,
      swaps: section.swaps,
      attributes: addImpliedGluten(tags.filter(tag => !tag.includes(':'))) as FoodAttribute[],
      possibleAllergens: addImpliedGluten(listTagValues(tags, 'may:')) as Allergen[],
      lowFodmapServing: listTagValues(tags, 'low:')[0],
      recipe,
    };
  }
  return [
    ...(section.ingredients ?? []).map(([names, ...tags]) => createFood(names, tags)),
    ...(section.dishes ?? []).map(([names, recipe, ...tags]) => createFood(names, tags, recipe)),
  ];
}

export const listFoods = createLazyValue((): Food[] =>
  Object.entries(CATALOGUE_SECTIONS).flatMap(([group, sections]) =>
    sections.flatMap(section => readSection(section, group as FoodGroup)),
  ),
);

export const getFoodsByPhrase = createLazyValue(
  () =>
    new Map<string, NamedFood>(
      listFoods().flatMap(food => food.names.map(name => [toPhraseKey(name), { food, name }])),
    ),
);

/** Looks up a name that the catalogue itself refers to. Use `parseMeal` for user text. */
export function getFood(name: string): Food {
  const food = getFoodsByPhrase().get(toPhraseKey(name))?.food;
  if (!food) throw new Error(`The catalogue has no food named "${name}"`);
  return food;
}
