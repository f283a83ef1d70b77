import { GUIDANCE } from './guidance';
import type { FoodRule } from './rule.type';

const RULES: Omit<FoodRule, 'guidance'>[] = [
  {
    attributes: ['rawAnimal', 'listeria'],
    ratings: { pregnant: 'avoid' },
    reason: 'this can carry infections that are dangerous in pregnancy.',
  },
  {
    attributes: ['rawFish', 'undercooked'],
    ratings: { pregnant: 'caution' },
    reason: 'not always fully cooked or pasteurised, which matters in pregnancy.',
    gentlerTip: 'Check that it is pasteurised or cooked right through.',
  },
  {
    attributes: ['alcohol'],
    ratings: { pregnant: 'avoid' },
    reason: 'no amount of alcohol is known to be safe in pregnancy.',
  },
  {
    attributes: ['traceAlcohol'],
    ratings: { pregnant: 'caution' },
    reason: 'this can hold a little alcohol, which matters in pregnancy.',
  },
  {
    attributes: ['retinol'],
    ratings: { pregnant: 'avoid' },
    reason: 'liver is very rich in vitamin A, and too much can harm the baby in pregnancy.',
  },
  {
    attributes: ['highMercury'],
    ratings: { pregnant: 'avoid' },
    reason: 'high in mercury, which can harm the baby in pregnancy.',
  },
  {
    attributes: ['caffeine'],
    ratings: { pregnant: 'caution' },
    reason: 'caffeine has a daily limit in pregnancy, so ask your midwife or doctor.',
  },
];

export const PREGNANCY_RULES: FoodRule[] = RULES.map(rule => ({
  ...rule,
  guidance: GUIDANCE.pregnancy,
}));
