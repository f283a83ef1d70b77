import type { ReactElement } from 'react';
import PhraseRow from '../../components/PhraseRow';
import ChoiceField from '../../components/Form/ChoiceField';
import Screen from '../../components/Screen/Screen';
import { PHRASE_LANGUAGE_OPTIONS, type PhraseLanguage } from '../../data/travelPhrases';
import { usePhraseCards } from '../../hooks/aiModules/usePhraseCards';
import { useDraft } from '../../hooks/useDraft';

export default function PhrasesScreen(): ReactElement {
  const lastLanguage = useDraft<PhraseLanguage>('phraseLanguage');
  const language = lastLanguage.value ?? PHRASE_LANGUAGE_OPTIONS[0].value;
  const cards = usePhraseCards(language);
  return (
    <Screen title="Phrase cards">
      <ChoiceField
        label="Language"
        hint="Tap a phrase to show it full screen."
        options={PHRASE_LANGUAGE_OPTIONS}
        value={language}
        onChange={lastLanguage.setValue}
      />
      {lastLanguage.isLoaded && cards.map(card => <PhraseRow key={card.english} card={card} />)}
    </Screen>
  );
}
