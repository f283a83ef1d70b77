import {
  buildDailyDeck,
  type Affirmation,
  type AffirmationTheme,
} from '../../../domain/mind/affirmationDeck';
import { useProfile } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { AFFIRMATIONS } from '../../data/affirmations';
import { useToday } from '../useClock';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useRecords } from '../useRecords';
import { useMindSettings } from './useMindSettings';

export type DeckFilter = 'all' | 'favourites' | 'hidden' | AffirmationTheme;

interface AffirmationDeck {
  isLoading: boolean;
  cards: Affirmation[];
  dailyCard: Affirmation | undefined;
  isFavourite(card: Affirmation): boolean;
  toggleFavourite(card: Affirmation): Promise<void>;
  toggleHidden(card: Affirmation): Promise<void>;
  deleteOwnCard(card: Affirmation): Promise<void>;
}

export function useAffirmations(filter: DeckFilter): AffirmationDeck {
  const { settings, isLoading, toggleId } = useMindSettings();
  const { data: ownRecords = [], isLoading: areOwnCardsLoading } = useRecords('customAffirmation');
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const { favouriteAffirmationIds = [], hiddenAffirmationIds = [] } = settings;
  const isFavourite = ({ id }: Affirmation): boolean => favouriteAffirmationIds.includes(id);
  const isHidden = ({ id }: Affirmation): boolean => hiddenAffirmationIds.includes(id);

  const ownCards = ownRecords.map(({ id, data }): Affirmation => ({
    id,
    theme: 'own',
    text: data.text,
  }));
  const allCards = [...ownCards, ...AFFIRMATIONS];
  const { flareStatus } = useProfile().data;
  const dailyDeck = buildDailyDeck(allCards, hiddenAffirmationIds, flareStatus, useToday());

  function listCards(): Affirmation[] {
    if (filter === 'all') return dailyDeck.cards;
    if (filter === 'hidden') return allCards.filter(isHidden);
    const visibleCards = allCards.filter(card => !isHidden(card));
    if (filter === 'favourites') return visibleCards.filter(isFavourite);
    return visibleCards.filter(({ theme }) => theme === filter);
  }

  function toggleHidden(card: Affirmation): Promise<void> {
    const toggle = (): Promise<void> => toggleId('hiddenAffirmationIds', card.id);
    showToast({
      message: isHidden(card) ? 'Card is back in the deck' : 'Card hidden',
      action: { label: 'Undo', onPress: toggle },
    });
    return toggle();
  }

  return {
    isLoading: isLoading || areOwnCardsLoading,
    cards: listCards(),
    dailyCard: dailyDeck.dailyCard,
    isFavourite,
    toggleFavourite: card => toggleId('favouriteAffirmationIds', card.id),
    toggleHidden,
    deleteOwnCard: card =>
      deleteWithUndo(
        ownRecords.filter(({ id }) => id === card.id),
        'Card deleted',
      ),
  };
}
