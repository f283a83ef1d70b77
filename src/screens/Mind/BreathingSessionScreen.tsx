import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ChoiceField from '../../components/Form/ChoiceField';
import LoadingState from '../../components/LoadingState';
import BreathingGuide from '../../components/Mind/BreathingGuide';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import Screen from '../../components/Screen/Screen';
import { BREATHING_OPTIONS, CALM_OPTIONS } from '../../data/mindOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import { useBreathingLog } from '../../hooks/mind/useBreathingLog';
import { useMindSettings } from '../../hooks/mind/useMindSettings';
import type { ScreenProps } from '../../navigation/navigation.type';

// An exercise that ends before one breath was probably started by mistake.
const MIN_SAVED_DURATION_MS = 10_000;

export default function BreathingSessionScreen({
  navigation,
  route,
}: ScreenProps<'BreathingSession'>): ReactElement {
  const { settings, isLoading } = useMindSettings();
  const {
    calmBefore,
    areHapticsEnabled = settings.areHapticsEnabled ?? true,
    ...plan
  } = route.params;
  const { result, saveResult } = useBreathingLog();
  const title = getOptionLabel(BREATHING_OPTIONS, plan.exercise);

  function saveExercise(elapsedMs: number): void {
    if (elapsedMs < MIN_SAVED_DURATION_MS) return;
    saveResult({
      exercise: plan.exercise,
      durationSeconds: Math.round(elapsedMs / 1000),
      calmBefore,
    });
  }

  function handleEnd(elapsedMs: number): void {
    if (elapsedMs < MIN_SAVED_DURATION_MS) navigation.goBack();
    else saveExercise(elapsedMs);
  }

  if (isLoading)
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  if (!result)
    return (
      <BreathingGuide
        title={title}
        plan={plan}
        areHapticsEnabled={areHapticsEnabled}
        onEnd={handleEnd}
        onLeave={saveExercise}
      />
    );
  return (
    <Screen title={title} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        icon="leaf"
        title="That's the end"
        hint="Take a moment before you move. If it didn't help this time, you did nothing wrong."
      />
      <Card>
        <ChoiceField
          label="How calm are you now? (optional)"
          options={CALM_OPTIONS}
          value={result.calmAfter}
          onChange={calmAfter => saveResult({ ...result, calmAfter })}
        />
      </Card>
      <CareDisclaimer />
    </Screen>
  );
}
