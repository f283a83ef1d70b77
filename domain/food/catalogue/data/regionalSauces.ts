import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const REGIONAL_SAUCES: CatalogueSection[] = [
  { portion: 'one or two teaspoons', swaps: 'garlic-infused oil, lemon, herbs, ginger', tags: ['variableSeasonings'], dishes: [
    // South Asia
    ['achar|achaar|thokku', 'chilli powder, mustard, ?mango, ?lime, ?garlic, ?asafoetida', 'skin', 'may:sesame', 'variableVegetables'],
    ['lime pickle|lemon pickle', 'achar, lime'],
    ['mango pickle|aam ka achar|avakaya', 'achar, ~mango'],
    ['coconut chutney', 'coconut, chilli, mustard, ?peanuts, ?~chickpeas, ?~yogurt'],
    ['green chutney|mint chutney|coriander chutney|pudina chutney|hari chutney', 'mint, coriander, chilli powder, ?garlic, ?yogurt', 'may:peanut'],
    ['podi|milagai podi', 'ground:lentils, chilli powder, ~sesame seeds, asafoetida, ?ghee', 'may:peanut'],
    ['kasundi', 'mustard, hot sauce, ?~mango'],
    ['pol sambol|coconut sambol', 'coconut, chilli, raw:onion, lime, ?~tuna'],
    // East and South-East Asia
    ['yellow bean sauce|douchi|fermented black beans|peking sauce|tianmianjiang', 'hoisin', 'tyramine'],
    ['shacha|shacha sauce', '~white fish, ~prawns, ~soybeans, garlic, shallot', 'mildSpice', 'may:peanut', 'may:sesame'],
    ['black vinegar|chinkiang vinegar', 'vinegar, ~wheat bran'],
    ['mentsuyu|tsuyu', 'soy sauce, dashi, ~sake'],
    ['katsuobushi', '~tuna'],
    ['nam prik|nam prik pao|nam jim|prik nam pla', 'sambal, fish sauce, lime'],
    ['rempah|bumbu|balado', 'shallot, garlic, chilli powder, lemongrass, ?shrimp paste, ?~candlenuts', 'may:peanut'],
    // The Middle East and Africa
    ['zhug|zhoug|schug|shatta|chermoula', 'coriander, hot sauce, ?lemon'],
    ['amba', 'strained:mango, mustard, fenugreek, chilli powder'],
    ['tarator', 'tahini, garlic, lemon, ?ground:walnuts, ?yogurt'],
    ['cacik|haydari|mast o khiar', 'tzatziki, ?walnuts'],
    ['shito sauce', 'chilli powder, onion, ~prawns, ~white fish, passata'],
    // Latin America and the Caribbean
    ['aji verde|aji sauce', 'hot sauce, coriander, mayonnaise, ?cheese'],
    ['salsa macha', 'chilli oil, peanuts, sesame seeds', 'may:treeNut'],
    ['pebre|salsa criolla', 'salsa'],
    ['sofrito|recaito', 'onion, garlic, blended:bell pepper, coriander, ?passata'],
    ['soffritto|mirepoix', 'onion, carrot, celery'],
    ['curtido|pikliz', 'raw:cabbage, raw:carrot, raw:onion, chilli, vinegar'],
    ['chamoy', 'strained:apricot, chilli powder, lime', 'variableFruit'],
  ] },
];
