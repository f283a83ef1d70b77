import { AppState } from 'react-native';
import type { Clock } from '../src/ports/clock';

const TICK_INTERVAL_MS = 30_000;

export const clock: Clock = {
  now: () => new Date(),
  subscribe(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', () => listener());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  },
};
