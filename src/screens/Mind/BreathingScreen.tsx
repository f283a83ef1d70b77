import { useState, type ReactElement } from 'react';
import { RELAXED_PATTERN } from '../../../domain/mind/breathing';
import type { MindSettings } from '../../../domain/records/kinds/mind';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceField from '../../components/Form/ChoiceField';
import ScaleField from '../../components/Form/ScaleField';
import SwitchField from '../../components/Form/SwitchField';
import IconButton from '../../components/IconButton';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import CustomPatternFields from '../../components/Mind/CustomPatternFields';
import Screen from '../../components/Screen/Screen';
import { BREATHING_OPTIONS, CALM_OPTIONS } from '../../data/mindOptions';
import { formatCount } from '../../helpers/format.helper';
import { useMindSettings } from '../../hooks/mind/useMindSettings';
import type { ScreenProps } from '../../navigation/navigation.type';

const PATTERN_OPTIONS = BREATHING_OPTIONS.filter(({ value }) => value !== 'urgency');
const HOLD_CAUTION =
  'Sit or lie down. Skip holds if you are pregnant, have a heart or lung condition, or had belly surgery recently.';

export default function BreathingScreen({ navigation }: ScreenProps<'Breathing'>): ReactElement {
  const { settings, saveSettings } = useMindSettings();
  const [changes, setChanges] = useState<MindSettings>({});
  const [calmBefore, setCalmBefore] = useState<number>();
  const {
    breathingExercise: exercise = 'belly',
    breathingMinutes: minutes = 3,
    customPattern = RELAXED_PATTERN,
    isEasingEnabled = true,
    areHapticsEnabled = true,
  } = { ...settings, ...changes };
  const changeSettings = (change: MindSettings): void => setChanges({ ...changes, ...change });

  function startExercise(): void {
    saveSettings(changes);
    setCalmBefore(undefined);
    navigation.navigate('BreathingSession', {
      exercise,
      minutes,
      customPattern,
      isEasingEnabled,
      calmBefore,
      areHapticsEnabled,
    });
  }

  return (
    <Screen
      title="Breathe"
      headerAction={
        <IconButton
          icon="history"
          label="Breathing history"
          variant="outlined"
          onPress={() => navigation.navigate('BreathingHistory')}
        />
      }
      footer={
        <Button
          label={`Start ${formatCount(minutes, 'minute')}`}
          icon="play"
          onPress={startExercise}
        />
      }
    >
      <ChoiceField
        label="Pattern"
        isLabelHidden
        appearance="cards"
        options={PATTERN_OPTIONS}
        value={exercise}
        onChange={value => changeSettings({ breathingExercise: value })}
      />
      {exercise !== 'belly' && <Banner tone="caution" message={HOLD_CAUTION} />}
      {exercise === 'custom' && (
        <CustomPatternFields
          pattern={customPattern}
          onChange={value => changeSettings({ customPattern: value })}
        />
      )}
      <Card>
        <ScaleField
          label="Length"
          min={1}
          max={10}
          formatValue={value => formatCount(value, 'minute')}
          value={minutes}
          onChange={value => changeSettings({ breathingMinutes: value })}
        />
        {exercise === 'fourSevenEight' && (
          <SwitchField
            label="Ease off after four breaths"
            hint="More than four can make you light-headed, so relaxed breathing follows."
            value={isEasingEnabled}
            onChange={value => changeSettings({ isEasingEnabled: value })}
          />
        )}
        <SwitchField
          label="Vibration"
          hint="One pulse for in, two for out"
          value={areHapticsEnabled}
          onChange={value => changeSettings({ areHapticsEnabled: value })}
        />
      </Card>
      <ChoiceField
        label="How calm are you now? (optional)"
        options={CALM_OPTIONS}
        value={calmBefore}
        onChange={value => setCalmBefore(value === calmBefore ? undefined : value)}
      />
      <CareDisclaimer />
    </Screen>
  );
}
