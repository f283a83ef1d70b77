import { createTapSequence } from '../tapSequence';

export const scenes = [
  { name: 'womens-health', open: createTapSequence("Women's health") },
  { name: 'article', open: createTapSequence("Women's health", /^Your cycle and your gut/) },
  {
    name: 'cycle-notes',
    seed: { historyDays: 40 },
    open: createTapSequence("Women's health", /^Cycle notes/),
  },
  {
    name: 'cycle-note',
    open: createTapSequence("Women's health", /^Cycle notes/, 'Add a note', 'Save'),
  },
  { name: 'pelvic-floor', open: createTapSequence('Pelvic floor') },
  { name: 'timer', open: createTapSequence('Pelvic floor', 'Set up the timer') },
  { name: 'session', open: createTapSequence('Pelvic floor', 'Set up the timer', 'Start') },
];
