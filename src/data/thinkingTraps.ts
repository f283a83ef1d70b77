import type { ThinkingTrap } from '../../domain/records/kinds/mind';

interface TrapContent {
  name: string;
  meaning: string;
  example: string;
  /** A question that helps to write a balanced thought without the AI. */
  prompt: string;
}

export const THINKING_TRAPS: Record<ThinkingTrap, TrapContent> = {
  allOrNothing: {
    name: 'All or nothing',
    meaning: 'Seeing only perfect or ruined.',
    example: 'I left early, so the whole evening was wasted.',
    prompt: 'What lies between perfect and ruined here? Which part still counted?',
  },
  catastrophising: {
    name: 'Jumping to the worst',
    meaning: 'Assuming you could never cope.',
    example: 'If my bag leaks at work, I can never go back.',
    prompt:
      'The fear may be realistic. If it did happen, what would you do first, and who would help?',
  },
  fortuneTelling: {
    name: 'Fortune telling',
    meaning: 'Treating a guess about the future as settled.',
    example: 'That drug failed, so the next one will too.',
    prompt: 'What do you know today, and what is still open?',
  },
  mindReading: {
    name: 'Mind reading',
    meaning: 'Deciding what others think without asking.',
    example: "They all think I'm faking the tiredness.",
    prompt: 'What did they actually say or do? What else could it have meant?',
  },
  overgeneralising: {
    name: 'Always and never',
    meaning: 'Turning one event into a rule.',
    example: 'One date went badly. Nobody will accept my stoma.',
    prompt: 'Can you think of one time, or one person, that was different?',
  },
  labelling: {
    name: 'Harsh labels',
    meaning: 'Summing yourself up in one word.',
    example: "I slept all afternoon. I'm useless.",
    prompt: 'How would you describe what happened, without the label?',
  },
  selfBlame: {
    name: 'Blaming myself',
    meaning: 'Owning what you could not control.',
    example: 'I caused this flare by getting stressed.',
    prompt: 'How much of this was the illness? Would you blame a friend for it?',
  },
  otherBlame: {
    name: 'Blaming others',
    meaning: 'Putting all of it on one person.',
    example: 'My week is ruined because she picked that restaurant.',
    prompt:
      'Your anger may be fair. What else played a part, and what could you ask for next time?',
  },
  shoulds: {
    name: 'Shoulds',
    meaning: 'Rules that ignore how you are.',
    example: 'I should keep up, flare or no flare.',
    prompt: 'What would be fair to expect of someone who feels as you do today?',
  },
  emotionalReasoning: {
    name: 'Feelings as facts',
    meaning: 'Taking a feeling as proof.',
    example: 'I feel embarrassed, so I must be disgusting.',
    prompt: 'The feeling is real. What would someone who cares about you say the facts are?',
  },
  magnifying: {
    name: 'Zooming in on the bad',
    meaning: 'Letting one moment fill the picture.',
    example: 'All that mattered at the wedding was my dash to the toilet.',
    prompt: 'That part was hard. What else happened that belongs in the picture?',
  },
  minimising: {
    name: 'Brushing off the good',
    meaning: 'Not counting what you managed.',
    example: 'I got through the colonoscopy, but anyone could.',
    prompt: 'What did it take for you to do that, with everything else going on?',
  },
};

/** For a thought with no trap in it. */
export const REALISTIC_THOUGHT_PROMPT =
  'Some thoughts hurt because they are true. What would you say to a friend facing this, and what could make it a little easier?';
