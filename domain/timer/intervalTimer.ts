export interface TimerPhase {
  durationMs: number;
}

/** Time is read from a clock and never counted in ticks, so late or dropped ticks cause no drift. */
export interface Stopwatch {
  /** Running time before the latest start. */
  accumulatedMs: number;
  /** Undefined while paused. */
  startedAtMs?: number;
}

export interface TimerPosition<Phase extends TimerPhase> {
  phase: Phase;
  phaseIndex: number;
  phaseRemainingMs: number;
  /** Never above `totalMs`. */
  elapsedMs: number;
  totalMs: number;
  isFinished: boolean;
}

export function getElapsedMs({ accumulatedMs, startedAtMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (startedAtMs === undefined ? 0 : Math.max(0, nowMs - startedAtMs));
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs) };
}

export function startStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { ...pauseStopwatch(stopwatch, nowMs), startedAtMs: nowMs };
}

/** Moves the time up to `nowMs` into `accumulatedMs`. A paused stopwatch stays paused. */
export function advanceStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return stopwatch.startedAtMs === undefined ? stopwatch : startStopwatch(stopwatch, nowMs);
}

/** `phases` must not be empty. A finished timer stays on its last phase. */
export function getTimerPosition<Phase extends TimerPhase>(
  phases: readonly Phase[],
  runningMs: number,
): TimerPosition<Phase> {
  const totalMs = phases.reduce((sum, phase) => sum + phase.durationMs, 0);
  const elapsedMs = Math.min(runningMs, totalMs);
  let phaseIndex = 0;
  let phaseEndMs = phases[0].durationMs;
  while (phaseEndMs <= elapsedMs && phaseIndex < phases.length - 1) {
    phaseIndex += 1;
    phaseEndMs += phases[phaseIndex].durationMs;
  }
  return {
    phase: phases[phaseIndex],
    phaseIndex,
    phaseRemainingMs: phaseEndMs - elapsedMs,
    elapsedMs,
    totalMs,
    isFinished: elapsedMs === totalMs,
  };
}
