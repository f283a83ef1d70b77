import {
  listCurrentMedicines,
  type CurrentMedicine,
} from '../../domain/medicines/currentMedicines';
import type { Profile } from '../../domain/records/kinds/profile';
import type { LocalDate } from '../../domain/time/localTime';
import { DIAGNOSIS_OPTIONS, GUT_FACTOR_OPTIONS } from '../constants/profileOptions';
import type { SosCard, SosTreatments } from '../types/sosCard.type';
import { describeSchedule } from './dailyCare.helper';
import { getOptionLabel } from './option.helper';
import { renderTable, type PdfDocument } from './pdf.helper';

export const NONE_RECORDED = 'None recorded';

interface SosLine {
  text: string;
  detail?: string;
}

export interface SosSection {
  title: string;
  lines: SosLine[];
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

function describeMedicine({ name, dose }: CurrentMedicine): string {
  return dose ? `${name}, ${dose}` : name;
}

/** Gives the schedule too, so that a weekly dose is never read as a daily one. */
function listMedicineLines({ medications, infusions }: SosTreatments, today: LocalDate): SosLine[] {
  const courses = medications.flatMap(({ schedule, times, ...course }) =>
    listCurrentMedicines({ medications: [course], infusions: [] }, today).map(medicine => ({
      text: describeMedicine(medicine),
      detail: schedule && times && describeSchedule({ schedule, times }),
    })),
  );
  const infusedDrugs = listCurrentMedicines({ medications: [], infusions }, today);
  return [...courses, ...infusedDrugs.map(drug => ({ text: describeMedicine(drug) }))];
}

export function listSosSections({ profile, treatments }: SosCard, today: LocalDate): SosSection[] {
  const gutFactors = profile.gutFactors.map(factor => getOptionLabel(GUT_FACTOR_OPTIONS, factor));
  return [
    { title: 'Allergies', lines: profile.allergies.map(text => ({ text })) },
    { title: 'Medicines', lines: listMedicineLines(treatments, today) },
    {
      title: 'Surgeries and gut',
      lines: [...gutFactors, ...profile.surgeries].map(text => ({ text })),
    },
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
  const contactSections: SosSection[] = listContacts(card.profile).map(({ role, name, phone }) => ({
    title: role,
    lines: [name, phone].filter(Boolean).map(text => ({ text })),
  }));
  const rows = [...listSosSections(card, today), ...contactSections].map(({ title, lines }) => [
    title,
    lines.map(({ text, detail }) => (detail ? `${text} · ${detail}` : text)).join('\n') ||
      NONE_RECORDED,
  ]);
  return {
    title: 'Emergency medical card',
    subtitle: `${card.profile.displayName} · ${describeDiagnosis(card.profile)}`,
    body: renderTable([], rows),
  };
}
