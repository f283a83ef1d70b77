import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../src/ports/haptics';

const PULSE_INTERVAL_MS = 220;
// The user asked for these cues in the app, so Android's touch-feedback setting does not apply.
const TRIGGER_OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

export const haptics: Haptics = {
  playPulses(pulseCount) {
    for (let index = 0; index < pulseCount; index++) {
      setTimeout(() => trigger('impactHeavy', TRIGGER_OPTIONS), index * PULSE_INTERVAL_MS);
    }
  },
};
