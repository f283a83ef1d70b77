import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const PULSES: CatalogueSection[] = [
  { portion: 'three tablespoons, cooked (80 g)', swaps: 'tofu, egg, chicken, white fish, white rice', tags: ['pulse', 'gos'], ingredients: [
    ['beans|mixed beans|legumes|pulses|frijoles'],
    ['black beans'],
    ['kidney beans|red beans|red kidney beans'],
    ['pinto beans|borlotti beans|pintos|borlotti'],
    ['white beans|cannellini beans|cannellini|navy beans|haricot beans|great northern beans|gigantes|flageolet'],
    ['butter beans|lima beans|limas'],
    ['broad beans|fava beans|fava'],
    ['black-eyed peas|black-eyed beans|lobia'],
    ['mung beans|moong|mung|mungo beans'],
    ['adzuki beans|azuki|red bean paste|azuki beans|anko|adzuki'],
    ['chickpeas|chick peas|garbanzo|garbanzo beans|chana|channa', 'highFodmap', 'low:a quarter of a cup, canned and rinsed'],
    ['lentils|masoor|urad|puy lentils|masur|beluga lentils|horse gram', 'highFodmap', 'low:a quarter of a cup, canned and rinsed'],
    ['split peas|pigeon peas|toor|arhar'],
    ['soybeans|soy|soya|soy beans|soya beans|soja|soy nuts', 'soy'],
    ['lupin|lupini beans|lupin flour|lupini', 'lupin'],
  ] },
  { portion: 'a palm-sized helping (100 g)', swaps: 'tofu, egg, chicken, white fish, white rice', ingredients: [['Quorn|mycoprotein|quorn mince|quorn chicken|quorn sausage|quorn nuggets', 'tenderFibre', 'egg', 'may:wheat', 'may:milk']], dishes: [
    ['tofu|bean curd|firm tofu|tofu scramble|scrambled tofu|tofu steak|tofu puffs|yuba|bean curd skin', '~soybeans'],
    ['silken tofu|soft tofu', '~soybeans', 'gos'],
    ['tempeh|tempeh bacon', '~soybeans', 'tenderFibre'],
    ['edamame|edamame beans', '~soybeans', 'pulse'],
    ['natto', 'soybeans', 'tyramine'],
    ['veggie sausage|veggie dog|veggie nuggets|veggie bacon|veggie meatballs|veggie mince|veggie patty|beyond sausage|soy sausage|soy chorizo|tofu dog|soy nuggets|facon|impossible sausage|impossible nuggets|chikn', 'soya mince, ~flour, onion, ?egg, ?pea protein', 'may:milk', 'may:celery', 'may:mustard'],
    ['seitan|mock duck|mock chicken|mock meat|vital wheat gluten', '~flour, ?soy sauce', 'variableSeasonings'],
    ['soya mince|tvp|soy protein|soya chunks|soyrizo|beyond meat|impossible meat|tofurky|soy curls|soy mince|beyond beef|impossible beef|meatless crumbles', 'blended:soybeans', 'may:wheat', 'variableSeasonings'],
    ['baked beans|bushs', 'white beans, tomato sauce, ?onion, ?~pork', 'may:celery', 'may:mustard'],
    ['refried beans|bean dip', 'pinto beans, onion, ?lard'],
    ['gram flour|besan|chickpea flour|chickpea pasta|lentil pasta|banza|red lentil pasta|sattu|socca', 'blended:chickpeas'],
    ['hummus|houmous|humus|hommus|sabra', 'blended:chickpeas, tahini, garlic, lemon'],
    ['pea protein|pea protein powder|plant protein|plant protein powder|vegan protein powder|vegan protein', '~split peas'],
    ['aquafaba', '~chickpeas', 'gos'],
    ['bean salad|three bean salad|cowboy caviar|texas caviar|sundal', 'kidney beans, chickpeas, raw:onion, vinaigrette'],
  ] },
];
