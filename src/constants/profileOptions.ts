import type {
  Diagnosis,
  DietType,
  FlareStatus,
  GutFactor,
  Sex,
} from '../../domain/records/kinds/profile';
import type { Option } from '../types/option.type';

export const DIAGNOSIS_OPTIONS: Option<Diagnosis>[] = [
  { value: 'crohns', label: "Crohn's disease" },
  { value: 'uc', label: 'Ulcerative colitis' },
  {
    value: 'unspecified',
    label: 'IBD, type unspecified',
    description: 'Unclassified, or still being worked out',
  },
];

export const FLARE_STATUS_OPTIONS: Option<FlareStatus>[] = [
  {
    value: 'remission',
    label: 'Remission',
    description: 'Settled, with few or no symptoms',
    icon: 'white-balance-sunny',
  },
  {
    value: 'mild',
    label: 'Mild',
    description: 'Grumbling, but you can get on with the day',
    icon: 'weather-partly-cloudy',
  },
  {
    value: 'flare',
    label: 'Flare',
    description: 'Symptoms are clearly worse than usual',
    icon: 'weather-pouring',
  },
];

export const DIET_TYPE_OPTIONS: Option<DietType>[] = [
  { value: 'none', label: 'No special diet', icon: 'silverware-fork-knife' },
  {
    value: 'lowFodmap',
    label: 'Low-FODMAP',
    description: 'Fewer fermentable carbohydrates',
    icon: 'barley-off',
  },
  {
    value: 'lowResidue',
    label: 'Low-residue',
    description: 'Little fibre, no skins or seeds',
    icon: 'rice',
  },
  { value: 'vegetarian', label: 'Vegetarian', description: 'No meat or fish', icon: 'leaf' },
  { value: 'other', label: 'Something else', icon: 'dots-horizontal' },
];

export const GUT_FACTOR_OPTIONS: Option<GutFactor>[] = [
  { value: 'stricture', label: 'Stricture', description: 'A narrowed stretch of bowel' },
  { value: 'stoma', label: 'Stoma', description: 'An ileostomy or colostomy' },
  { value: 'pouch', label: 'Pouch', description: 'An internal pouch, such as a J-pouch' },
];

export const SEX_OPTIONS: Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: 'undisclosed', label: 'Prefer not to say' },
];
