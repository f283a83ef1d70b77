import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const KOREAN_MEALS: CatalogueSection[] = [
  { portion: 'a medium bowl', swaps: 'rice porridge, steamed egg, chicken and rice, tofu and rice, rice noodles, white fish', dishes: [
    // Meat and seafood
    ['bulgogi|korean bbq|kbbq|korean barbecue|galbi jjim|yakiniku', '*beef, soy sauce, garlic, onion, sesame oil, ~pear, ?~kiwi'],
    ['galbi|kalbi', 'bulgogi, beef', 'gristle'],
    ['samgyeopsal|samgyupsal|bossam|jokbal', 'pork belly, garlic, lettuce, ?ssamjang, ?sesame oil, ?kimchi'],
    ['jeyuk bokkeum', 'pork, gochujang, onion, sesame oil'],
    ['soondae', 'sausage, glass noodles, garlic, ?liver, ?sesame oil', 'may:soy'],
    ['dakgalbi|buldak|dak galbi', 'chicken, gochujang, cabbage, garlic, sesame oil, ?cheese'],
    ['jjimdak', 'chicken, potato, glass noodles, stir-fry sauce, ?chilli'],
    ['Korean fried chicken|yangnyeom chicken|dakgangjeong', 'fried chicken, gochujang, garlic, ~sesame seeds, ?peanuts'],
    ['gejang|ganjang gejang', 'raw:crab, soy sauce, garlic, ?chilli, ?sesame oil'],
    ['sannakji', 'raw:octopus, sesame oil'],
    // Rice and noodles
    ['bibimbap|dolsot bibimbap', 'white rice, *beef, egg, spinach, cooked:bean sprouts, gochujang, sesame oil, garlic', 'variableVegetables', 'may:fish', 'undercooked'],
    ['kimbap|gimbap', 'white rice, seaweed, egg, radish, sesame oil, ?imitation crab, ?bulgogi'],
    ['tteok|korean rice cakes', 'white rice', 'chewy', 'may:wheat'],
    ['tteokbokki|topokki|ddukbokki|rabokki', 'tteok, gochujang, fish cake, garlic', 'may:sesame', 'may:crustacean'],
    ['japchae|chapchae', 'glass noodles, spinach, shiitake, onion, soy sauce, sesame oil, ?beef, ?egg'],
    ['jajangmyeon|zhajiangmian|jjajangmyeon|black bean noodles', 'noodles, pork, onion, hoisin', 'may:mollusc', 'fatty'],
    ['naengmyeon', 'soba, beef broth, cucumber, egg, mustard, ?sesame oil, ?~pear', 'may:fish'],
    ['ramyeon|ramyun|shin ramyun|shin ramen|buldak noodles|buldak ramen|samyang', 'instant noodles, chilli powder'],
    // Soups and stews
    ['jjigae|sundubu|soondubu|kimchi stew', 'kimchi, silken tofu, gochujang, *pork, ?clams, ?egg, sesame oil'],
    ['budae jjigae|army stew', 'jjigae, frankfurter, noodles, ?cheese'],
    ['jjamppong|champon', 'noodles, seafood, pork, cabbage, chilli powder, stir-fry sauce'],
    ['yukgaejang|gamjatang', 'meat, cooked:bean sprouts, chilli powder, stir-fry sauce, ?egg'],
    ['samgyetang', 'chicken, white rice, garlic, dates, ?chestnuts'],
    ['seolleongtang|gomtang|galbitang', 'beef, garlic, spring onion, ?noodles, ?soy sauce'],
    ['tteokguk', 'tteok, beef, egg, garlic, soy sauce, sesame oil', 'may:fish'],
    ['miyeok guk|seaweed soup', 'seaweed, beef, garlic, soy sauce, sesame oil, ?mussels', 'may:fish'],
    ['kalguksu|sujebi', 'noodles, dashi, garlic, courgette, soy sauce, ?clams', 'may:sesame'],
    // Side dishes
    ['banchan', 'kimchi, bean sprouts, radish, sesame oil, soy sauce'],
    ['namul|kongnamul', 'spinach, cooked:bean sprouts, garlic, sesame oil, soy sauce'],
    ['kkakdugi', 'kimchi, radish'],
  ] },
];
