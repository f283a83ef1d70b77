import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Article } from '../../types/article.type';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import ListRow from '../ListRow';
import SectionHeading from '../SectionHeading';

export default function ArticleList({ articles }: { articles: Article[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Articles" />
      <Card variant="rows">
        {articles.map(({ id, icon, title, summary }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('Article', { id })}
          />
        ))}
      </Card>
      <Disclaimer />
    </>
  );
}
