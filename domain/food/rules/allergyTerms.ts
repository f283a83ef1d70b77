import type { FoodAttribute } from '../catalogue/food.type';

/** Allergies that name a class of foods, by attribute or by words in the foods' names. Suspected attributes give caution. */
// prettier-ignore
export const ALLERGY_CLASSES: [names: string, attributes: FoodAttribute[], foodWords?: string, suspectedAttributes?: FoodAttribute[]][] = [
  ['milk|dairy|cows milk|milk protein|casein|whey|cmpa|cheese', ['milk'], '', ['possibleDairy']],
  ['lactose|lactase', ['lactose'], '', ['unspecified']],
  ['egg|egs|egss|egg white|albumin', ['egg']],
  ['fish|finned fish', ['fish']],
  ['shellfish|shell fish', ['crustacean', 'mollusc']],
  ['seafood|sea food', ['fish', 'crustacean', 'mollusc']],
  ['crustacean|crustacea', ['crustacean']],
  ['mollusc|mollusk|bivalve', ['mollusc']],
  ['nut', ['treeNut', 'peanut']],
  ['tree nut', ['treeNut']],
  ['peanut|groundnut|ground nut|arachis|pnut', ['peanut'], '', ['lupin']],
  ['wheat', ['wheat']],
  ['gluten|coeliac|celiac|sprue|ncgs', ['gluten']],
  ['soy|soya|soja|soy lecithin', ['soy']],
  ['lupin|lupine', ['lupin'], '', ['peanut']],
  ['sulphite|sulfite|sulphur dioxide|sulfur dioxide|metabisulphite|metabisulfite', ['sulphite']],
  ['fructose', ['fructose']],
  ['fructan', ['fructans']],
  ['sorbitol|polyol|sugar alcohol', ['sorbitol', 'mannitol', 'addedPolyols']],
  ['caffeine', ['caffeine']],
  ['alcohol', ['alcohol', 'traceAlcohol']],
  ['red meat|alpha gal|mammal meat|mammalian meat', ['redMeat'], 'beef|pork|lamb|rabbit|gelatine'],
  ['meat', ['meat']],
  ['animal product|animal protein', ['meat', 'fish', 'crustacean', 'mollusc', 'milk', 'egg']],
  ['bee product', [], 'honey'],
  ['poultry', [], 'chicken|turkey|duck|goose|quail'],
  ['spicy|chilli|chili|capsaicin', ['hotSpice'], 'chilli|paprika'],
  // Sugary products are often sweetened with corn syrup.
  ['corn|maize|sweetcorn', [], 'corn|sweetcorn|cornmeal', ['sugary']],
  ['chocolate|cocoa', [], 'cocoa'],
  ['coffee', [], 'coffee|espresso'],
  ['pepper', [], 'pepper|paprika', ['hotSpice']],
  ['peppers|bell pepper|capsicum', [], 'bell pepper|poblano|paprika', ['hotSpice']],
  ['legume|pulse', ['pulse', 'peanut', 'soy', 'lupin'], 'bean|pea|lentil|chickpea|carob|fenugreek'],
  ['pea protein', [], 'pea'],
  ['sunflower seed', [], 'sunflower'],
  ['nightshade', [], 'tomato|potato|aubergine|bell pepper|chilli|paprika|tomatillo|poblano|goji'],
  ['onion', [], 'onion|shallot|leek|chives', ['variableSeasonings']],
  ['orange', [], 'orange|mandarin'],
  ['seed', ['sesame'], 'seed|flaxseed'],
  ['allium', [], 'onion|garlic|leek|shallot|chives'],
  ['citrus|citrus fruit', [], 'orange|lemon|lime|grapefruit|mandarin|pomelo|kumquat'],
  ['stone fruit', [], 'peach|nectarine|plum|apricot|cherry'],
  ['berry', [], 'berry|strawberry|raspberry|blueberry|blackberry|cranberry|gooseberry|blackcurrant'],
  ['melon', [], 'cantaloupe|honeydew|watermelon'],
  ['fungi', [], 'mushroom|quorn|yeast'],
  ['mushroom', [], 'mushroom|quorn'],
  ['bean', [], 'bean|soybeans', ['pulse']],
  ['beef', [], 'beef|veal|bison'],
  ['peach|nectarine', [], 'peach|nectarine'],
  ['grape', [], 'grape|balsamic'],
  ['banana', [], 'banana|plantain'],
  ['squash|gourd', [], 'squash|pumpkin|courgette|gourd'],
  ['brassica|cruciferous|cruciferous vegetables', [], 'broccoli|cauliflower|cabbage|kale|brussels sprouts|pak choi|greens|kohlrabi|turnip|swede|radish|rocket|watercress'],
];

/** Medicines that the IBD medicine list lacks, and environmental allergens. */
export const NON_FOOD_ALLERGENS = `
penicillin|pcn|amoxicillin|augmentin|co amoxiclav|antibiotic|sulfa|sulpha|sulfonamide|sulphonamide|bactrim|septra|septrin|trimethoprim|cephalosporin|keflex|nitrofurantoin|macrolide|quinolone
aspirin|asa|ibuprofen|advil|motrin|nurofen|naproxen|aleve|diclofenac|nsaid|anti inflammatory|codeine|morphine|tramadol|fentanyl|opioid|opiate|percocet|vicodin|demerol|dilaudid|benadryl|antihistamine
steroid|biologic|thiopurine|statin|ace inhibitor|insulin|heparin|warfarin|metformin|metoclopramide|reglan|compazine|ondansetron|zofran|gabapentin|anaesthetic|anesthetic|anaesthesia|anesthesia|vaccine
iodine|contrast|contrast dye|gadolinium|chlorhexidine|latex|rubber|adhesive|plaster|tape|band aid|bandage|elastoplast|nickel|metal|wool|lanolin|perfume|fragrance|detergent|soap|hair dye|cosmetics|chlorine|smoke
pollen|hay fever|hayfever|seasonal|environmental|grass|tree|birch|oak|ragweed|weed|poison ivy|dust|mite|mould|mold|cat|dog|horse|pet|animal|dander|fur|hair|feather|bee|wasp|hornet|ant|insect|mosquito|cockroach|sting|venom|sun|sunlight
none|nil|nothing|na|nka|nkda|nkfa`;

export const MEDICINE_SUFFIX_PATTERN =
  /^ce(f|ph)[a-z]{4,}$|(cillin|m[yi]cin|cycline|floxacin|azole|mab|tinib|pril|sartan|statin|olol|caine|codone|profen|azepam|azepine)$/;

/** Words that describe an allergy without naming its cause. */
export const ALLERGY_FILLERS = `
allergy|allergic|allergen|intolerance|intolerant|sensitivity|sensitive|hypersensitivity|disease|syndrome|reaction|react|malabsorption|free|avoid|cant|cannot|known|suspected|possible|confirmed
severe|severely|mild|moderate|serious|slight|all|every|other|most|kind|type|product|based|containing|trace|protein|raw|cooked|non|including|especially|eg|etc|general|local|house|iv|ct
anaphylaxis|anaphylactic|shock|epipen|epi pen|carry|rash|hives|itching|itchy|swelling|swell|throat|mouth|lip|skin|vomiting|nausea|sick|diarrhoea|diarrhea|bloating|cramp|pain|asthma|wheeze|pancreatitis|headache|migraine
cause|caused|give|gave|make|get|since|child|childhood|drug|medicine|medication|tablet|pill|infusion|injection|glove|food`;
