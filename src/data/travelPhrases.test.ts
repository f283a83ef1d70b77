import { PHRASE_KEYS, PHRASE_LANGUAGE_OPTIONS, PHRASE_RESOURCES } from './travelPhrases';

test.each(PHRASE_LANGUAGE_OPTIONS)(
  '$label has a distinct text for each of the twelve phrases',
  ({ value }) => {
    expect(new Set(PHRASE_KEYS.map(key => PHRASE_RESOURCES[value].phrases[key])).size).toBe(12);
  },
);

test.each(['ja', 'zh', 'ar'])('%s has a Latin pronunciation for every phrase', language => {
  for (const key of PHRASE_KEYS) {
    expect(PHRASE_RESOURCES[language].pronunciation[key]).toMatch(/^[\p{Script=Latin} '.,?-]+$/u);
  }
});
