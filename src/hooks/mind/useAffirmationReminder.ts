import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useToastOnError } from '../useAction';
import { useMindSettings } from './useMindSettings';

/** The time is `HH:mm`, or undefined while the reminder is off. */
export function useAffirmationReminder(): [
  time: string | undefined,
  setTime: (time: string | undefined) => Promise<void>,
] {
  const { notifier } = usePorts();
  const { settings, saveSettings } = useMindSettings();
  const showToast = useToast();
  const setTime = useToastOnError(async (time: string | undefined) => {
    if (time === undefined || (await notifier.requestPermissions()).canNotify) {
      await saveSettings({ affirmationReminderTime: time });
    } else {
      showToast({
        message: 'Allow notifications to get a reminder.',
        action: { label: 'Settings', onPress: () => notifier.openSystemSettings('notifications') },
      });
    }
  });
  return [settings.affirmationReminderTime, setTime];
}
