import type { Profile } from '../records/kinds/profile';

type KnownDetails = Pick<
  Profile,
  'displayName' | 'doctorName' | 'emergencyName' | 'doctorPhone' | 'emergencyPhone'
>;

const REPLACEMENT = '[removed]';
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g;
// A label starts a column, and its value ends at the next column or at the end of the line.
const LABELLED_DETAIL_PATTERN =
  /((?:^| {2})(?:(?:patient|(?:patient |full |first |last |sur|fore)?name|address|tel|phone) ?:|d\.?o\.?b\b\.?:?|date of birth:?|mrn\b:?|(?:nhs|hospital|patient) (?:no|number|id)\b\.?:?)) *\S+(?: \S+)*/gim;

function listWords(name: string): string[] {
  return name.match(/[A-Za-zÀ-ž]+/g) ?? [];
}

/** A single word is left alone, because "White" or "Iron" may be part of a test's name. */
function listNameSources(name: string): string[] {
  const words = listWords(name);
  if (words.length < 2) return [];
  const surnameFirst = [...words.slice(-1), ...words.slice(0, -1)];
  return [words, surnameFirst].map(order => `(?<![a-z])${order.join("[ ,.'’-]+")}(?![a-z])`);
}

function listPhoneSources(phone: string): string[] {
  const digits = phone.match(/\d/g) ?? [];
  return digits.length < 7 ? [] : [digits.join('[ ().-]{0,2}')];
}

/** Removes the details that code can identify. The user reviews the text for the rest. */
export function redactPersonalDetails(text: string, profile: KnownDetails): string {
  const sources = [
    ...[profile.displayName, profile.doctorName, profile.emergencyName].flatMap(listNameSources),
    ...[profile.doctorPhone, profile.emergencyPhone].flatMap(listPhoneSources),
    EMAIL_PATTERN.source,
  ];
  return text
    .replace(LABELLED_DETAIL_PATTERN, `$1 ${REPLACEMENT}`)
    .replace(new RegExp(sources.join('|'), 'gi'), REPLACEMENT);
}
