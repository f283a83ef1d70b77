import { listCurrentMedicines } from '../../domain/medicines/currentMedicines';
import type { Profile } from '../../domain/records/kinds/profile';
import type { LocalDate } from '../../domain/time/localTime';
import { DIAGNOSIS_OPTIONS, GUT_FACTOR_OPTIONS } from '../constants/profileOptions';
import type { SosCard } from '../types/sosCard.type';
import { getOptionLabel } from './option.helper';
import { renderTable, type PdfDocument } from './pdf.helper';

export const NONE_RECORDED = 'None recorded';

export interface SosSection {
  title: string;
  lines: string[];
}

export interface Contact {
  role: string;
  name: string;
  phone: string;
}

export function describeDiagnosis({
  diagnosis,
  diagnosisYear,
}: Pick<Profile, 'diagnosis' | 'diagnosisYear'>): string {
  const label = getOptionLabel(DIAGNOSIS_OPTIONS, diagnosis);
  return diagnosisYear ? `${label}, diagnosed ${diagnosisYear}` : label;
}

export function listSosSections({ profile, treatments }: SosCard, today: LocalDate): SosSection[] {
  const gutFactors = profile.gutFactors.map(factor => getOptionLabel(GUT_FACTOR_OPTIONS, factor));
  return [
    { title: 'Allergies', lines: profile.allergies },
    {
      title: 'Medicines',
      lines: listCurrentMedicines(treatments, today).map(({ name, dose }) =>
        dose ? `${name}, ${dose}` : name,
      ),
    },
    { title: 'Surgeries and gut', lines: [...gutFactors, ...profile.surgeries] },
  ];
}

export function listContacts(
  profile: Pick<Profile, 'emergencyName' | 'emergencyPhone' | 'doctorName' | 'doctorPhone'>,
): Contact[] {
  return [
    { role: 'Emergency contact', name: profile.emergencyName, phone: profile.emergencyPhone },
    { role: 'Doctor or IBD team', name: profile.doctorName, phone: profile.doctorPhone },
  ];
}

export function buildSosDocument(card: SosCard, today: LocalDate): PdfDocument {
  const contactSections = listContacts(card.profile).map(({ role, name, phone }) => ({
    title: role,
    lines: [name, phone].filter(Boolean),
  }));
  const rows = [...listSosSections(card, today), ...contactSections].map(({ title, lines }) => [
    title,
    lines.join('\n') || NONE_RECORDED,
  ]);
  return {
    title: 'Emergency medical card',
    subtitle: `${card.profile.displayName} · ${describeDiagnosis(card.profile)}`,
    body: renderTable([], rows),
  };
}
