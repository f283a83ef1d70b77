import type { Clock } from '../../../src/ports/clock';
import { createPersistedValue } from './persistedValue';

const TICK_INTERVAL_MS = 30_000;
const offsetMs = createPersistedValue('clockOffsetMs', 0);

export const clock: Clock & { setTime(time: string | number): void } = {
  now: () => new Date(Date.now() + offsetMs.get()),
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    const unsubscribe = offsetMs.subscribe(() => listener());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
  setTime: time => offsetMs.set(new Date(time).getTime() - Date.now()),
};
