import { useEffect, useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToastOnError } from '../useAction';

interface WeightReminder {
  /** The reminder is on, but the phone does not allow notifications. */
  isBlocked: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function useWeightReminder(isEnabled: boolean): WeightReminder {
  const { store, reminders } = useAccount();
  const { notifier, clock, crashReporter } = usePorts();
  const [canNotify, setCanNotify] = useState(true);

  useEffect(() => {
    function refreshPermission(): void {
      notifier.getPermissions().then(
        permissions => setCanNotify(permissions.canNotify),
        error => crashReporter.report(error),
      );
    }
    refreshPermission();
    // The clock also ticks on return from the system settings.
    return clock.subscribe(refreshPermission);
  }, [notifier, clock, crashReporter]);

  return {
    isBlocked: isEnabled && !canNotify,
    setEnabled: useToastOnError(async isReminderEnabled => {
      if (isReminderEnabled) setCanNotify((await notifier.requestPermissions()).canNotify);
      await store.upsert('weightSettings', { isReminderEnabled });
      await reminders.rescheduleAll();
    }),
    openSystemSettings: useToastOnError(() => notifier.openSystemSettings('notifications')),
  };
}
