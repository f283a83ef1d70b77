import type { FoodAttribute } from './catalogue';

export type Situation =
  | 'remission'
  | 'mild'
  | 'flare'
  | 'lowResidue'
  | 'lowFodmap'
  | 'vegetarian'
  | 'stricture'
  | 'stoma'
  | 'pouch'
  | 'uc';

export interface FoodRule {
  reason: string;
  caution: Situation[];
  avoid: Situation[];
}

export const FOOD_RULES: Record<FoodAttribute, FoodRule> = {
  coarse: {
    reason: 'has tough pieces that pass through undigested',
    caution: ['mild', 'stoma', 'pouch'],
    avoid: ['flare', 'lowResidue', 'stricture'],
  },
  rawOrPeel: {
    reason: 'has skins or raw fibre that can add cramps and trips to the toilet',
    caution: ['mild', 'flare', 'stoma', 'pouch'],
    avoid: ['lowResidue', 'stricture'],
  },
  wholegrainOrPulse: {
    reason: 'is high in bulky fibre',
    caution: ['flare', 'stoma', 'pouch'],
    avoid: ['lowResidue', 'stricture'],
  },
  highFodmap: {
    reason: 'is high in FODMAPs at a usual serving',
    caution: [],
    avoid: ['lowFodmap'],
  },
  deepFried: {
    reason: 'is deep-fried, and that much fat can loosen stools',
    caution: ['remission', 'mild'],
    avoid: ['flare'],
  },
  hotSpice: {
    reason: 'is hot enough to speed up the gut and sting',
    caution: ['mild', 'lowResidue', 'stoma', 'pouch'],
    avoid: ['flare'],
  },
  caffeineOrFizz: {
    reason: 'has caffeine or fizz, which can add urgency and wind',
    caution: ['mild', 'flare', 'lowResidue', 'stoma', 'pouch'],
    avoid: [],
  },
  alcohol: {
    reason: 'contains alcohol, which irritates the gut',
    caution: ['remission', 'mild'],
    avoid: ['flare'],
  },
  processedMeat: {
    reason: 'is processed meat, which IBD guidance suggests limiting',
    caution: ['remission', 'mild', 'flare'],
    avoid: [],
  },
  redMeat: {
    reason: 'is red meat, and eating less of it may help in ulcerative colitis',
    caution: ['uc'],
    avoid: [],
  },
  meatOrFish: { reason: 'does not fit your vegetarian diet', caution: [], avoid: ['vegetarian'] },
  unpasteurised: {
    reason: 'can carry gut infections',
    caution: [],
    avoid: ['remission', 'mild', 'flare'],
  },
};
