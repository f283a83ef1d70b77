import type { IntervalUnit } from '../../domain/doses/regimen';
import type { Eim, Schedule } from '../../domain/records/kinds/dailyCare';
import type { SymptomMeasure } from '../../domain/symptoms';
import type { Option } from '../types/option.type';

export const WEEKDAY_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
  { value: 3, label: 'Wed' },
  { value: 4, label: 'Thu' },
  { value: 5, label: 'Fri' },
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
];

export const SCHEDULE_TYPE_OPTIONS: Option<Schedule['type']>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Chosen days' },
  { value: 'interval', label: 'Every few days or weeks' },
  { value: 'asNeeded', label: 'As needed' },
];

export const INTERVAL_UNIT_OPTIONS: Option<IntervalUnit>[] = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
];

export const SYMPTOM_MEASURE_OPTIONS: Option<SymptomMeasure>[] = [
  { value: 'stoolCount', label: 'Stools' },
  { value: 'pain', label: 'Pain' },
  { value: 'urgency', label: 'Urgency' },
  { value: 'fatigue', label: 'Fatigue' },
];

export const BLOOD_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'No blood' },
  { value: true, label: 'Blood' },
];

export const BRISTOL_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Pellets', description: 'Hard, separate pellets that are difficult to pass.' },
  { value: 2, label: 'Lumpy', description: 'One firm piece made of lumps.' },
  { value: 3, label: 'Cracked', description: 'Formed, with a cracked surface.' },
  { value: 4, label: 'Smooth', description: 'Formed, smooth and soft.' },
  { value: 5, label: 'Blobs', description: 'Soft, separate pieces with clear edges.' },
  { value: 6, label: 'Mushy', description: 'Mushy, with ragged edges.' },
  { value: 7, label: 'Watery', description: 'All liquid, with nothing solid.' },
];

export const EIM_AREA_OPTIONS: Option<Eim['area']>[] = [
  { value: 'joints', label: 'Joints', icon: 'bone' },
  { value: 'skin', label: 'Skin', icon: 'hand-back-right-outline' },
  { value: 'eyes', label: 'Eyes', icon: 'eye-outline' },
  { value: 'mouth', label: 'Mouth', icon: 'tooth-outline' },
  { value: 'liver', label: 'Liver', icon: 'test-tube' },
  { value: 'other', label: 'Other', icon: 'human' },
];
