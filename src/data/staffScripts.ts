import type { PhraseCard } from '../types/phraseCard.type';

export const STAFF_SCRIPTS: PhraseCard[] = [
  {
    title: 'Explain why you ask',
    text: 'I have a bowel condition, and some foods make me ill. Could you help me choose?',
  },
  {
    title: 'Ask what is in a dish',
    text: 'Could you ask the kitchen what is in this dish, including the sauce and marinade?',
  },
  {
    title: 'Ask for it plain',
    text: 'Could I have this grilled or steamed, with no chilli, and the sauce on the side?',
  },
  {
    title: 'Leave out onion and garlic',
    text: 'Can this be made without onion or garlic, including in the stock?',
  },
  {
    title: 'Swap a side',
    text: 'Could I swap the salad for plain rice or well-cooked vegetables?',
  },
  {
    title: 'Ask for a table',
    text: 'Could we have a table near the toilets, please? It is for a medical reason.',
  },
  {
    title: 'Ask for the toilet',
    text: 'I have a medical condition and need a toilet urgently. May I use yours, please?',
  },
];

export function createAllergyScript(allergies: string[]): PhraseCard {
  return {
    title: 'State your allergies',
    text: `I am allergic to: ${allergies.join(', ')}. Please check every ingredient with the kitchen, and keep my food separate.`,
  };
}
