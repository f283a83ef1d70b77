import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const REGIONAL_DRINKS: CatalogueSection[] = [
  { portion: 'a small glass (150 ml)', swaps: 'water, peppermint tea, ginger tea, lactose-free milk', dishes: [
    ['lassi', 'yogurt, sugar'],
    ['laban|borhani|majjige|neer mor|calpis', 'buttermilk', 'variableSeasonings'],
    ['thandai|badam milk|badam doodh|masala milk', 'milk, almond butter, sugar, cardamom'],
    ['karak|karak chai|teh tarik|cutting chai|doodh patti|cha yen|yuenyeung', 'chai'],
    ['kahwa|kehwa|qahwa', 'green tea, cardamom, saffron, ?coffee, ?almonds'],
    ['kaapi|filter kaapi|ca phe sua da|dalgona coffee|kopi', 'coffee, milk, sugar'],
    ['jal jeera', 'cumin, mint, lemon, tamarind', 'mildSpice'],
    ['aam panna|frooti|maaza', 'strained:mango, sugar', 'sugary'],
    ['sol kadhi', 'kokum, coconut milk, garlic, ~chilli', 'mildSpice'],
    ['mugicha|boricha|sikhye', 'barley tea'],
    ['malta|supermalt|malta guinness', '~barley', 'fizz', 'sugary'],
    ['zobo|bissap|sobolo|karkade|sorrel drink', 'hibiscus tea, ginger', 'sugary'],
    ['atole', 'cornmeal, milk, sugar, cinnamon'],
    ['chicha morada', '~sweetcorn, ~pineapple, ~apple, cinnamon', 'sugary'],
    ['mangonada', 'mango, chamoy', 'sugary'],
    ['licuado|batido', 'smoothie, milk'],
    ['peanut punch', 'peanut butter, condensed milk'],
  ] },
  { portion: 'one standard drink, with food', swaps: 'cordial, sparkling water, ginger tea, water', tags: ['alcohol'], ingredients: [
    ['arrack|arak|feni|shochu|aguardiente|palm wine|toddy|pulque'],
  ], dishes: [
    ['Shaoxing wine|shaoxing|huangjiu|makgeolli', '~white rice, ~flour'],
    ['umeshu|plum wine', '~plum', 'sugary', 'may:sulphite'],
    ['coquito|rompope|ponche crema', 'rum, condensed milk, coconut milk, ?raw:egg'],
  ] },
];
