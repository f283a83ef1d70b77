import type { CycleNote } from '../../domain/records/kinds/caregiving';
import type { Option } from '../types/option.type';

export const CYCLE_PHASE_OPTIONS: Option<CycleNote['phase']>[] = [
  { value: 'before', label: 'Before period' },
  { value: 'during', label: 'During period' },
  { value: 'between', label: 'Between periods' },
  { value: 'unsure', label: 'Not sure' },
];
