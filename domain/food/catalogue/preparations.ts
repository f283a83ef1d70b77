import type { FoodAttribute } from './food.type';

export interface Preparation {
  /** Phrases separated by `|`; the first is displayed. Empty for an effect with no label. */
  names: string;
  removes?: FoodAttribute[];
  /** Limits `removes` to the ingredients that have one of these attributes. */
  removesFrom?: FoodAttribute[];
  /** Added to the food as a whole. */
  adds?: FoodAttribute[];
  /** Adds the value to each ingredient that has the key. */
  derives?: Partial<Record<FoodAttribute, FoodAttribute>>;
  /**
   * `ingredient` has no effect on a mixed dish: "grilled chicken salad" still has raw lettuce.
   * `phrase` covers all adjacent foods: "vegan chicken burger".
   */
  scope?: 'ingredient' | 'phrase';
}

// prettier-ignore
const UNCOOKED: FoodAttribute[] = ['raw', 'oftenRaw', 'rawAnimal', 'rawFish', 'undercooked'];
// prettier-ignore
const TEXTURES: FoodAttribute[] = [
  'raw', 'oftenRaw', 'skin', 'pith', 'chewy', 'fibrous', 'tenderFibre', 'stringy', 'hardPieces', 'hulls',
  'driedFruit', 'gristle', 'wholegrain', 'pulse',
];
const MEAT: FoodAttribute[] = ['meat', 'poultry', 'pork', 'redMeat', 'processedMeat', 'gristle'];
const MEAT_AND_FISH: FoodAttribute[] = [...MEAT, 'fish', 'crustacean', 'mollusc', 'rawFish'];

// prettier-ignore
const RAW_RISKS: Preparation['derives'] = {
  vegetable: 'raw', poultry: 'highInfectionRisk', pork: 'highInfectionRisk', milk: 'highInfectionRisk', meat: 'rawAnimal', egg: 'rawAnimal',
  fish: 'rawFish', crustacean: 'rawAnimal', mollusc: 'rawAnimal', undercooked: 'listeria',
  pulse: 'rawStarch', wheat: 'rawStarch', acidic: 'undercooked', sugary: 'undercooked',
};

/** Marks a food as part of a recipe that the catalogue lacks. */
export const UNKNOWN_RECIPE: Preparation = { names: '', adds: ['substitutes'] };

// prettier-ignore
export const PREPARATIONS = {
  raw: { names: 'raw|uncooked|not cooked', derives: RAW_RISKS },
  undercooked: { names: 'undercooked|under cooked|underdone|half cooked|half done|semi cooked|partly cooked|partially cooked|barely cooked|hardly cooked|not fully cooked|not cooked through|not properly cooked|not thoroughly cooked|not well cooked|not well done', derives: RAW_RISKS, scope: 'phrase' },
  rare: { names: 'rare|medium rare|med rare|blue rare|cooked medium|pink|pink in the middle|pink inside|bloody', derives: { redMeat: 'rawAnimal', poultry: 'highInfectionRisk', fish: 'rawFish' }, scope: 'phrase' },
  medium: { names: 'medium', derives: { redMeat: 'undercooked' }, scope: 'ingredient' },
  runny: { names: 'runny|over easy|over medium|over light|sunny side up|sunny side|soft boiled|half boiled|jammy|soft yolk|liquid yolk|soft fried|gooey', removes: ['oftenRaw'], derives: { egg: 'undercooked' }, scope: 'phrase' },
  lightlyCooked: { names: 'lightly cooked|slightly cooked|lightly steamed|lightly boiled|lightly poached|flash cooked|al dente', derives: { redMeat: 'undercooked', fish: 'undercooked', egg: 'undercooked', vegetable: 'tenderFibre' } },
  seared: { names: 'seared', derives: { redMeat: 'undercooked', fish: 'undercooked' } },
  farmFresh: { names: 'farm-fresh|from farm|from the farm|from a farm', derives: { milk: 'undercooked' } },
  unpasteurised: { names: 'unpasteurised|unpasteurized|not pasteurised|not pasteurized', adds: ['highInfectionRisk'] },
  spoiled: { names: 'spoiled|spoilt|gone bad|curdled|mouldy|moldy|rotten|rancid|expired|gone off|out of date', adds: ['highInfectionRisk'] },
  tough: { names: 'tough|gristly|gristle|cartilage|sinewy|chewy', derives: { meat: 'gristle' } },
  curried: { names: 'curried', adds: ['mildSpice', 'fructans', 'substitutes'] },
  smoked: { names: 'smoked|cured|cold smoked', derives: { fish: 'undercooked', egg: 'undercooked', redMeat: 'processedMeat' } },
  pickled: { names: 'pickled|fermented', adds: ['substitutes'], derives: { vegetable: 'raw', fish: 'undercooked' } },
  cooked: {
    names: 'cooked|cooked through|thoroughly cooked|boiled|steamed|grilled|baked|roasted|roast|braised|broiled|microwaved|air fried|hard boiled|scrambled|well done|wilted|chargrilled|charbroiled|blanched|simmered|over hard|airfried|air fryer',
    removes: [...UNCOOKED, 'listeria'],
    derives: { listeria: 'undercooked' },
    scope: 'ingredient',
  },
  poached: { names: 'poached', removes: UNCOOKED, derives: { egg: 'undercooked' }, scope: 'ingredient' },
  sauteed: { names: 'sautéed|saute|sauted', removes: UNCOOKED, adds: ['possibleDairy'], scope: 'ingredient' },
  whipped: { names: 'whipped', adds: ['possibleDairy'] },
  rotisserie: { names: 'rotisserie', adds: ['variableSeasonings'] },
  wellCooked: { names: 'well-cooked|soft cooked|slow cooked|slow cooker|crock pot|pressure cooked|overcooked|stewed|cooked until soft', removes: [...UNCOOKED, 'fibrous', 'gristle'], derives: { fibrous: 'tenderFibre' }, scope: 'ingredient' },
  canned: { names: 'canned|tinned', removes: [...UNCOOKED, 'skin'], scope: 'ingredient' },
  peeled: { names: 'peeled|skinless|skinned|no skin|without skin|without the skin|skin off|skin removed|no peel|without peel', removes: ['skin'], scope: 'ingredient' },
  seedless: { names: 'seedless|deseeded', removes: ['pips'], scope: 'phrase' },
  unpeeled: { names: 'skin-on|unpeeled|not peeled|with skin|with the skin|with skin on|with the skin on|with peel|with the peel|skin|peel', adds: ['skin'] },
  mashed: { names: 'mashed|smashed', removes: ['oftenRaw', 'fibrous', 'pulse'], derives: { fibrous: 'tenderFibre', pulse: 'tenderFibre', vegetable: 'possibleDairy' }, scope: 'ingredient' },
  ground: { names: 'ground|minced|milled|powdered|powder', removes: ['hardPieces', 'gristle'], derives: { hardPieces: 'softFibre' }, scope: 'ingredient' },
  blended: {
    names: 'blended|pureed|puree|liquidised|blitzed|smooth', removes: TEXTURES,
    derives: { wholegrain: 'softFibre', pulse: 'softFibre', fibrous: 'softFibre', stringy: 'tenderFibre', hulls: 'tenderFibre', hardPieces: 'tenderFibre', driedFruit: 'tenderFibre' },
  },
  strained: { names: 'strained|sieved|juiced', removes: [...TEXTURES, 'pips'] },
  dried: { names: 'dried|dehydrated|freeze dried', derives: { skin: 'driedFruit', pips: 'driedFruit', pith: 'driedFruit' }, adds: ['tenderFibre'] },
  crunchy: { names: 'crunchy|chunky', derives: { peanut: 'hardPieces', treeNut: 'hardPieces', vegetable: 'tenderFibre', oftenRaw: 'raw' } },
  wholegrain: { names: 'wholegrain|whole grain|whole wheat|wholemeal|whole meal|multi grain|high fibre|high fiber', adds: ['wholegrain'] },
  sprouted: { names: 'sprouted', adds: ['wholegrain'], derives: { pulse: 'undercooked', hardPieces: 'undercooked' } },
  seeded: { names: 'seeded|granary|seedy', adds: ['hardPieces', 'substitutes'] },
  fried: { names: 'fried|deep fried|crispy|fry', adds: ['deepFried', 'substitutes'] },
  panFried: { names: 'pan-fried|shallow fried|greasy|oily|fatty|confit', adds: ['fatty', 'possibleDairy'] },
  stirFried: { names: 'stir-fried|wok fried', adds: ['fatty', 'seasoned'] },
  battered: { names: 'battered|breaded|crumbed|beer battered', adds: ['deepFried', 'wheat', 'gluten', 'substitutes'] },
  creamy: { names: 'creamy|creamed|a la mode|cheesy|buttery|milky', adds: ['milk', 'lactose', 'fatty'] },
  loaded: { names: 'loaded|smothered|with the works|with the lot', adds: ['milk', 'lactose', 'fatty', 'unspecified'] },
  marinated: { names: 'marinated|dressed', adds: ['seasoned'] },
  glazed: { names: 'glazed', adds: ['seasoned'] },
  crusted: { names: 'crusted|encrusted', adds: ['seasoned'] },
  seasoned: { names: 'seasoned|dry rub|rubbed|herbed|zesty', adds: ['seasoned'] },
  nutty: { names: 'nutty', adds: ['treeNut', 'peanut', 'hardPieces'] },
  barbecued: { names: 'BBQ|barbecue|barbeque|barbecued', adds: ['seasoned'] },
  stuffed: { names: 'stuffed|filled', adds: ['unspecified'] },
  fresh: { names: 'fresh|grated|shredded', derives: { oftenRaw: 'raw' } },
  spicy: { names: 'spicy|extra hot|very hot|fiery|cajun|jerk|buffalo|szechuan|sichuan|schezwan|hunan|peri peri|piri piri|blackened|chipotle|flamin hot|diablo|szechwan|nashville hot|creole|firecracker', adds: ['hotSpice', 'seasoned'] },
  hot: { names: 'hot', derives: { mildSpice: 'hotSpice' } },
  mild: { names: 'mild|not spicy|nothing spicy|non spicy|not hot|not too spicy', removes: ['hotSpice'], derives: { hotSpice: 'mildSpice' } },
  sweetened: { names: 'sweetened|candied|sugary|sugared', adds: ['sugary'] },
  frosted: { names: 'frosted', adds: ['sugary', 'possibleDairy'] },
  withPulp: { names: 'pulpy|with pulp|with bits|with the bits|extra pulp', adds: ['tenderFibre'] },
  sugarFree: { names: 'sugar-free|sugarless|sf|diabetic', removes: ['sugary'], adds: ['addedPolyols'] },
  fizzy: { names: 'fizzy|sparkling|carbonated', adds: ['fizz'] },
  caffeinated: { names: 'caffeinated', adds: ['caffeine'] },
  decaf: { names: 'decaf|decaffeinated|caffeine free|decaff|no caffeine|without caffeine', removes: ['caffeine'] },
  alcoholic: { names: 'alcoholic|spiked|boozy|flambe|brandied|tipsy', adds: ['alcohol'] },
  hard: { names: 'hard', derives: { fizz: 'alcohol', acidic: 'alcohol' } },
  alcoholFree: { names: 'alcohol-free|non alcoholic|zero alcohol|virgin', removes: ['alcohol'], derives: { alcohol: 'traceAlcohol' } },
  lactoseFree: { names: 'lactose-free|no lactose|without lactose|low lactose', removes: ['lactose'] },
  dairyFree: { names: 'dairy-free|non dairy|no dairy|without dairy', removes: ['milk', 'lactose'], adds: ['substitutes'], scope: 'phrase' },
  glutenFree: { names: 'gluten-free|no gluten|without gluten|flourless|grain free', removes: ['gluten', 'wheat', 'fructans'], removesFrom: ['gluten'], adds: ['substitutes'], scope: 'phrase' },
  wheatFree: { names: 'wheat-free', removes: ['gluten', 'wheat', 'fructans'], removesFrom: ['wheat'], adds: ['substitutes'], scope: 'phrase' },
  nutFree: { names: 'nut-free|no nuts|without nuts|hold the nuts', removes: ['treeNut', 'peanut', 'hardPieces'], removesFrom: ['treeNut', 'peanut'] },
  eggFree: { names: 'egg-free|eggless', removes: ['egg'] },
  meatless: { names: 'meatless|meat free|no meat|without meat', removes: MEAT, adds: ['substitutes'], scope: 'phrase' },
  vegetarian: { names: 'vegetarian', removes: MEAT_AND_FISH, adds: ['substitutes'], scope: 'phrase' },
  vegan: { names: 'vegan|plant based', removes: [...MEAT_AND_FISH, 'milk', 'lactose', 'egg'], adds: ['substitutes'], scope: 'phrase' },
} satisfies Record<string, Preparation>;
