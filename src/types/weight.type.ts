import type { IllnessPeriod } from '../../domain/flare';
import type { WeightSettings, WeightUnit } from '../../domain/records/kinds/weight';
import type { LocalDate, LocalDateTime } from '../../domain/time/localTime';
import type { Reading, WeightPoint } from '../../domain/weight/reading';
import type { WeightSummary } from '../../domain/weight/summary';

export interface WeightPreferences extends WeightSettings {
  unit: WeightUnit;
}

export interface WeightOverview extends WeightSummary {
  firstAt: LocalDateTime;
}

/** Everything that the chart shows between two dates. */
export interface WeightSeries {
  from: LocalDate;
  to: LocalDate;
  readings: Reading[];
  trend: WeightPoint[];
  periods: IllnessPeriod[];
}

export interface PastImport {
  importedAtMs: number;
  recordIds: string[];
}

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
