import type { TravelGuide } from '../../domain/records/kinds/aiModules';
import type { Option } from '../types/option.type';
import { formatDate } from './format.helper';
import { html } from './html.helper';
import { renderList, type PdfDocument } from './pdf.helper';

export const GUIDE_SECTIONS: Option<keyof TravelGuide['content']>[] = [
  { value: 'bathroomAccess', label: 'Bathroom access', icon: 'toilet' },
  { value: 'foodRisks', label: 'Food risks', icon: 'silverware-fork-knife' },
  { value: 'medicationCarrying', label: 'Carrying medication', icon: 'medical-bag' },
  { value: 'insuranceChecklist', label: 'Insurance checklist', icon: 'shield-check-outline' },
];

export const GUIDE_NOTICE =
  "Written by AI. Rules change, so check your medicines with the country's embassy and your IBD team.";

export function formatTripDates({ startDate, endDate }: TravelGuide): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

export function buildTravelGuideDocument(guide: TravelGuide): PdfDocument {
  const sections = GUIDE_SECTIONS.map(
    ({ value, label }) => html`<h2>${label}</h2>${renderList(guide.content[value])}`,
  );
  return {
    title: `Travel guide: ${guide.destination}`,
    subtitle: formatTripDates(guide),
    body: html`${sections}<p><small>${GUIDE_NOTICE}</small></p>`,
  };
}
