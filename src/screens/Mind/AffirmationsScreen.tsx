import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ChoiceField from '../../components/Form/ChoiceField';
import PickerButton from '../../components/Form/PickerButton';
import AffirmationPager from '../../components/Mind/AffirmationPager';
import AffirmationReminder from '../../components/Mind/AffirmationReminder';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import Screen from '../../components/Screen/Screen';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import { AFFIRMATION_THEMES } from '../../data/mindOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import type { DeckFilter } from '../../hooks/mind/useAffirmations';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { Option } from '../../types/option.type';

const FILTER_OPTIONS: Option<DeckFilter>[] = [
  { value: 'all', label: 'All cards', icon: 'cards-outline' },
  { value: 'favourites', label: 'Favourites', icon: 'heart-outline' },
  ...Object.entries(AFFIRMATION_THEMES).map(([theme, option]) => ({
    value: theme as DeckFilter,
    ...option,
  })),
  { value: 'hidden', label: 'Hidden', icon: 'eye-off-outline' },
];

export default function AffirmationsScreen({
  navigation,
  route,
}: ScreenProps<'Affirmations'>): ReactElement {
  const { filter = 'all', cardId } = route.params ?? {};
  const [isChoosingDeck, setIsChoosingDeck] = useState(false);

  function selectFilter(value: DeckFilter): void {
    setIsChoosingDeck(false);
    navigation.setParams({ filter: value, cardId: undefined });
  }

  return (
    <Screen title="Affirmations">
      <Stack row>
        <PickerButton
          label="Deck"
          icon="cards-outline"
          valueText={getOptionLabel(FILTER_OPTIONS, filter)}
          onPress={() => setIsChoosingDeck(true)}
        />
      </Stack>
      <AffirmationPager key={`${filter}/${cardId}`} filter={filter} initialCardId={cardId} />
      <Button
        label="Write your own"
        icon="feather"
        variant="secondary"
        onPress={() => navigation.navigate('WriteAffirmation')}
      />
      <AffirmationReminder />
      <CareDisclaimer />
      <Sheet title="Choose a deck" isOpen={isChoosingDeck} onClose={() => setIsChoosingDeck(false)}>
        <ChoiceField
          label="Deck"
          isLabelHidden
          options={FILTER_OPTIONS}
          value={filter}
          onChange={selectFilter}
        />
      </Sheet>
    </Screen>
  );
}
