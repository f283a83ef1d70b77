import type { RecordData } from '../records';
import type { Mood, MoodCheckIn } from '../records/kinds/mind';
import type { FlareStatus } from '../records/kinds/profile';
import { getDatePart, type LocalDate } from '../time/localTime';

export interface MoodDay {
  date: LocalDate;
  /** The day's last check-in. Undefined on a day without one. */
  mood?: Mood;
  /** The status at the end of the day. Undefined before the first known one. */
  flareStatus?: FlareStatus;
}

/** Both lists are newest first. `flareChanges` includes the last change before the first date. */
export function buildMoodDays(
  dates: LocalDate[],
  checkIns: MoodCheckIn[],
  flareChanges: RecordData<'flareChange'>[],
): MoodDay[] {
  return dates.map(date => {
    const checkIn = checkIns.find(({ at }) => getDatePart(at) === date);
    const flareChange = flareChanges.find(({ at }) => getDatePart(at) <= date);
    return { date, mood: checkIn?.mood, flareStatus: (flareChange ?? checkIn)?.flareStatus };
  });
}
