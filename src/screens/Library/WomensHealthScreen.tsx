import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import ArticleList from '../../components/Library/ArticleList';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import { WOMENS_HEALTH_ARTICLES } from '../../data/articles';

export default function WomensHealthScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Women's health">
      <Card variant="rows">
        <ListRow
          icon="notebook-edit-outline"
          title="Cycle notes"
          subtitle="Note how your gut changes through the month"
          onPress={() => navigation.navigate('CycleNotes')}
        />
      </Card>
      <ArticleList articles={WOMENS_HEALTH_ARTICLES} />
    </Screen>
  );
}
