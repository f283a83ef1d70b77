import type { ReactElement } from 'react';
import { useMindSettings } from '../../hooks/mind/useMindSettings';
import DateTimeField from '../Form/DateTimeField';
import ReminderSwitch from '../Form/ReminderSwitch';

const DEFAULT_TIME = '09:00';

export default function AffirmationReminder(): ReactElement {
  const { settings, saveSettings } = useMindSettings();
  const time = settings.affirmationReminderTime;
  const setTime = (affirmationReminderTime?: string): Promise<void> =>
    saveSettings({ affirmationReminderTime });
  return (
    <>
      <ReminderSwitch
        label="Daily card reminder"
        value={time !== undefined}
        onChange={isEnabled => setTime(isEnabled ? DEFAULT_TIME : undefined)}
      />
      {time !== undefined && (
        <DateTimeField label="Reminder time" mode="time" value={time} onChange={setTime} />
      )}
    </>
  );
}
