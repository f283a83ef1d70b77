export interface Haptics {
  /** Vibrates `pulseCount` times, far enough apart to count with the eyes closed. */
  playPulses(pulseCount: number): void;
}
