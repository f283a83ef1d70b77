import Fuse from 'fuse.js';
import { MEDICINES, type Medicine, type MedicineClass } from './catalogue';

const MIN_FUZZY_WORD_LENGTH = 6;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;
const MAX_MATCH_COUNT = 4;

const IMMUNOSUPPRESSANT_CLASSES: MedicineClass[] = [
  'systemicSteroid',
  'thiopurine',
  'methotrexate',
  'calcineurinInhibitor',
  'biologic',
  'jakInhibitor',
  's1pModulator',
];

interface MedicineMatch {
  /** The generic or brand name that matched. */
  name: string;
  medicine: Medicine;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+|[0-9]+/g) ?? [];
}

const nameEntries = MEDICINES.flatMap(medicine =>
  [medicine.name, ...medicine.otherNames].map(name => ({
    name: splitWords(name).join(' '),
    displayName: name,
    medicine,
  })),
);
const fuzzyIndex = new Fuse(nameEntries, { keys: ['name'], threshold: 0.2 });
const resultCache = new Map<string, Medicine | undefined>();

function findByExactName(words: string[]): Medicine | undefined {
  const paddedText = ` ${words.join(' ')} `;
  return nameEntries.find(entry => paddedText.includes(` ${entry.name} `))?.medicine;
}

function findByMisspeltName(words: string[]): Medicine | undefined {
  const matches = words
    .filter(word => word.length >= MIN_FUZZY_WORD_LENGTH)
    .flatMap(word =>
      fuzzyIndex
        .search(word)
        .filter(
          ({ item }) => Math.abs(item.name.length - word.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
        ),
    );
  return matches[0]?.item.medicine;
}

/** Identifies a medicine from free text such as "Humira 40mg pen" or "prednisolne". */
export function identifyMedicine(text: string): Medicine | undefined {
  if (!resultCache.has(text)) {
    const words = splitWords(text);
    resultCache.set(text, findByExactName(words) ?? findByMisspeltName(words));
  }
  return resultCache.get(text);
}

/** Like `identifyMedicine`, but never corrects a spelling, so it cannot name a look-alike drug. */
export function identifyExactMedicine(text: string): Medicine | undefined {
  return findByExactName(splitWords(text));
}

/** Autocomplete: names with a word that starts with `query`, or else close spellings. */
export function searchMedicines(query: string): MedicineMatch[] {
  const prefix = splitWords(query).join(' ');
  if (prefix === '') return [];
  let entries = nameEntries.filter(({ name }) => ` ${name}`.includes(` ${prefix}`));
  if (
    entries.length === 0 &&
    prefix.length >= MIN_FUZZY_WORD_LENGTH &&
    !identifyExactMedicine(query)
  ) {
    entries = fuzzyIndex.search(prefix).map(({ item }) => item);
  }
  const matches = entries.map(({ displayName, medicine }) => ({ name: displayName, medicine }));
  return [
    ...matches.filter(({ name, medicine }) => name === medicine.name),
    ...matches.filter(({ name, medicine }) => name !== medicine.name),
  ].slice(0, MAX_MATCH_COUNT);
}

export function isImmunosuppressant(medicine: Medicine): boolean {
  return IMMUNOSUPPRESSANT_CLASSES.includes(medicine.medicineClass);
}

export function isSteroid(medicine: Medicine): boolean {
  return medicine.medicineClass === 'systemicSteroid' || medicine.medicineClass === 'localSteroid';
}
