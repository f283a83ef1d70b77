import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import {
  advanceStopwatch,
  getElapsedMs,
  getTimerPosition,
  pauseStopwatch,
  startStopwatch,
  type Stopwatch,
  type TimerPhase,
  type TimerPosition,
} from '../../domain/timer/intervalTimer';
import { usePorts } from '../context/RuntimeContext';

const TICK_INTERVAL_MS = 1000;

interface TimerCallbacks<Phase> {
  /** Also called for the first phase, and for the current one on resuming. */
  onPhaseStart(phase: Phase): void;
  onFinish(): void;
}

interface IntervalTimer<Phase extends TimerPhase> extends TimerPosition<Phase> {
  isRunning: boolean;
  pause(): void;
  resume(): void;
}

/**
 * Runs `phases` from mount and keeps the screen on meanwhile. It pauses when the app or the screen
 * is left. It ticks on each whole second of running time, so phases should last whole seconds.
 */
export function useIntervalTimer<Phase extends TimerPhase>(
  phases: readonly Phase[],
  callbacks: TimerCallbacks<Phase>,
): IntervalTimer<Phase> {
  const { clock, keepAwake } = usePorts();
  const navigation = useNavigation();
  const [stopwatch, setStopwatch] = useState<Stopwatch>(() =>
    startStopwatch({ accumulatedMs: 0 }, clock.now().getTime()),
  );
  const position = getTimerPosition(phases, stopwatch.accumulatedMs);
  const isRunning = stopwatch.startedAtMs !== undefined && !position.isFinished;

  const updateStopwatch = useCallback(
    (update: (current: Stopwatch, nowMs: number) => Stopwatch) => {
      const nowMs = clock.now().getTime();
      setStopwatch(current => update(current, nowMs));
    },
    [clock],
  );
  const pause = useCallback(() => updateStopwatch(pauseStopwatch), [updateStopwatch]);

  useEffect(() => {
    if (!isRunning) return undefined;
    const nextTickMs =
      (Math.floor(stopwatch.accumulatedMs / TICK_INTERVAL_MS) + 1) * TICK_INTERVAL_MS;
    const delayMs = nextTickMs - getElapsedMs(stopwatch, clock.now().getTime());
    const timer = setTimeout(() => updateStopwatch(advanceStopwatch), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [isRunning, stopwatch, clock, updateStopwatch]);

  useEffect(() => (isRunning ? keepAwake.acquire() : undefined), [isRunning, keepAwake]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      appState => appState !== 'active' && pause(),
    );
    return () => subscription.remove();
  }, [pause]);
  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);

  const handlePhaseStart = useEffectEvent(() => callbacks.onPhaseStart(position.phase));
  useEffect(() => {
    if (isRunning) handlePhaseStart();
  }, [isRunning, position.phaseIndex]);

  const handleFinish = useEffectEvent(callbacks.onFinish);
  useEffect(() => {
    if (position.isFinished) handleFinish();
  }, [position.isFinished]);

  return { ...position, isRunning, pause, resume: () => updateStopwatch(startStopwatch) };
}
