import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PelvicGuide from '../../components/Library/PelvicGuide';
import Screen from '../../components/Screen/Screen';
import { formatCount } from '../../helpers/format.helper';
import type { ScreenProps } from '../../navigation/navigation.type';

const TITLE = 'Pelvic floor exercise';

export default function PelvicSessionScreen({
  navigation,
  route,
}: ScreenProps<'PelvicSession'>): ReactElement {
  const [isFinished, setIsFinished] = useState(false);
  if (!isFinished)
    return <PelvicGuide title={TITLE} plan={route.params} onFinish={() => setIsFinished(true)} />;
  return (
    <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        icon="check"
        title={`${formatCount(route.params.repetitionCount, 'repetition')} done`}
        hint="Let the muscles rest fully. A little on most days does more than a lot at once."
      />
    </Screen>
  );
}
