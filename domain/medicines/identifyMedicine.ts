import Fuse from 'fuse.js';
import { MEDICINES, type Medicine, type MedicineClass } from './catalogue';

const MIN_FUZZY_WORD_LENGTH = 6;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;

const IMMUNOSUPPRESSANT_CLASSES: MedicineClass[] = [
  'systemicSteroid',
  'thiopurine',
  'methotrexate',
  'calcineurinInhibitor',
  'biologic',
  'jakInhibitor',
  's1pModulator',
];

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+|[0-9]+/g) ?? [];
}

const nameEntries = MEDICINES.flatMap(medicine =>
  [medicine.name, ...medicine.otherNames].map(name => ({
    name: splitWords(name).join(' '),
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

export function isImmunosuppressant(medicine: Medicine): boolean {
  return IMMUNOSUPPRESSANT_CLASSES.includes(medicine.medicineClass);
}

export function isSteroid(medicine: Medicine): boolean {
  return medicine.medicineClass === 'systemicSteroid' || medicine.medicineClass === 'localSteroid';
}
