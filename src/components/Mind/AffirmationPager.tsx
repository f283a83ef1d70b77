import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAffirmations, type DeckFilter } from '../../hooks/mind/useAffirmations';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import LoadingState from '../LoadingState';
import Stack from '../Stack';
import AffirmationCard from './AffirmationCard';

const EMPTY_HINTS: Partial<Record<DeckFilter, string>> = {
  favourites: 'Tap the heart on a card that rings true.',
  hidden: "Hide any card that doesn't ring true. You can bring it back from here.",
  own: 'Write something you would like to hear on a hard day.',
};

export default function AffirmationPager({
  filter,
  initialCardId,
}: {
  filter: DeckFilter;
  initialCardId?: string;
}): ReactElement {
  const deck = useAffirmations(filter);
  const { cards } = deck;
  const [selectedId, setSelectedId] = useState(initialCardId);
  if (deck.isLoading) return <LoadingState />;
  if (cards.length === 0) {
    return (
      <EmptyState
        icon="cards-outline"
        title="No cards here"
        hint={EMPTY_HINTS[filter] ?? 'You have hidden all of these. Find them under Hidden.'}
      />
    );
  }

  const index = Math.max(
    0,
    cards.findIndex(({ id }) => id === selectedId),
  );
  const card = cards[index];
  const isFavourite = deck.isFavourite(card);
  const isHidden = filter === 'hidden';

  function moveSelection(offset: number): void {
    const { id, text } = cards[(index + offset + cards.length) % cards.length];
    setSelectedId(id);
    AccessibilityInfo.announceForAccessibility(text);
  }

  function removeCard(): void {
    moveSelection(1);
    if (card.theme === 'own') deck.deleteOwnCard(card);
    else deck.toggleHidden(card);
  }

  return (
    <>
      <AffirmationCard card={card} isDaily={card === deck.dailyCard} onSwipe={moveSelection} />
      <Stack row gap="xs">
        <IconButton
          icon="chevron-left"
          label="Previous card"
          variant="outlined"
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon={isFavourite ? 'heart' : 'heart-outline'}
          label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          color="accent"
          onPress={() => deck.toggleFavourite(card)}
        />
        <AppText variant="caption" color="muted" align="center" fill>
          {index + 1} of {cards.length}
        </AppText>
        {card.theme === 'own' ? (
          <IconButton icon="trash-can-outline" label="Delete this card" onPress={removeCard} />
        ) : (
          <IconButton
            icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
            label={isHidden ? 'Show this card again' : 'Hide this card'}
            onPress={removeCard}
          />
        )}
        <IconButton
          icon="chevron-right"
          label="Next card"
          variant="outlined"
          onPress={() => moveSelection(1)}
        />
      </Stack>
    </>
  );
}
