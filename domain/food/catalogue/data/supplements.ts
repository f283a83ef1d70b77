import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const SUPPLEMENTS: CatalogueSection[] = [
  { portion: 'ask your IBD team or pharmacist', swaps: 'water', tags: ['substitutes'], dishes: [
    ['vitamins|vit|vitamin d|vit d|vitamin b|vit b|b12|vitamin b12|b complex|vitamin b complex|vitamin c|vit c|vitamin e|vitamin k|folic acid|folate|biotin|d3|k2', '?gelatine'],
    ['vitamin A|vit a|retinol', '?gelatine', 'retinol', 'supplement'],
    ['multivitamin|multivit|multi vitamin|prenatal|centrum|calcium|zinc|airborne|berocca', '?gelatine', 'calcium'],
    ['mineral supplement|iron supplement|iron tablet|iron pill|magnesium|magnesium citrate|magnesium glycinate|potassium|selenium|iron|ferrous sulphate|ferrous sulfate|ferrous fumarate', '?gelatine', 'calcium', 'supplement'],
    ['supplement|creatine|bcaa|amino acids|glutamine|l glutamine|theanine|melatonin|coq10|digestive enzymes|activated charcoal|cbd|cbd oil|butyrate|quercetin|colloidal silver', '?gelatine', 'supplement'],
    ['herbal supplement|ashwagandha|ginseng|ginkgo|maca|milk thistle|valerian|rhodiola|berberine|boswellia|slippery elm|kava|chaga|cordyceps|adaptogen|evening primrose oil|turmeric capsule|echinacea|goldenseal|cats claw|black cohosh|saw palmetto|wormwood|qing dai|peppermint oil', '?gelatine', 'supplement'],
    ['probiotic supplement|probiotic|acidophilus|culturelle|florastor|visbiome|vsl|symprove', '?gelatine', 'supplement', 'may:milk'],
    ['colostrum', '~milk', 'supplement'],
    ['glucosamine|krill oil', '~prawns, ?gelatine', 'supplement'],
    ['algae supplement|spirulina|chlorella|sea moss', '~seaweed', 'supplement'],
    ['greens powder|ag1|athletic greens|super greens|supergreens|amazing grass|greens drink', 'algae supplement, ?inulin, ?pea protein', 'variableFruit', 'variableVegetables'],
  ] },
];
