import type { ReactElement } from 'react';
import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import Banner from '../Banner';
import Button from '../Button';
import NotificationsBlockedNotice from '../NotificationsBlockedNotice';

/** Renders nothing while the phone allows both notifications and exact alarms. */
export default function ReminderPermissionNotice(): ReactElement | null {
  const permissions = useReminderPermissions();
  if (!permissions.canNotify) return <NotificationsBlockedNotice permissions={permissions} />;
  if (permissions.canUseExactAlarms) return null;
  return (
    <Banner
      tone="caution"
      icon="alarm"
      title="Reminders may arrive late"
      message="Your phone is blocking exact alarms. Allow “Alarms & reminders” for Evengut to get them on time."
    >
      <Button label="Allow exact alarms" onPress={permissions.allowExactAlarms} />
    </Banner>
  );
}
