import type { BreathingExercise, BreathingPattern } from '../records/kinds/mind';
import type { TimerPhase } from '../timer/intervalTimer';

type BreathStep = keyof BreathingPattern;

export interface BreathingPhase extends TimerPhase {
  /** `rest` fills the seconds that are too few for another whole breath. */
  step: BreathStep | 'rest';
  /** True once 4-7-8 has given way to relaxed breathing. */
  isEased: boolean;
}

export interface BreathingPlan {
  exercise: BreathingExercise;
  minutes: number;
  customPattern?: BreathingPattern;
  /** Defaults to true. */
  isEasingEnabled?: boolean;
}

export const BREATH_STEPS: BreathStep[] = ['inhale', 'holdFull', 'exhale', 'holdEmpty'];
export const RELAXED_PATTERN: BreathingPattern = {
  inhale: 4,
  holdFull: 0,
  exhale: 6,
  holdEmpty: 0,
};
export const URGENCY_PLAN: BreathingPlan = { exercise: 'urgency', minutes: 1 };

// Beginners are advised to stop at four, because more can cause light-headedness.
const BREATH_COUNT_BEFORE_EASING = 4;

const PRESET_PATTERNS: Record<Exclude<BreathingExercise, 'custom'>, BreathingPattern> = {
  belly: RELAXED_PATTERN,
  urgency: RELAXED_PATTERN,
  box: { inhale: 4, holdFull: 4, exhale: 4, holdEmpty: 4 },
  fourSevenEight: { inhale: 4, holdFull: 7, exhale: 8, holdEmpty: 0 },
};

/** The phases last exactly `minutes`, and never end in the middle of a breath. */
export function buildBreathingPhases({
  exercise,
  minutes,
  customPattern = RELAXED_PATTERN,
  isEasingEnabled = true,
}: BreathingPlan): BreathingPhase[] {
  const mainPattern = exercise === 'custom' ? customPattern : PRESET_PATTERNS[exercise];
  const phases: BreathingPhase[] = [];
  let remainingSeconds = minutes * 60;
  for (let breathIndex = 0; remainingSeconds > 0; breathIndex++) {
    const isEased =
      exercise === 'fourSevenEight' && isEasingEnabled && breathIndex >= BREATH_COUNT_BEFORE_EASING;
    const pattern = isEased ? RELAXED_PATTERN : mainPattern;
    const breathSeconds = BREATH_STEPS.reduce((sum, step) => sum + pattern[step], 0);
    if (breathSeconds > remainingSeconds)
      return [...phases, { step: 'rest', durationMs: remainingSeconds * 1000, isEased }];
    for (const step of BREATH_STEPS) {
      if (pattern[step] > 0) phases.push({ step, durationMs: pattern[step] * 1000, isEased });
    }
    remainingSeconds -= breathSeconds;
  }
  return phases;
}
