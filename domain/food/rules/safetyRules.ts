import { GUIDANCE } from './guidance';
import type { FoodRule } from './rule.type';

/** Medicine interactions and infection risks. My foods never eases these. */
export const SAFETY_RULES: FoodRule[] = [
  {
    attributes: ['toxic'],
    ratings: { always: 'avoid' },
    reason: 'this is poisonous. If any was swallowed, get emergency advice now.',
    guidance: GUIDANCE.practice,
  },
  {
    attributes: ['grapefruit'],
    ratings: { grapefruitSensitive: 'avoid', tofacitinib: 'caution' },
    reason: 'grapefruit and its relatives can raise the level of your medicine in the blood.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['grapefruit'],
    ratings: { unidentifiedMedicine: 'caution' },
    reason: "this affects many medicines, so ask a pharmacist about the one that we don't know.",
    guidance: GUIDANCE.practice,
  },
  {
    attributes: ['alcohol'],
    ratings: { alcoholReactive: 'avoid' },
    reason: 'alcohol can make you very sick with your antibiotic, and for three days after it.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['traceAlcohol'],
    ratings: { alcoholReactive: 'caution' },
    reason: 'this can hold a little alcohol, which reacts with your antibiotic.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['alcohol'],
    ratings: { methotrexate: 'caution' },
    reason:
      'ask your team about a limit, because alcohol strains the liver along with your medicine.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['calcium'],
    ratings: { ciprofloxacin: 'caution' },
    reason:
      'leave the gap that the leaflet gives, because minerals such as calcium block the uptake of your antibiotic.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['stJohnsWort'],
    ratings: { always: 'caution', grapefruitSensitive: 'avoid', tofacitinib: 'avoid' },
    reason: 'ask a pharmacist first, because this herb weakens many medicines.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['supplement'],
    ratings: { always: 'caution' },
    reason:
      'this can upset the gut or affect medicines, so ask a pharmacist unless your team advised it.',
    guidance: GUIDANCE.practice,
  },
  {
    attributes: ['tyramine'],
    ratings: { ozanimod: 'caution' },
    reason:
      'aged and fermented foods hold tyramine, which may raise blood pressure with your medicine.',
    guidance: GUIDANCE.medicine,
  },
  {
    attributes: ['highInfectionRisk'],
    ratings: { always: 'avoid' },
    reason: 'a high risk of food poisoning, which can set off a flare.',
    guidance: GUIDANCE.practice,
  },
  {
    attributes: ['rawAnimal', 'rawFish', 'listeria'],
    ratings: { immunosuppressant: 'avoid' },
    reason: 'this can carry infections that are harder to fight on your medicine.',
    guidance: GUIDANCE.infection,
    gentlerTip: 'Choose a version that is cooked until steaming hot.',
  },
  {
    attributes: ['rawFish', 'listeria'],
    ratings: { unidentifiedMedicine: 'caution' },
    reason:
      "this can carry infections, so ask a pharmacist if the medicine that we don't know lowers your immunity.",
    guidance: GUIDANCE.practice,
  },
  {
    attributes: ['undercooked'],
    ratings: { immunosuppressant: 'caution' },
    reason: 'not always fully cooked or pasteurised, which matters on your medicine.',
    guidance: GUIDANCE.infection,
    gentlerTip: 'Check that it is pasteurised or cooked right through.',
  },
  {
    attributes: ['rawAnimal'],
    ratings: { always: 'caution' },
    reason: 'raw or rare animal food can carry gut infections.',
    guidance: GUIDANCE.practice,
    gentlerTip: 'Have it cooked right through.',
  },
  {
    attributes: ['rawStarch'],
    ratings: { always: 'caution' },
    reason: 'raw flour, pulses and potato can make you ill.',
    guidance: GUIDANCE.practice,
    gentlerTip: 'Have it cooked right through.',
  },
  {
    attributes: ['rawFish'],
    ratings: { flare: 'caution' },
    reason: 'raw fish can carry gut infections, which hit harder in a flare.',
    guidance: GUIDANCE.practice,
    gentlerTip: 'Choose cooked fish for now.',
  },
  {
    attributes: ['unspecified', 'substitutes', 'seasoned'],
    ratings: { foodAllergy: 'caution' },
    reason: 'recipes differ a lot, so check the label or ask about your allergy.',
    guidance: GUIDANCE.allergen,
  },
  {
    attributes: ['guessedSpelling'],
    ratings: { always: 'caution' },
    reason: "this is our guess at the spelling. If you meant another food, it hasn't been checked.",
    guidance: GUIDANCE.practice,
  },
];
