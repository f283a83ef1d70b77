import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ArticleList from '../../components/Library/ArticleList';
import Screen from '../../components/Screen/Screen';
import { PELVIC_FLOOR_ARTICLES } from '../../data/articles';

export default function PelvicFloorScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Pelvic floor">
      <Card title="Exercise timer" icon="timer-outline">
        <AppText color="muted">
          Contract and relax at your own pace, with a buzz for each change.
        </AppText>
        <Button label="Set up the timer" onPress={() => navigation.navigate('PelvicTimer')} />
      </Card>
      <ArticleList articles={PELVIC_FLOOR_ARTICLES} />
    </Screen>
  );
}
