import type { RecordData } from '../records';

export interface ReminderPreferences {
  areDoseRemindersEnabled: boolean;
  areDrugNamesOnLockScreen: boolean;
}

/** Applies the defaults: reminders are on, and drug names stay off the lock screen. */
export function resolveReminderPreferences(
  preferences: RecordData<'preferences'> | undefined,
): ReminderPreferences {
  return {
    areDoseRemindersEnabled: preferences?.areDoseRemindersEnabled ?? true,
    areDrugNamesOnLockScreen: preferences?.areDrugNamesOnLockScreen ?? false,
  };
}
