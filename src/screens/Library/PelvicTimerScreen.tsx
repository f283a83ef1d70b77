import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  DEFAULT_PELVIC_PLAN,
  PELVIC_PLAN_LIMITS,
  type PelvicPlan,
} from '../../../domain/pelvicFloor/exercise';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import ScaleField from '../../components/Form/ScaleField';
import Screen from '../../components/Screen/Screen';
import { formatCount } from '../../helpers/format.helper';
import { useDraft } from '../../hooks/useDraft';

function formatSeconds(seconds: number): string {
  return formatCount(seconds, 'second');
}

export default function PelvicTimerScreen(): ReactElement {
  const navigation = useNavigation();
  const { value: plan = DEFAULT_PELVIC_PLAN, setValue: setPlan } =
    useDraft<PelvicPlan>('pelvicPlan');

  function renderField(
    field: keyof PelvicPlan,
    label: string,
    formatValue: (value: number) => string,
  ): ReactElement {
    return (
      <ScaleField
        label={label}
        {...PELVIC_PLAN_LIMITS[field]}
        formatValue={formatValue}
        value={plan[field]}
        onChange={value => setPlan({ ...plan, [field]: value })}
      />
    );
  }

  return (
    <Screen
      title="Exercise timer"
      footer={
        <Button
          label="Start"
          icon="play"
          onPress={() => navigation.navigate('PelvicSession', plan)}
        />
      }
    >
      <Card>
        {renderField('contractSeconds', 'Contract', formatSeconds)}
        {renderField('relaxSeconds', 'Relax', formatSeconds)}
        {renderField('repetitionCount', 'Repetitions', String)}
      </Card>
      <AppText color="muted">
        Relax for at least as long as you contract. Your phone buzzes once to squeeze and twice to
        let go.
      </AppText>
      <Banner
        tone="caution"
        message="Ask your team first if you have pelvic pain, trouble emptying, an abscess or a fissure, or have had surgery there in the last six weeks."
      />
      <Disclaimer />
    </Screen>
  );
}
