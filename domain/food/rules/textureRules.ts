import type { FoodAttribute } from '../catalogue/food.type';
import { GUIDANCE } from './guidance';
import type { FoodRule } from './rule.type';

const COARSE: FoodRule['ratings'] = { mild: 'caution', flare: 'avoid', lowResidue: 'avoid' };
const ROUGH: FoodRule['ratings'] = { mild: 'caution', flare: 'caution', lowResidue: 'avoid' };
const BULKY: FoodRule['ratings'] = { flare: 'caution', lowResidue: 'avoid' };

type TextureRow = [
  FoodAttribute,
  ratings: FoodRule['ratings'],
  description: string,
  gentlerTip: string,
];

// prettier-ignore
const TEXTURES: TextureRow[] = [
  ['hardPieces', COARSE, 'hard pieces', 'Have nuts and seeds as a smooth butter, or leave them out.'],
  ['hulls', COARSE, 'tough hulls', 'Choose corn that is finely milled, such as polenta.'],
  ['driedFruit', COARSE, 'tough dried skins', 'Use soft, peeled or canned fruit in place of dried.'],
  ['stringy', COARSE, 'stringy fibres', 'Leave out stringy pieces, or blend and sieve them.'],
  ['raw', ROUGH, 'raw fibre', 'Cook vegetables until a fork mashes them.'],
  ['skin', ROUGH, 'skins', 'Peel it first.'],
  ['pips', ROUGH, 'small seeds', 'Blend it and sieve out the seeds.'],
  ['pith', ROUGH, 'pith and membranes', 'Cut away the pith, or have it strained.'],
  ['chewy', ROUGH, 'chewy pieces', 'Leave out the chewy pieces, or blend them.'],
  ['gristle', ROUGH, 'tough or gristly meat', 'Choose minced or slow-cooked meat, and trim it well.'],
  ['fibrous', BULKY, 'coarse fibre', 'Trim the stalks and cook it until very soft, or blend it.'],
  ['wholegrain', BULKY, 'wholegrain fibre', 'Choose the white version for now.'],
  ['pulse', BULKY, 'the skins and fibre of pulses', 'Blend pulses smooth and keep the helping small.'],
];

/** Each texture has a stricture rule, a stoma or pouch rule and a symptom rule. */
export const TEXTURE_RULES: FoodRule[] = [
  ...TEXTURES.flatMap(([attribute, ratings, description, gentlerTip]): FoodRule[] => {
    const shared = { attributes: [attribute], gentlerTip };
    return [
      {
        ...shared,
        ratings: { stricture: 'avoid' },
        reason: `${description} can get stuck at a stricture.`,
        guidance: GUIDANCE.stricture,
      },
      {
        ...shared,
        ratings: { stoma: 'caution', pouch: 'caution' },
        reason: `${description} can be hard to pass with a stoma or pouch, so start small and chew well.`,
        guidance: GUIDANCE.stoma,
      },
      {
        ...shared,
        ratings,
        reason: `${description} can add bulk, cramps and trips to the toilet.`,
        guidance: GUIDANCE.flare,
        isTolerance: true,
      },
    ];
  }),
  {
    attributes: ['tenderFibre', 'oftenRaw'],
    ratings: { stricture: 'caution' },
    reason: 'with a stricture, this needs to be soft enough to mash with a fork.',
    guidance: GUIDANCE.stricture,
    gentlerTip: 'Cook it until very soft, and chop it finely.',
  },
  {
    attributes: ['tenderFibre'],
    ratings: { flare: 'caution', lowResidue: 'caution' },
    reason: 'it has some fibre however it is prepared, so keep the helping small.',
    guidance: GUIDANCE.flare,
    isTolerance: true,
  },
  {
    attributes: ['softFibre'],
    ratings: { lowResidue: 'caution' },
    reason: 'soft, but the fibre still counts on a low-residue diet.',
    guidance: GUIDANCE.flare,
    isTolerance: true,
  },
];
