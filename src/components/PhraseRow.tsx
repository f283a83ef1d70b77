import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PhraseCard } from '../types/phraseCard.type';
import AppText from './AppText';
import Card from './Card';
import ListRow from './ListRow';

/** Opens `card` full screen. */
export default function PhraseRow({ card }: { card: PhraseCard }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card variant="rows">
      <ListRow
        title={card.english ?? card.title}
        onPress={() => navigation.navigate('PhraseCard', card)}
      >
        <AppText accessibilityLanguage={card.language}>{card.text}</AppText>
        {card.pronunciation !== undefined && (
          <AppText variant="caption" color="muted">
            {card.pronunciation}
          </AppText>
        )}
      </ListRow>
    </Card>
  );
}
