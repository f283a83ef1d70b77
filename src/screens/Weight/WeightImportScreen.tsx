import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Meter from '../../components/Meter';
import Screen from '../../components/Screen/Screen';
import ScreenFrame from '../../components/Screen/ScreenFrame';
import Stack from '../../components/Stack';
import ImportIntro from '../../components/Weight/ImportIntro';
import ImportPreview from '../../components/Weight/ImportPreview';
import ImportQuestionCard from '../../components/Weight/ImportQuestionCard';
import PendingScreen from '../../components/Screen/PendingScreen';
import { formatCount } from '../../helpers/format.helper';
import { useWeightImport } from '../../hooks/weight/useWeightImport';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import { openRoute } from '../../navigation/navigationRef';

const TITLE = 'Import readings';

export default function WeightImportScreen(): ReactElement {
  const navigation = useNavigation();
  const preferencesQuery = useWeightPreferences();
  const { session, progress, error, chooseFile, setAnswers, saveReadings, undoPastImport } =
    useWeightImport(() => navigation.isFocused() && openRoute('Weight'));
  if (!preferencesQuery.data) return <PendingScreen title={TITLE} query={preferencesQuery} />;

  if (progress) {
    return (
      <Screen title={TITLE}>
        <Card title={`${progress.label}…`}>
          <Meter label={progress.label} fraction={progress.fraction} />
          <AppText color="muted">
            {Math.round(progress.fraction * 100)}% done. Keep Evengut open.
          </AppText>
        </Card>
      </Screen>
    );
  }

  const additionCount = session?.plan?.additions.length ?? 0;
  const footer = (
    <>
      <Banner tone="danger" message={error} />
      {additionCount > 0 ? (
        <Button label={`Add ${formatCount(additionCount, 'reading')}`} onPress={saveReadings} />
      ) : (
        <Button
          label={session ? 'Choose another file' : 'Choose a file'}
          variant={session ? 'neutral' : 'primary'}
          onPress={chooseFile}
        />
      )}
    </>
  );

  if (session?.plan) {
    return (
      <ScreenFrame title={TITLE} footer={footer}>
        <ImportPreview
          fileName={session.fileName}
          plan={session.plan}
          preferences={preferencesQuery.data}
        >
          <Stack row gap="sm" align="stretch">
            {additionCount > 0 && (
              <Button fill label="Change file" variant="neutral" onPress={chooseFile} />
            )}
            {Object.keys(session.answers).length > 0 && (
              <Button
                fill
                label="Change answers"
                variant="neutral"
                onPress={() => setAnswers({})}
              />
            )}
          </Stack>
        </ImportPreview>
      </ScreenFrame>
    );
  }
  return (
    <Screen title={TITLE} footer={footer}>
      {session?.question ? (
        <ImportQuestionCard
          question={session.question}
          onAnswer={answer => setAnswers({ ...session.answers, ...answer })}
        />
      ) : (
        <ImportIntro onUndo={undoPastImport} />
      )}
    </Screen>
  );
}
