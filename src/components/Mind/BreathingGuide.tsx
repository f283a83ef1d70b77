import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  buildBreathingPhases,
  type BreathingPhase,
  type BreathingPlan,
} from '../../../domain/mind/breathing';
import { usePorts } from '../../context/RuntimeContext';
import { BREATH_STEP_LABELS } from '../../data/mindOptions';
import { formatDuration } from '../../helpers/duration.helper';
import { useIntervalTimer } from '../../hooks/useIntervalTimer';
import AppText from '../AppText';
import Button from '../Button';
import Meter from '../Meter';
import Screen from '../Screen/Screen';
import Stack from '../Stack';
import BreathingDisc from './BreathingDisc';

const PULSE_COUNTS: Partial<Record<BreathingPhase['step'], number>> = { inhale: 1, exhale: 2 };
const FINISH_PULSE_COUNT = 3;

interface Props {
  title: string;
  plan: BreathingPlan;
  areHapticsEnabled: boolean;
  onEnd(elapsedMs: number): void;
  /** Called when the screen is closed during the exercise. */
  onLeave(elapsedMs: number): void;
}

function getGuidance({ exercise }: BreathingPlan, { isEased }: BreathingPhase): string {
  if (isEased)
    return 'Easy breaths from here. More than four rounds of 4-7-8 can make you light-headed.';
  if (exercise === 'urgency')
    return 'Keep still and let your shoulders drop. An urge often comes as a wave. If you need to go, go.';
  return 'Let your belly rise and fall, only as far as is comfortable.';
}

export default function BreathingGuide({
  title,
  plan,
  areHapticsEnabled,
  onEnd,
  onLeave,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePorts();
  const [phases] = useState(() => buildBreathingPhases(plan));
  const timer = useIntervalTimer(phases, {
    onPhaseStart({ step }) {
      const pulseCount = PULSE_COUNTS[step];
      if (areHapticsEnabled && pulseCount) haptics.playPulses(pulseCount);
      AccessibilityInfo.announceForAccessibility(BREATH_STEP_LABELS[step]);
    },
    onFinish() {
      if (areHapticsEnabled) haptics.playPulses(FINISH_PULSE_COUNT);
      AccessibilityInfo.announceForAccessibility('Exercise finished');
      onEnd(timer.totalMs);
    },
  });
  const { phase, isRunning, elapsedMs, totalMs } = timer;

  const handleLeave = useEffectEvent(() => onLeave(elapsedMs));
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return (
    <Screen
      title={title}
      footer={
        <Stack row>
          <Button label="End" variant="neutral" fill onPress={() => onEnd(elapsedMs)} />
          <Button
            label={isRunning ? 'Pause' : 'Resume'}
            icon={isRunning ? 'pause' : 'play'}
            fill
            onPress={isRunning ? timer.pause : timer.resume}
          />
        </Stack>
      }
    >
      <Stack align="center" justify="center" style={styles.guide}>
        <BreathingDisc phase={phase} remainingMs={timer.phaseRemainingMs} isRunning={isRunning} />
        <AppText variant="title" align="center">
          {isRunning ? BREATH_STEP_LABELS[phase.step] : 'Paused'}
        </AppText>
        <AppText color="muted" align="center">
          {getGuidance(plan, phase)}
        </AppText>
      </Stack>
      <Meter label="Exercise progress" fraction={elapsedMs / totalMs} />
      <AppText variant="caption" color="muted" align="center">
        {formatDuration(totalMs - elapsedMs)} left · Stop if you feel dizzy or worse
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ guide: { flexGrow: 1 } });
