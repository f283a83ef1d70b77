export type FoodAttribute =
  | 'coarse'
  | 'rawOrPeel'
  | 'wholegrainOrPulse'
  | 'highFodmap'
  | 'deepFried'
  | 'hotSpice'
  | 'caffeineOrFizz'
  | 'alcohol'
  | 'processedMeat'
  | 'redMeat'
  | 'meatOrFish'
  | 'unpasteurised';

export type Allergen =
  'milk' | 'egg' | 'fish' | 'shellfish' | 'nut' | 'peanut' | 'gluten' | 'soy' | 'sesame';

export interface Food {
  name: string;
  attributes: FoodAttribute[];
  allergens: Allergen[];
  portion: string;
}

function defineFoods(
  names: string,
  portion: string,
  attributes: FoodAttribute[] = [],
  allergens: Allergen[] = [],
): Food[] {
  return names.split(', ').map(name => ({ name, attributes, allergens, portion }));
}

export const FOODS: Food[] = [
  ...defineFoods(
    'rice, white rice, basmati rice, rice noodles, congee, polenta, tapioca, sago, potato, mashed potato, sweet potato, rice cakes',
    'a small bowl',
  ),
  ...defineFoods(
    'white bread, white toast, toast, bagel, crumpet, pasta, spaghetti, macaroni, couscous, semolina, crackers, pitta, baguette',
    'one serving',
    ['highFodmap'],
    ['gluten'],
  ),
  ...defineFoods(
    'wholemeal bread, rye bread, bran flakes, bulgur, barley, wholewheat pasta, spelt, freekeh',
    'one serving',
    ['wholegrainOrPulse', 'highFodmap'],
    ['gluten'],
  ),
  ...defineFoods(
    'brown rice, wild rice, quinoa, buckwheat, millet, sorghum, amaranth',
    'a small bowl',
    ['wholegrainOrPulse'],
  ),
  ...defineFoods(
    'lentils, chickpeas, kidney beans, black beans, baked beans, butter beans, split peas, peas, broad beans, mung beans',
    'three tablespoons',
    ['wholegrainOrPulse', 'highFodmap'],
  ),
  ...defineFoods(
    'carrot, parsnip, pumpkin, swede, turnip, courgette, marrow, yam, butternut squash',
    'three tablespoons',
  ),
  ...defineFoods(
    'salad, lettuce, rocket, cucumber, tomato, radish, bell pepper, watercress, spinach, aubergine, broccoli, cabbage',
    'a handful',
    ['rawOrPeel'],
  ),
  ...defineFoods(
    'mushroom, onion, garlic, cauliflower, apple, pear, plum, cherries, peach, nectarine, apricot, blackberries',
    'a handful',
    ['rawOrPeel', 'highFodmap'],
  ),
  ...defineFoods(
    'grapes, orange, mandarin, blueberries, strawberries, raspberries, kiwi, cranberries',
    'a handful',
    ['rawOrPeel'],
  ),
  ...defineFoods('banana, cantaloupe, honeydew, papaya, plantain', 'a handful'),
  ...defineFoods('mango, watermelon, avocado, apple sauce, honey, apple juice', 'a small serving', [
    'highFodmap',
  ]),
  ...defineFoods(
    'popcorn, sweetcorn, coconut, pineapple, kale, green beans, rhubarb, chia seeds, linseed, pumpkin seeds, sunflower seeds',
    'a small handful',
    ['coarse'],
  ),
  ...defineFoods(
    'raisins, dates, prunes, figs, sultanas, asparagus, leek, artichoke',
    'a small handful',
    ['coarse', 'highFodmap'],
  ),
  ...defineFoods(
    'nuts, almonds, walnuts, hazelnuts, pecans, macadamias, brazil nuts, pine nuts',
    'a small handful',
    ['coarse'],
    ['nut'],
  ),
  ...defineFoods('cashews, pistachios', 'a small handful', ['coarse', 'highFodmap'], ['nut']),
  ...defineFoods('peanuts', 'a small handful', ['coarse'], ['peanut']),
  ...defineFoods('peanut butter', 'a tablespoon', [], ['peanut']),
  ...defineFoods('tahini, sesame oil', 'a tablespoon', [], ['sesame']),
  ...defineFoods('tofu, miso', 'one serving', [], ['soy']),
  ...defineFoods('egg, boiled egg, poached egg', 'two eggs', [], ['egg']),
  ...defineFoods('chicken, turkey, duck, quail, rabbit, chicken broth', 'a palm-sized piece', [
    'meatOrFish',
  ]),
  ...defineFoods('beef, steak, lamb, pork, veal, venison, goat', 'a palm-sized piece', [
    'meatOrFish',
    'redMeat',
  ]),
  ...defineFoods('bacon, ham, salami, chorizo, pepperoni, corned beef, pastrami', 'two slices', [
    'meatOrFish',
    'processedMeat',
  ]),
  ...defineFoods(
    'fish, salmon, cod, haddock, tuna, trout, sardines, mackerel, sea bass, tilapia, plaice',
    'one fillet',
    ['meatOrFish'],
    ['fish'],
  ),
  ...defineFoods(
    'prawns, shrimp, crab, lobster, mussels, scallops, squid',
    'a handful',
    ['meatOrFish'],
    ['shellfish'],
  ),
  ...defineFoods(
    'milk, yoghurt, kefir, cream, ricotta, buttermilk',
    'a small cup',
    ['highFodmap'],
    ['milk'],
  ),
  ...defineFoods(
    'cheese, cheddar, mozzarella, feta, butter, ghee, paneer',
    'a matchbox-sized piece',
    [],
    ['milk'],
  ),
  ...defineFoods('raw milk, unpasteurised milk', 'a small cup', ['unpasteurised'], ['milk']),
  ...defineFoods('chips, fries, crisps, hash browns, poppadom', 'a small handful', ['deepFried']),
  ...defineFoods('chilli, hot sauce, jalapeno, cayenne, sriracha, harissa', 'a teaspoon', [
    'hotSpice',
  ]),
  ...defineFoods(
    'coffee, espresso, tea, green tea, cola, energy drink, sparkling water, lemonade',
    'one cup',
    ['caffeineOrFizz'],
  ),
  ...defineFoods('wine, cider, vodka, gin, whisky, rum, prosecco', 'one small drink', ['alcohol']),
  ...defineFoods(
    'beer, lager, stout',
    'one small drink',
    ['alcohol', 'caffeineOrFizz'],
    ['gluten'],
  ),
  ...defineFoods('water, peppermint tea, rooibos, ginger tea', 'one cup'),
  ...defineFoods('olive oil, maple syrup, sugar, rapeseed oil', 'a tablespoon'),
];
