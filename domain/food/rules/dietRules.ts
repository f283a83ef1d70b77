import { GUIDANCE } from './guidance';
import type { FoodRule } from './rule.type';

const LOOSENS_OUTPUT: FoodRule['ratings'] = {
  flare: 'caution',
  stoma: 'caution',
  pouch: 'caution',
};
const STIMULANT: FoodRule['ratings'] = {
  ...LOOSENS_OUTPUT,
  mild: 'caution',
  lowResidue: 'caution',
};

const SYMPTOM_RULES: Omit<FoodRule, 'guidance'>[] = [
  {
    attributes: ['deepFried'],
    ratings: { always: 'caution', stricture: 'caution', flare: 'avoid' },
    reason: 'deep-fried, and that much fat can bring cramps and loose stools.',
    gentlerTip: 'Have it baked, grilled or steamed.',
  },
  {
    attributes: ['fatty'],
    ratings: { ...LOOSENS_OUTPUT, mild: 'caution' },
    reason: 'rich in fat, which can loosen stools.',
    gentlerTip: 'Have a smaller helping, with less oil, cream or cheese.',
  },
  {
    attributes: ['hotSpice'],
    ratings: { ...STIMULANT, flare: 'avoid' },
    reason: 'hot spice can speed up the gut and sting.',
    gentlerTip: 'Ask for it without chilli. Herbs and ginger keep the flavour.',
  },
  {
    attributes: ['mildSpice'],
    ratings: { flare: 'caution' },
    reason: 'even mild spice can irritate in a flare.',
    gentlerTip: 'Go light on the sauce and spices.',
  },
  {
    attributes: ['caffeine'],
    ratings: STIMULANT,
    reason: 'caffeine can add urgency.',
    gentlerTip: 'Choose decaf, or have a small, weak one.',
  },
  {
    attributes: ['fizz'],
    ratings: STIMULANT,
    reason: 'fizz can add wind and bloating.',
    gentlerTip: 'Let it go flat, or choose a still drink.',
  },
  {
    attributes: ['addedPolyols'],
    ratings: { ...STIMULANT, lowFodmap: 'avoid' },
    reason: 'sweeteners such as sorbitol draw water into the bowel.',
    gentlerTip: 'Check the label for sweeteners that end in "-ol".',
  },
  {
    attributes: ['sugary'],
    ratings: LOOSENS_OUTPUT,
    reason: 'a lot of sugar at once can loosen stools.',
    gentlerTip: 'Have a little, after a meal.',
  },
  {
    attributes: ['acidic'],
    ratings: LOOSENS_OUTPUT,
    reason: 'acidic, so it can sting and loosen stools.',
    gentlerTip: 'Dilute it, and have it with food.',
  },
  {
    attributes: ['laxative'],
    ratings: { ...STIMULANT, flare: 'avoid' },
    reason: 'a natural laxative.',
  },
];

export const DIET_RULES: FoodRule[] = [
  ...SYMPTOM_RULES.map(rule => ({ ...rule, guidance: GUIDANCE.flare, isTolerance: true })),
  {
    attributes: ['alcohol'],
    ratings: { always: 'caution', flare: 'avoid' },
    reason: 'alcohol irritates the gut and can loosen stools.',
    guidance: GUIDANCE.flare,
  },
  {
    attributes: ['highFodmap'],
    ratings: { lowFodmap: 'avoid' },
    reason: 'high in FODMAPs at a usual serving.',
    guidance: GUIDANCE.fodmap,
    isTolerance: true,
  },
  {
    attributes: ['moderateFodmap'],
    ratings: { lowFodmap: 'caution' },
    reason: 'low in FODMAPs only in a small serving, and servings add up in a meal.',
    guidance: GUIDANCE.fodmap,
    isTolerance: true,
  },
  {
    attributes: ['seasoned'],
    ratings: { lowFodmap: 'caution' },
    reason: 'sauces, marinades and spice mixes often hold onion or garlic.',
    guidance: GUIDANCE.practice,
    isTolerance: true,
  },
  {
    attributes: ['processedMeat'],
    ratings: { always: 'caution' },
    reason: 'processed meat is best kept for now and then.',
    guidance: GUIDANCE.aga,
  },
  {
    attributes: ['redMeat'],
    ratings: { uc: 'caution' },
    reason: 'eating less red meat may help keep ulcerative colitis settled.',
    guidance: GUIDANCE.aga,
  },
  {
    attributes: ['meat', 'fish', 'crustacean', 'mollusc'],
    ratings: { vegetarian: 'avoid' },
    reason: "not vegetarian, so it doesn't fit the diet you chose.",
    guidance: GUIDANCE.profile,
  },
  {
    attributes: ['animalRennet'],
    ratings: { vegetarian: 'caution' },
    reason: 'usually made with animal rennet, so look for a vegetarian version.',
    guidance: GUIDANCE.profile,
  },
  {
    attributes: ['unspecified'],
    ratings: {
      flare: 'caution',
      stricture: 'caution',
      lowResidue: 'caution',
      lowFodmap: 'caution',
      vegetarian: 'caution',
    },
    reason: 'this depends on what is in it. Add the ingredients for a firmer answer.',
    guidance: GUIDANCE.practice,
  },
];
