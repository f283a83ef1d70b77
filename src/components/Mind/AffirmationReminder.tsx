import type { ReactElement } from 'react';
import { useAffirmationReminder } from '../../hooks/mind/useAffirmationReminder';
import DateTimeField from '../Form/DateTimeField';
import SwitchField from '../Form/SwitchField';

const DEFAULT_TIME = '09:00';

export default function AffirmationReminder(): ReactElement {
  const [time, setTime] = useAffirmationReminder();
  return (
    <>
      <SwitchField
        label="Daily card reminder"
        icon="bell-outline"
        value={time !== undefined}
        onChange={isEnabled => setTime(isEnabled ? DEFAULT_TIME : undefined)}
      />
      {time !== undefined && (
        <DateTimeField label="Reminder time" mode="time" value={time} onChange={setTime} />
      )}
    </>
  );
}
