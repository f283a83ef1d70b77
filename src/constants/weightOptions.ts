import type { WeightUnit } from '../../domain/records/kinds/weight';
import type { ChartRange } from '../../domain/weight/chartRange';
import type { Option } from '../types/option.type';

export const WEIGHT_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
  { value: 'st', label: 'Stones' },
];

export const CHART_RANGE_OPTIONS: Option<ChartRange>[] = [
  { value: 1, label: '1 mo' },
  { value: 3, label: '3 mo' },
  { value: 6, label: '6 mo' },
  { value: 12, label: '1 yr' },
  { value: 'all', label: 'All' },
];
