import type { ReactElement } from 'react';
import { DEHYDRATION_ADVICE, DEHYDRATION_SIGNS } from '../../../domain/weight/advice';
import type { RapidDropFinding, RapidDropResponse } from '../../../domain/weight/lossWatch.type';
import { describeRapidDrop } from '../../helpers/weight/lossWatchText.helper';
import { useSaveWeightSettings } from '../../hooks/weight/useWeightPreferences';
import type { WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Banner from '../Banner';
import BulletList from '../BulletList';
import Button from '../Button';
import CallTeamButton from '../CallTeamButton';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import ListRow from '../ListRow';
import Stack from '../Stack';

interface Props {
  finding: RapidDropFinding;
  preferences: WeightPreferences;
}

export default function RapidDropCard({ finding, preferences }: Props): ReactElement {
  const saveSettings = useSaveWeightSettings();
  const hasSigns = finding.answer === 'signs';

  function saveAnswer(answer: RapidDropResponse['answer']): void {
    const { at, kg } = finding.drop.latest;
    saveSettings({ rapidDropResponse: { at, kg, answer } });
  }

  if (finding.answer && !hasSigns) {
    return (
      <Card variant="rows">
        <ListRow
          title="Keep an eye out for dehydration"
          subtitle="If any sign appears, get advice the same day. Tap to see the signs."
          onPress={() => saveSettings({ rapidDropResponse: undefined })}
        />
      </Card>
    );
  }
  return (
    <Card
      title={hasSigns ? 'Get advice today' : 'Your weight dropped quickly'}
      icon="water-outline"
    >
      <AppText>{describeRapidDrop(finding.drop, preferences)}</AppText>
      {hasSigns ? (
        <>
          <Banner tone="caution" message={DEHYDRATION_ADVICE} />
          <CallTeamButton />
          <Button
            variant="neutral"
            label="I've had advice"
            onPress={() => saveAnswer('adviceRead')}
          />
        </>
      ) : (
        <>
          <AppText variant="label">
            A quick drop can be lost fluid. Do you have any of these signs of dehydration?
          </AppText>
          <BulletList items={DEHYDRATION_SIGNS} />
          <Stack row gap="sm" align="stretch">
            <Button fill variant="neutral" label="Yes, I do" onPress={() => saveAnswer('signs')} />
            <Button
              fill
              variant="neutral"
              label="None of these"
              onPress={() => saveAnswer('noSigns')}
            />
          </Stack>
        </>
      )}
      <Disclaimer />
    </Card>
  );
}
