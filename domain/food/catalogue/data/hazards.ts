import type { CatalogueSection } from '../food.type';

// prettier-ignore
export const HAZARDS: CatalogueSection[] = [
  { portion: 'none', swaps: 'water', tags: ['toxic'], ingredients: [
    ['poisonous mushroom|death cap|death cap mushroom|destroying angel|fly agaric|toadstool|amanita|false morel|funeral bell|deadly webcap'],
    ['poisonous plant|deadly nightshade|hemlock|foxglove|oleander|buttercup|daffodil|yew berries|holly berries|mistletoe|castor beans|horse chestnut|conker|belladonna|lily of the valley|pokeweed|laburnum|monkshood|wolfsbane|jimsonweed|rhododendron|sweet pea seeds|morning glory seeds|poppy seed tea|poke berries|may apple|wild parsnip|bluebell bulbs'],
    ['rhubarb leaves|tomato leaves|potato leaves|rhubarb leaf|rhubarb greens|tomato stems|elderberry leaves'],
    ['green potato|sprouted potato|potato sprouts|potato shoots|sprouting potato'],
    ['fruit kernels|apricot kernels|apricot seeds|cherry pits|cherry stones|peach pits|apple seeds|cherry kernels|peach kernels|plum kernels|apple pips'],
    ['bitter almonds|wild almonds', 'treeNut'],
    ['raw kidney beans|uncooked kidney beans|undercooked kidney beans|raw red kidney beans'],
    ['raw cassava'],
    ['unripe ackee|raw ackee'],
    ['raw taro'],
    ['raw elderberries|unripe elderberries'],
    ['pufferfish|puffer fish|fugu'],
    ['household chemical|bleach|antifreeze|detergent|tide pod|drain cleaner|poison|rat poison|weed killer|motor oil|engine oil|petrol|gasoline|rubbing alcohol|isopropyl alcohol|methanol|white spirit|hand sanitizer|hand sanitiser|battery|dry ice|lighter fluid|turpentine|kerosene|ammonia|borax|mothball|washing up liquid|fabric softener|dishwasher tablet|slug pellets|pesticide|screenwash'],
  ] },
];
