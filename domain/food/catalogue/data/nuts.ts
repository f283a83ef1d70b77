import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const NUTS: CatalogueSection[] = [
  { portion: 'a small handful (30 g)', swaps: 'peanut butter, rice cakes, banana, pretzels, cheddar', tags: ['hardPieces'], ingredients: [
    ['peanuts|groundnuts|monkey nuts|moongphali|pea nuts|beer nuts|goobers|spanish peanuts', 'peanut'],
    ['almonds|badam|marcona almonds|blue diamond|marcona', 'treeNut', 'gos', 'low:10 nuts'],
    ['cashews|cashew nuts|kaju', 'treeNut', 'gos', 'fructans'],
    ['walnuts|akhrot', 'treeNut'],
    ['pecans|pecan nuts', 'treeNut', 'fatty'],
    ['hazelnuts|filberts|hazel nuts', 'treeNut', 'gos', 'low:10 nuts'],
    ['pistachios|pistachio nuts|pista', 'treeNut', 'gos', 'fructans'],
    ['macadamias|macadamia nuts', 'treeNut', 'fatty'],
    ['Brazil nuts|brazils', 'treeNut'],
    ['pine nuts', 'treeNut'],
    ['tiger nuts'],
    ['chestnuts', 'may:treeNut'],
    ['coconut|desiccated coconut|nariyal|coco nut|coconut meat|coconut chips', 'may:sulphite', 'sorbitol', 'low:30 g'],
    ['sesame seeds|sesame|til|benne|gomashio|gomasio|gingelly', 'sesame'],
    ['sunflower seeds|sunflower|sunflower kernels'],
    ['pumpkin seeds|pepitas|melon seeds'],
    ['chia seeds|chia|basil seeds|sabja'],
    ['flaxseed|flax|flax seeds|linseed|flaxmeal'],
    ['hemp seeds|hemp|hemp hearts'],
    ['poppy seeds|nigella seeds|kalonji|fennel seeds|saunf|caraway seeds'],
  ], dishes: [
    ['mixed nuts|nuts|tree nuts|nut mix|ground nuts|nut clusters|planters', 'peanuts, almonds, cashews, walnuts'],
    ['mixed seeds|seeds', 'sunflower seeds, pumpkin seeds, flaxseed, ?sesame seeds'],
    ['trail mix|gorp|student mix', 'mixed nuts, raisins, ?chocolate, ?mixed seeds, ?~coconut', 'variableFruit'],
  ] },
  { portion: 'a tablespoon', swaps: 'peanut butter, sunflower butter, cream cheese, seedless jam, maple syrup', dishes: [
    ['peanut butter|pb|smooth peanut butter|creamy peanut butter|pb2|peanut powder|pbfit|p butter|pnut butter|jif|skippy', 'strained:peanuts'],
    ['crunchy peanut butter|chunky peanut butter', 'peanuts'],
    ['almond butter|creamy almond butter', 'strained:almonds', 'may:peanut'],
    ['cashew butter', 'strained:cashews', 'may:peanut'],
    ['nut butter|hazelnut butter|walnut butter|pistachio butter|pecan butter|justins', 'strained:almonds, strained:peanuts'],
    ['sunflower butter|sunbutter|sunflower seed butter|sun butter|seed butter|pumpkin seed butter', 'strained:sunflower seeds'],
    ['tahini|sesame paste', 'strained:sesame seeds'],
    ['ground almonds|almond flour|almond meal', 'ground:almonds'],
    ['chocolate hazelnut spread|nutella|hazelnut spread|chocolate spread', 'strained:hazelnuts, chocolate'],
    ['coconut milk|coconut cream', 'strained:coconut', 'fatty', 'sorbitol', 'low:a quarter of a cup'],
    ['coconut flour', 'ground:coconut', 'fructans', 'tenderFibre'],
  ] },
];
