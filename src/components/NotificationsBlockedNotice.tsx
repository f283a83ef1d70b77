import type { ReactElement } from 'react';
import type { ReminderPermissions } from '../hooks/useReminderPermissions';
import Banner from './Banner';
import Button from './Button';

export default function NotificationsBlockedNotice({
  permissions,
}: {
  permissions: ReminderPermissions;
}): ReactElement | null {
  if (permissions.canNotify) return null;
  return (
    <Banner
      tone="caution"
      icon="bell-off-outline"
      title="Notifications are blocked"
      message="Your phone won't show reminders until you allow notifications for Evengut."
    >
      <Button label="Allow notifications" onPress={permissions.allowNotifications} />
    </Banner>
  );
}
