import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const PULSES: CatalogueSection[] = [
  { portion: 'three tablespoons, cooked (80 g)', swaps: 'tofu, egg, chicken, white fish, white rice', tags: ['pulse', 'gos'], ingredients: [
    ['beans|mixed beans|legumes|pulses|frijoles'],
    ['black beans'],
    ['kidney beans|red beans'],
    ['pinto beans|borlotti beans'],
    ['white beans|cannellini beans|cannellini|navy beans|haricot beans'],
    ['butter beans|lima beans'],
    ['broad beans|fava beans'],
    ['black-eyed peas|black-eyed beans|lobia'],
    ['mung beans|moong|mung|mungo beans'],
    ['adzuki beans|azuki|red bean paste'],
    ['chickpeas|chick peas|garbanzo|garbanzo beans|chana|channa', 'highFodmap', 'low:a quarter of a cup, canned and rinsed'],
    ['lentils|masoor|urad|puy lentils|masur', 'highFodmap', 'low:a quarter of a cup, canned and rinsed'],
    ['split peas|pigeon peas|toor|arhar'],
    ['soybeans|soy|soya|soy beans|soya beans|soja', 'soy'],
    ['lupin|lupini beans|lupin flour', 'lupin'],
  ] },
  { portion: 'a palm-sized helping (100 g)', swaps: 'tofu, egg, chicken, white fish, white rice', ingredients: [['Quorn|mycoprotein', 'tenderFibre', 'egg', 'may:wheat', 'may:milk']], dishes: [
    ['tofu|bean curd|firm tofu|tofu scramble|scrambled tofu|tofu steak', '~soybeans'],
    ['silken tofu|soft tofu', '~soybeans', 'gos'],
    ['tempeh', '~soybeans', 'tenderFibre'],
    ['edamame|edamame beans', '~soybeans', 'pulse'],
    ['natto', 'soybeans', 'tyramine'],
    ['veggie sausage|veggie dog|veggie nuggets|veggie bacon|veggie meatballs|veggie mince|veggie patty|beyond sausage', 'soya mince, ~flour, onion, ?egg'],
    ['seitan', '~flour, ?soy sauce'],
    ['soya mince|tvp|soy protein|soya chunks|soyrizo|beyond meat|impossible meat|tofurky', 'blended:soybeans', 'may:wheat'],
    ['baked beans', 'white beans, tomato sauce, ?onion'],
    ['refried beans|bean dip', 'pinto beans, onion, ?lard'],
    ['gram flour|besan|chickpea flour|chickpea pasta|lentil pasta', 'blended:chickpeas'],
    ['hummus|houmous|humus|hommus', 'blended:chickpeas, tahini, garlic, lemon'],
    ['pea protein', '~split peas'],
    ['bean salad', 'kidney beans, chickpeas, raw:onion, vinaigrette'],
  ] },
];
