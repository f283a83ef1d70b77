import type { AffirmationTheme } from '../../domain/mind/affirmationDeck';
import type { BreathingPhase } from '../../domain/mind/breathing';
import type { BreathingExercise, Feeling, Mood } from '../../domain/records/kinds/mind';
import type { IconName } from '../components/Icon';
import type { Option } from '../types/option.type';

interface IconLabel {
  label: string;
  icon: IconName;
}

export const MOODS: Record<Mood, IconLabel> = {
  good: { label: 'Okay', icon: 'emoticon-happy-outline' },
  tired: { label: 'Worn out', icon: 'sleep' },
  anxious: { label: 'Anxious', icon: 'weather-windy' },
  low: { label: 'Low', icon: 'emoticon-sad-outline' },
  ashamed: { label: 'Ashamed', icon: 'eye-off-outline' },
  unsafe: { label: "Can't cope", icon: 'lifebuoy' },
};

export const FEELING_OPTIONS: Option<Feeling>[] = [
  { value: 'anxious', label: 'Anxious' },
  { value: 'sad', label: 'Sad' },
  { value: 'ashamed', label: 'Ashamed' },
  { value: 'angry', label: 'Angry' },
  { value: 'guilty', label: 'Guilty' },
  { value: 'lonely', label: 'Lonely' },
  { value: 'overwhelmed', label: 'Overwhelmed' },
  { value: 'hopeless', label: 'Hopeless' },
];

export const BREATHING_OPTIONS: Option<BreathingExercise>[] = [
  {
    value: 'belly',
    label: 'Belly breathing',
    description: 'In for 4, out for 6, no holds',
    icon: 'waves',
  },
  {
    value: 'box',
    label: 'Box',
    description: 'In, hold, out, hold, 4 each',
    icon: 'square-rounded-outline',
  },
  {
    value: 'fourSevenEight',
    label: '4-7-8',
    description: 'In for 4, hold for 7, out for 8',
    icon: 'weather-night',
  },
  {
    value: 'custom',
    label: 'My own pattern',
    description: 'Set each count yourself',
    icon: 'tune-variant',
  },
  { value: 'urgency', label: 'One minute for urgency', icon: 'timer-sand' },
];

export const BREATH_STEP_LABELS: Record<BreathingPhase['step'], string> = {
  inhale: 'Breathe in',
  holdFull: 'Hold',
  exhale: 'Breathe out',
  holdEmpty: 'Hold empty',
  rest: 'Breathe naturally',
};

export const CALM_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Very tense' },
  { value: 2, label: 'Tense' },
  { value: 3, label: 'In between' },
  { value: 4, label: 'Calm' },
  { value: 5, label: 'Very calm' },
];

export const AFFIRMATION_THEMES: Record<AffirmationTheme, IconLabel> = {
  own: { label: 'My own', icon: 'feather' },
  flare: { label: 'Flare days', icon: 'weather-pouring' },
  fatigue: { label: 'Fatigue', icon: 'sleep' },
  urgency: { label: 'Urgency', icon: 'timer-sand' },
  body: { label: 'Body and stoma', icon: 'flower-outline' },
  treatment: { label: 'Treatment days', icon: 'iv-bag' },
  work: { label: 'Work and study', icon: 'briefcase-outline' },
  relationships: { label: 'Relationships', icon: 'account-heart-outline' },
  caregivers: { label: 'For caregivers', icon: 'hand-heart-outline' },
  remission: { label: 'Steadier days', icon: 'white-balance-sunny' },
};
