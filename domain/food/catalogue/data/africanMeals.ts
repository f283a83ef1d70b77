import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const AFRICAN_MEALS: CatalogueSection[] = [
  { portion: 'a medium plate', swaps: 'chicken and rice, couscous, salmon and potatoes, omelette, tofu and rice', dishes: [
    // North Africa
    ['tagine|tajine', '*lamb, onion, garlic, dried apricots, curry powder, ?almonds, ?chickpeas, ?lemon, ?passata', 'may:sesame', 'may:wheat'],
    ['harira|chorba', 'lentils, chickpeas, marinara, celery, ~flour, ?lamb, ?egg'],
    ['pastilla|bastilla', 'pastry, chicken, egg, almonds, onion, cinnamon'],
    ['brik', 'flour, runny:egg, tuna, capers', 'deepFried'],
    // West Africa
    ['jollof|jollof rice', 'white rice, marinara, blended:bell pepper, chilli powder, ?stock'],
    ['thieboudienne|ceebu jen', 'jollof, white fish, cabbage'],
    ['waakye|ewa agoyin|gbegiri', 'black-eyed peas, ?white rice, ?shito sauce'],
    ['egusi|egusi soup|ogbono|ogbono soup', 'ground:pumpkin seeds, spinach, chilli, onion, crayfish, white fish, ?beef, ?stock'],
    ['efo riro|edikang ikong|afang|kontomire|palava sauce|bitter leaf soup|banga soup', 'spinach, shito sauce, beef, ?stock'],
    ['ndole', 'efo riro, peanut butter'],
    ['pepper soup|asun|nkwobi|ayamase|ofada|obe ata', '*goat, chilli, onion, stock, ?crayfish, ?white fish'],
    ['groundnut stew|maafe|mafe|domoda|groundnut soup', '*chicken, peanut butter, marinara, chilli powder', 'may:fish'],
    ['yassa', '*chicken, onion, lemon, mustard, ?chilli', 'may:peanut'],
    ['suya|kilishi|chichinga', '*beef, peanut butter, chilli powder, raw:onion'],
    ['moi moi|moin moin', 'blended:black-eyed peas, blended:bell pepper, onion, ?chilli powder, ?egg, ?crayfish, ?mackerel'],
    ['akara|acaraje|koose', 'blended:black-eyed peas, onion, chilli powder, ?prawns, ?egg', 'deepFried'],
    ['kelewele|alloco', 'plantain, ginger, chilli powder, ?onion, ?peanuts', 'deepFried'],
    ['fufu|eba|garri|pounded yam|amala|attieke|foufou', 'cassava, ?yam'],
    ['sadza|nshima|nsima|posho|mielie pap|mealie meal|mealie pap|maize meal|pap|banku|kenkey|akamu', 'cornmeal'],
    // East Africa
    ['injera', 'amaranth', 'may:wheat'],
    ['doro wat|doro wot', 'chicken, egg, onion, garlic, chilli powder, ghee'],
    ['tibs|key wat|key wot|sega wat|zigni|suqaar|firfir', '*beef, onion, garlic, chilli, ghee'],
    ['misir wat|misir wot|mesir wat', 'lentils, onion, garlic, chilli powder, ?ghee'],
    ['shiro|shiro wat|shiro wot', 'gram flour, onion, garlic, chilli powder, ?ghee'],
    ['sukuma wiki|sukuma|gomen|morogo', 'collard greens, onion, ?tomato'],
    ['nyama choma|mishkaki|braai|shisa nyama|sosatie', 'meat, ?goat', 'gristle', 'seasoned'],
    ['githeri|samp|umngqusho|irio|mukimo', 'sweetcorn, beans, ?onion, ?potato'],
    // Southern Africa
    ['bobotie', 'beef, custard, raisins, masala, white bread, ?almonds, ?~apricot'],
    ['peri-peri chicken|piri piri chicken|nandos', 'chicken, hot sauce, lemon'],
    ['boerewors|droewors', 'sausage, beef, coriander'],
    ['chakalaka', 'white beans, carrot, bell pepper, masala, chilli'],
    ['bunny chow', 'white bread, curry'],
    ['potjie|potjiekos|bredie', 'stew, ?~wine'],
  ] },
  { portion: 'one small piece', swaps: 'rice pudding, banana, sorbet, plain biscuit', dishes: [
    ['mandazi|puff puff|chin chin|bofrot|vetkoek|amagwinya|koeksister', 'batter, sugar, ?~coconut', 'deepFried'],
    ['malva pudding', 'cake, cream, ~apricot'],
    ['melktert|milk tart', 'custard tart, cinnamon'],
  ] },
];
