import type { ReactElement } from 'react';
import { useTimeZoneChange } from '../../hooks/dailyCare/useTimeZoneChange';
import Banner from '../Banner';
import Button from '../Button';

const TITLE = 'Your time zone has changed';

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Stays mounted without reminders too, so that it records the time zone from the first launch. */
export default function TimeZoneNotice({
  hasReminders,
}: {
  hasReminders: boolean;
}): ReactElement | null {
  const { timeZone, hasChanged, needsRestart, acknowledgeChange } = useTimeZoneChange();
  if (!hasReminders || !hasChanged) return null;
  if (needsRestart) {
    return (
      <Banner
        tone="caution"
        icon="earth"
        title={TITLE}
        message="Close Evengut fully and open it again, so that your reminders follow local time."
      />
    );
  }
  return (
    <Banner
      icon="earth"
      title={TITLE}
      message={`Reminders now follow local time in ${getCityName(timeZone)}. The gap before your next dose may be shorter or longer than usual, so ask your IBD team or pharmacist if you're unsure.`}
    >
      <Button label="Got it" variant="neutral" onPress={acknowledgeChange} />
    </Banner>
  );
}
