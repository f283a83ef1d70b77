import { useSyncExternalStore } from 'react';
import {
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/time/localTime';
import { usePorts } from '../context/RuntimeContext';

/** Re-renders when the date changes. */
export function useToday(): LocalDate {
  const { clock } = usePorts();
  return useSyncExternalStore(clock.subscribe, () => toLocalDate(clock.now()));
}

/** Re-renders when the minute changes. */
export function useCurrentMinute(): LocalDateTime {
  const { clock } = usePorts();
  return useSyncExternalStore(
    clock.subscribe,
    () => `${toLocalDateTime(clock.now()).slice(0, 16)}:00`,
  );
}
