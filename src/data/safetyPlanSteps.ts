import type { IconName } from '../components/Icon';

export type SafetyPlanStep = { title: string; hint: string; icon: IconName } & (
  | { type: 'text'; field: 'warningSigns' | 'ownStrategies' | 'distractions' | 'saferSurroundings' }
  | { type: 'contacts'; field: 'supporters' | 'professionals'; contactNoun: string }
);

export const SAFETY_PLAN_STEPS: SafetyPlanStep[] = [
  {
    type: 'text',
    field: 'warningSigns',
    title: "How I know I'm slipping",
    hint: 'Thoughts, moods or moments, such as sleepless nights on steroids or ignoring messages.',
    icon: 'weather-cloudy-alert',
  },
  {
    type: 'text',
    field: 'ownStrategies',
    title: 'What steadies me',
    hint: 'Things you can do alone, even from bed: a heat pad, slow breathing, a familiar show.',
    icon: 'anchor',
  },
  {
    type: 'text',
    field: 'distractions',
    title: 'Company that lifts me',
    hint: "People or places that take your mind off things. You don't have to tell them why.",
    icon: 'coffee-outline',
  },
  {
    type: 'contacts',
    field: 'supporters',
    contactNoun: 'Person',
    title: 'Who I can tell',
    hint: 'People you could ring and say "I\'m not okay".',
    icon: 'account-heart-outline',
  },
  {
    type: 'contacts',
    field: 'professionals',
    contactNoun: 'Professional',
    title: 'Trained help I can call',
    hint: 'Your doctor, IBD nurse, therapist or local crisis team.',
    icon: 'doctor',
  },
  {
    type: 'text',
    field: 'saferSurroundings',
    title: 'Making home safer',
    hint: 'What you could put out of reach, or ask someone to look after for a while.',
    icon: 'home-heart',
  },
];
