import {
  pickDailyCard,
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
  /** The deck `all` starts with `dailyCard`. */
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
  const visibleCards = [...ownCards, ...AFFIRMATIONS.filter(card => !isHidden(card))];
  const dailyCard = pickDailyCard(visibleCards, useProfile().data.flareStatus, useToday());

  function listCards(): Affirmation[] {
    if (filter === 'hidden') return AFFIRMATIONS.filter(isHidden);
    if (filter === 'favourites') return visibleCards.filter(isFavourite);
    if (filter !== 'all') return visibleCards.filter(({ theme }) => theme === filter);
    const startIndex = dailyCard ? visibleCards.indexOf(dailyCard) : 0;
    return [...visibleCards.slice(startIndex), ...visibleCards.slice(0, startIndex)];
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
    dailyCard,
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
