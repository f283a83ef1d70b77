import type { RecordData } from '../../domain/records';
import type { Infusion, Medication } from '../../domain/records/kinds/dailyCare';
import type { Profile } from '../../domain/records/kinds/profile';
import type { LocalDate } from '../../domain/time/localTime';
import type { WeightSeries } from './weight.type';

/** Lists are newest first. `symptoms`, `eims` and `weightSeries` start at `from`. */
export interface ClinicSummary {
  profile: Profile;
  from: LocalDate;
  today: LocalDate;
  medications: Medication[];
  infusions: Infusion[];
  symptoms: RecordData<'symptom'>[];
  eims: RecordData<'eim'>[];
  weightSeries: WeightSeries;
}
