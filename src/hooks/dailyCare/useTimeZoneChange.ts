import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import { usePorts, useRuntime } from '../../context/RuntimeContext';
import { useDraft } from '../useDraft';

interface TimeZoneChange {
  timeZone: string;
  /** The zone differs from the last one that the user acknowledged on this phone. */
  hasChanged: boolean;
  /** The zone changed but `Date` kept its offset. Hermes caches it, and React Native never resets it. */
  needsRestart: boolean;
  acknowledgeChange(): void;
}

export function useTimeZoneChange(): TimeZoneChange {
  const { reminders } = useAccount();
  const { clock, locale, crashReporter } = usePorts();
  const timeZone = useSyncExternalStore(clock.subscribe, locale.getTimeZone);
  const offsetMinutes = clock.now().getTimezoneOffset();
  const { zoneAtStart } = useRuntime();
  const {
    value: acknowledgedZone,
    isLoaded,
    setValue: setAcknowledgedZone,
  } = useDraft<string>('timeZone');
  const hasChanged = acknowledgedZone !== undefined && acknowledgedZone !== timeZone;

  useEffect(() => {
    if (isLoaded && acknowledgedZone === undefined) setAcknowledgedZone(timeZone);
  }, [isLoaded, acknowledgedZone, setAcknowledgedZone, timeZone]);

  // The zone can change while the app stays in the foreground.
  useEffect(() => {
    let plannedZone = locale.getTimeZone();
    return clock.subscribe(() => {
      if (locale.getTimeZone() === plannedZone) return;
      plannedZone = locale.getTimeZone();
      reminders.rescheduleAll().catch(error => crashReporter.report(error));
    });
  }, [clock, locale, reminders, crashReporter]);

  return {
    timeZone,
    hasChanged,
    needsRestart: timeZone !== zoneAtStart.timeZone && offsetMinutes === zoneAtStart.offsetMinutes,
    acknowledgeChange: () => setAcknowledgedZone(timeZone),
  };
}
