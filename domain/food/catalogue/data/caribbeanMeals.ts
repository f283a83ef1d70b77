import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const CARIBBEAN_MEALS: CatalogueSection[] = [
  { portion: 'a medium plate', swaps: 'chicken and rice, white fish, plantain, salmon and potatoes, tofu and rice', dishes: [
    // Meat
    ['jerk chicken', 'chicken, chilli powder, onion, garlic, ?soy sauce, ?lime'],
    ['brown stew|pollo guisado', '*chicken, marinara, bell pepper, ?chilli, ?soy sauce'],
    ['mannish water|goat water|pepperpot', 'goat, tripe, yam, onion, chilli, ?~flour'],
    ['Jamaican patty|jamaican beef patty', 'pastry, *beef, onion, curry powder, chilli powder'],
    ['pelau|cook up rice', 'rice and peas, chicken, coconut milk, onion, ?chilli'],
    ['griot|griyo', 'pork, mojo, chilli', 'deepFried'],
    ['ropa vieja|picadillo|vaca frita', 'beef, marinara, bell pepper, ?olives, ?raisins'],
    ['pastelon', 'picadillo, plantain, cheese, egg'],
    ['Cuban sandwich|cubano|medianoche', 'baguette, pork, ham, Swiss cheese, pickle, mustard'],
    ['mofongo|alcapurria', 'plantain, garlic, pork, ?stock', 'deepFried'],
    // Fish
    ['ackee and saltfish|saltfish|ackee|buljol', 'cod, onion, bell pepper, tomato, ?chilli'],
    ['escovitch|escoveitch', 'snapper, onion, bell pepper, chilli, vinegar, ?~flour', 'deepFried'],
    ['mackerel rundown|fish rundown|rondon', 'mackerel, coconut milk, marinara, ?chilli'],
    ['bacalaitos|accras|stamp and go', 'cod, batter, garlic, ?chilli', 'deepFried'],
    ['bake and shark', 'johnny cake, shark, ?hot sauce'],
    // Side dishes and breads
    ['rice and peas', 'white rice, kidney beans, ?peas, ?coconut milk, ?spring onion, ?garlic'],
    ['arroz con gandules', 'white rice, pigeon peas, marinara, pork, ?olives'],
    ['callaloo', 'collard greens, onion, coconut milk, ?crab'],
    ['tostones|maduros|patacones|tajadas', 'plantain', 'deepFried'],
    ['mangu', 'plantain, butter, onion'],
    ['bammy|casabe', 'cassava, ?~coconut'],
    ['coo coo|fungee', 'cornmeal, okra, butter'],
    ['Trini doubles|trinidad doubles|trinidadian doubles', 'puri, chana masala'],
    ['pholourie|dhal puri|dholl puri', 'puri, blended:split peas, garlic, curry powder'],
    ['coco bread|hard dough bread|hardo bread|buss up shut', 'flour, butter, ?~coconut, ?egg'],
    ['johnny cake|festival dumpling|jamaican dumpling', 'batter', 'deepFried'],
    ['Caribbean black cake|black cake', 'fruit cake, ~rum'],
  ] },
];
