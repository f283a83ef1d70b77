import type { Haptics } from '../../../src/ports/haptics';

const PULSE_AND_GAP_MS = [60, 160];

/** `pulseCounts` records the cues, because most computers cannot vibrate. */
export const haptics: Haptics & { pulseCounts: number[] } = {
  pulseCounts: [],
  playPulses(pulseCount) {
    haptics.pulseCounts.push(pulseCount);
    navigator.vibrate?.(Array.from({ length: pulseCount }, () => PULSE_AND_GAP_MS).flat());
  },
};
