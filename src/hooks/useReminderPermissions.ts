import { useEffect, useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { usePorts } from '../context/RuntimeContext';
import type { NotificationPermissions } from '../ports/notifier';
import { useToastOnError } from './useAction';

export interface ReminderPermissions extends NotificationPermissions {
  /** Shows the system prompt, which the phone does only while the user has not answered it. */
  requestPermissions(): Promise<void>;
  allowNotifications(): Promise<void>;
  allowExactAlarms(): Promise<void>;
}

export function useReminderPermissions(): ReminderPermissions {
  const { reminders } = useAccount();
  const { notifier, clock, crashReporter } = usePorts();
  const [permissions, setPermissions] = useState({ canNotify: true, canUseExactAlarms: true });

  useEffect(() => {
    function refreshPermissions(): void {
      notifier.getPermissions().then(setPermissions, error => crashReporter.report(error));
    }
    refreshPermissions();
    // The clock also ticks on return from the system settings.
    return clock.subscribe(refreshPermissions);
  }, [notifier, clock, crashReporter]);

  async function requestPermissions(): Promise<NotificationPermissions> {
    const granted = await notifier.requestPermissions();
    setPermissions(granted);
    // iOS discards triggers that were created before the permission was granted.
    if (granted.canNotify && !permissions.canNotify) await reminders.rescheduleAll();
    return granted;
  }

  return {
    ...permissions,
    requestPermissions: useToastOnError(requestPermissions),
    allowNotifications: useToastOnError(async () => {
      const { canNotify } = await requestPermissions();
      if (!canNotify) await notifier.openSystemSettings('notifications');
    }),
    allowExactAlarms: useToastOnError(() => notifier.openSystemSettings('exactAlarms')),
  };
}
