import type { ReactElement } from 'react';
import { useReminderPermissions } from '../../hooks/dailyCare/useReminderPermissions';
import Banner from '../Banner';
import Button from '../Button';

/** Renders nothing while the phone allows both notifications and exact alarms. */
export default function ReminderPermissionNotice(): ReactElement | null {
  const { canNotify, canUseExactAlarms, allowNotifications, allowExactAlarms } =
    useReminderPermissions();
  if (!canNotify) {
    return (
      <Banner
        tone="caution"
        icon="bell-off-outline"
        title="Notifications are blocked"
        message="Your phone won't show reminders until you allow notifications for Evengut."
      >
        <Button label="Allow notifications" onPress={allowNotifications} />
      </Banner>
    );
  }
  if (canUseExactAlarms) return null;
  return (
    <Banner
      tone="caution"
      icon="alarm"
      title="Reminders may arrive late"
      message="Your phone is blocking exact alarms. Allow “Alarms & reminders” for Evengut to get them on time."
    >
      <Button label="Allow exact alarms" onPress={allowExactAlarms} />
    </Banner>
  );
}
