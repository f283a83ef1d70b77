import type { WeightSettings } from '../records/kinds/weight';
import type { LocalDate } from '../time/localTime';
import type { BodyProfile } from './bmi';
import type { Reading } from './reading';

export type LossResponse = NonNullable<WeightSettings['lossResponse']>;
export type RapidDropResponse = NonNullable<WeightSettings['rapidDropResponse']>;

export interface Drop {
  baseline: Reading;
  latest: Reading;
  kg: number;
  percent: number;
}

export interface LossFinding {
  level: LossResponse['level'];
  latest: Reading;
  /** Undefined when only the BMI is low. */
  drop?: Drop;
  lowBmi?: number;
  /** The user's answer, for as long as it covers this finding. */
  answer?: LossResponse['answer'];
}

export interface RapidDropFinding {
  drop: Drop;
  answer?: RapidDropResponse['answer'];
}

export interface LossWatch {
  loss?: LossFinding;
  rapidDrop?: RapidDropFinding;
  /** Would cause a finding once the user confirms it. */
  readingToConfirm?: Reading;
}

export interface LossWatchContext {
  body: BodyProfile;
  settings: Pick<WeightSettings, 'lossResponse' | 'rapidDropResponse'>;
  today: LocalDate;
}
