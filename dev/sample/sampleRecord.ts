import type { RecordData, RecordKind } from '../../domain/records';
import type { FlareStatus } from '../../domain/records/kinds/profile';
import type { LocalDate } from '../../domain/time/localTime';

export type SampleRecord = {
  [Kind in RecordKind]: { kind: Kind; id?: string; data: RecordData<Kind> };
}[RecordKind];

export interface SampleDay {
  date: LocalDate;
  daysAgo: number;
  flareStatus: FlareStatus;
  /** A deterministic pseudo-random number from 0 to 1. */
  noise: number;
}
