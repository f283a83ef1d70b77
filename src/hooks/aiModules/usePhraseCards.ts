import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  PHRASE_KEYS,
  PHRASE_LANGUAGE_OPTIONS,
  PHRASE_RESOURCES,
  type PhraseLanguage,
} from '../../data/travelPhrases';
import { getOptionLabel } from '../../helpers/option.helper';
import type { PhraseCard } from '../../types/phraseCard.type';

// The resources are bundled, so initialisation is synchronous and needs no connection.
const i18n = createInstance();
i18n.init({
  resources: PHRASE_RESOURCES,
  lng: 'en',
  fallbackLng: false,
  ns: ['phrases', 'pronunciation'],
  initAsync: false,
});

export function usePhraseCards(language: PhraseLanguage): PhraseCard[] {
  const { t } = useTranslation('phrases', { i18n });
  const pronunciationOptions = { lng: language, ns: 'pronunciation' };
  return PHRASE_KEYS.map(key => ({
    title: getOptionLabel(PHRASE_LANGUAGE_OPTIONS, language),
    language,
    text: t(key, { lng: language }),
    pronunciation: i18n.exists(key, pronunciationOptions)
      ? t(key, pronunciationOptions)
      : undefined,
    english: t(key),
  }));
}
