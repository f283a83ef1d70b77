import type { Profile } from '../records/kinds/profile';
import { redactNames, REPLACEMENT } from './redactNames';

type KnownDetails = Pick<
  Profile,
  'displayName' | 'doctorName' | 'emergencyName' | 'doctorPhone' | 'emergencyPhone'
>;

const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g;
// A label starts a column, and its value ends at the next column or at the end of the line.
const LABELLED_DETAIL_PATTERN =
  /((?:^| {2})(?:(?:patient|(?:patient |full |first |last |sur|fore)?name|address|tel|phone) ?:|d\.?o\.?b\b\.?:?|date of birth:?|mrn\b:?|(?:nhs|hospital|patient) (?:no|number|id)\b\.?:?)) *\S+(?: \S+)*/gim;

function listPhoneSources(phone: string): string[] {
  const digits = phone.match(/\d/g) ?? [];
  return digits.length < 7 ? [] : [digits.join('[ ().-]{0,2}')];
}

/** Removes the details that code can identify. The user reviews the text for the rest. */
export function redactPersonalDetails(text: string, profile: KnownDetails): string {
  const sources = [
    ...[profile.doctorPhone, profile.emergencyPhone].flatMap(listPhoneSources),
    EMAIL_PATTERN.source,
  ];
  const textWithNames = text
    .replace(LABELLED_DETAIL_PATTERN, `$1 ${REPLACEMENT}`)
    .replace(new RegExp(sources.join('|'), 'gi'), REPLACEMENT);
  return redactNames(textWithNames, profile.displayName, [
    profile.doctorName,
    profile.emergencyName,
  ]);
}
