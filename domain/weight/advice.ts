import type { LossFinding } from './lossWatch.type';

export const DEHYDRATION_SIGNS = [
  'Feeling dizzy or light-headed',
  'Strong thirst or a dry mouth',
  'Little urine, or dark urine',
  'Much more diarrhoea or stoma output than usual',
];

export const DEHYDRATION_ADVICE =
  "With a quick drop in weight, these signs need advice today. If you can't reach your IBD team, " +
  "use an urgent care service. If you faint, feel confused or can't keep fluids down, get " +
  'emergency help now.';

export function getLossAdvice({ level, lowBmi }: LossFinding): { title: string; text: string } {
  if (level === 'routine') {
    return {
      title: 'Worth telling your IBD team',
      text: "If you didn't plan that, your IBD team would want to know.",
    };
  }
  return {
    title: 'Contact your IBD team promptly',
    text:
      lowBmi === undefined
        ? "If you didn't plan that, please tell them now rather than at your next appointment."
        : "If they don't already know, please tell them now rather than at your next appointment.",
  };
}
