import type { TimerPhase } from '../timer/intervalTimer';

export interface PelvicPlan {
  contractSeconds: number;
  relaxSeconds: number;
  repetitionCount: number;
}

interface PelvicPhase extends TimerPhase {
  step: 'prepare' | 'contract' | 'relax';
  /** Counted from 1. */
  repetition: number;
}

export const DEFAULT_PELVIC_PLAN: PelvicPlan = {
  contractSeconds: 3,
  relaxSeconds: 6,
  repetitionCount: 8,
};

export const PELVIC_PLAN_LIMITS: Record<keyof PelvicPlan, { min: number; max: number }> = {
  contractSeconds: { min: 1, max: 20 },
  relaxSeconds: { min: 1, max: 20 },
  repetitionCount: { min: 1, max: 20 },
};

const PREPARE_DURATION_MS = 3000;

export function buildPelvicPhases({
  contractSeconds,
  relaxSeconds,
  repetitionCount,
}: PelvicPlan): PelvicPhase[] {
  const phases: PelvicPhase[] = [
    { step: 'prepare', repetition: 1, durationMs: PREPARE_DURATION_MS },
  ];
  for (let repetition = 1; repetition <= repetitionCount; repetition++) {
    phases.push(
      { step: 'contract', repetition, durationMs: contractSeconds * 1000 },
      { step: 'relax', repetition, durationMs: relaxSeconds * 1000 },
    );
  }
  return phases;
}
