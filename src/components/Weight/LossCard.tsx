import type { ReactElement } from 'react';
import { getLossAdvice } from '../../../domain/weight/advice';
import { createLossResponse } from '../../../domain/weight/lossWatch';
import type { LossFinding, LossResponse } from '../../../domain/weight/lossWatch.type';
import { describeLoss } from '../../helpers/weight/lossWatchText.helper';
import { useSaveWeightSettings } from '../../hooks/weight/useWeightPreferences';
import type { WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Button from '../Button';
import CallTeamButton from '../CallTeamButton';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import ListRow from '../ListRow';
import Stack from '../Stack';

const ANSWER_TITLES: Record<LossResponse['answer'], string> = {
  acknowledged: "You've noted the advice on your weight",
  planned: 'You marked this loss as planned',
};

interface Props {
  finding: LossFinding;
  preferences: WeightPreferences;
}

export default function LossCard({ finding, preferences }: Props): ReactElement {
  const saveSettings = useSaveWeightSettings();
  const advice = getLossAdvice(finding);

  function saveAnswer(answer: LossResponse['answer']): void {
    saveSettings({ lossResponse: createLossResponse(finding, answer) });
  }

  if (finding.answer) {
    return (
      <Card variant="rows">
        <ListRow
          title={ANSWER_TITLES[finding.answer]}
          subtitle="We'll tell you if it falls further. Tap to read the advice again."
          onPress={() => saveSettings({ lossResponse: undefined })}
        />
      </Card>
    );
  }
  return (
    <Card title={advice.title} icon="scale-bathroom" testID="loss-watch">
      <AppText>{describeLoss(finding, preferences)}</AppText>
      <AppText variant="label">{advice.text}</AppText>
      <CallTeamButton />
      <Stack row gap="sm" align="stretch">
        <Button fill variant="neutral" label="Got it" onPress={() => saveAnswer('acknowledged')} />
        {finding.drop && (
          <Button
            fill
            variant="neutral"
            label="It was planned"
            onPress={() => saveAnswer('planned')}
          />
        )}
      </Stack>
      <Disclaimer />
    </Card>
  );
}
