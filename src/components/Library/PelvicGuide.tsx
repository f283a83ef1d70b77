import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { BreathingPhase } from '../../../domain/mind/breathing';
import { buildPelvicPhases, type PelvicPlan } from '../../../domain/pelvicFloor/exercise';
import { usePorts } from '../../context/RuntimeContext';
import { useIntervalTimer } from '../../hooks/useIntervalTimer';
import AppText from '../AppText';
import Button from '../Button';
import Meter from '../Meter';
import BreathingDisc from '../Mind/BreathingDisc';
import Screen from '../Screen/Screen';
import Stack from '../Stack';

// The disc grows on a squeeze as it does on an in-breath.
const FULL_DISC: BreathingPhase = { step: 'inhale', durationMs: 0, isEased: false };
const EMPTY_DISC: BreathingPhase = { ...FULL_DISC, step: 'exhale' };

const STEPS = {
  prepare: { label: 'Get ready', hint: 'Sit or lie comfortably.', pulseCount: 0, disc: EMPTY_DISC },
  contract: { label: 'Squeeze and lift', hint: 'Keep breathing.', pulseCount: 1, disc: FULL_DISC },
  relax: { label: 'Relax', hint: 'Let go completely.', pulseCount: 2, disc: EMPTY_DISC },
};
const FINISH_PULSE_COUNT = 3;

interface Props {
  title: string;
  plan: PelvicPlan;
  onFinish(): void;
}

export default function PelvicGuide({ title, plan, onFinish }: Props): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePorts();
  const [phases] = useState(() => buildPelvicPhases(plan));
  const timer = useIntervalTimer(phases, {
    onPhaseStart({ step }) {
      if (STEPS[step].pulseCount > 0) haptics.playPulses(STEPS[step].pulseCount);
      AccessibilityInfo.announceForAccessibility(STEPS[step].label);
    },
    onFinish() {
      haptics.playPulses(FINISH_PULSE_COUNT);
      AccessibilityInfo.announceForAccessibility('Exercise finished');
      onFinish();
    },
  });
  const { label, hint, disc } = STEPS[timer.phase.step];
  const controls = (
    <Stack row>
      <Button label="End" variant="neutral" fill onPress={navigation.goBack} />
      {timer.isRunning ? (
        <Button label="Pause" icon="pause" fill onPress={timer.pause} />
      ) : (
        <Button label="Resume" icon="play" fill onPress={timer.resume} />
      )}
    </Stack>
  );
  return (
    <Screen title={title} footer={controls}>
      <Stack align="center" justify="center" style={styles.guide}>
        <BreathingDisc
          phase={disc}
          remainingMs={timer.phaseRemainingMs}
          isRunning={timer.isRunning}
        />
        <AppText variant="title" align="center">
          {timer.isRunning ? label : 'Paused'}
        </AppText>
        <AppText color="muted" align="center">
          {hint}
        </AppText>
      </Stack>
      <Meter label="Exercise progress" fraction={timer.elapsedMs / timer.totalMs} />
      <AppText variant="caption" color="muted" align="center">
        Repetition {timer.phase.repetition} of {plan.repetitionCount} · Stop if it hurts
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ guide: { flexGrow: 1 } });
