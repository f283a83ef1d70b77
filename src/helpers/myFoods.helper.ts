import { compareStrings } from '../../domain/collections';
import { capitaliseText } from '../../domain/food';
import type { MyFood } from '../../domain/records/kinds/food';
import type { Profile } from '../../domain/records/kinds/profile';
import { FOOD_VERDICT_OPTIONS } from '../constants/foodOptions';
import {
  DIAGNOSIS_OPTIONS,
  DIET_TYPE_OPTIONS,
  FLARE_STATUS_OPTIONS,
  GUT_FACTOR_OPTIONS,
} from '../constants/profileOptions';
import { formatDate } from './format.helper';
import { html } from './html.helper';
import { getOptionLabel } from './option.helper';
import { renderTable, type PdfDocument } from './pdf.helper';

export function compareMyFoods(left: MyFood, right: MyFood): number {
  return compareStrings(left.name.toLowerCase(), right.name.toLowerCase());
}

function joinValues(values: string[]): string {
  return values.join(', ') || 'None listed';
}

export function buildMyFoodsDocument(
  myFoods: MyFood[],
  profile: Profile,
  medications: string[],
): PdfDocument {
  const profileTable = renderTable(
    [],
    [
      ['Diagnosis', getOptionLabel(DIAGNOSIS_OPTIONS, profile.diagnosis)],
      ['Status today', getOptionLabel(FLARE_STATUS_OPTIONS, profile.flareStatus)],
      ['Diet', getOptionLabel(DIET_TYPE_OPTIONS, profile.dietType)],
      [
        'Gut factors',
        joinValues(profile.gutFactors.map(factor => getOptionLabel(GUT_FACTOR_OPTIONS, factor))),
      ],
      ['Allergies', joinValues(profile.allergies)],
      ['Medicines in the last three days', joinValues(medications)],
    ],
  );
  const sections = FOOD_VERDICT_OPTIONS.map(({ value, label }) => {
    const rows = myFoods
      .filter(({ verdict }) => verdict === value)
      .sort(compareMyFoods)
      .map(({ name, notedOn, flareStatus }) => [
        capitaliseText(name),
        formatDate(notedOn),
        getOptionLabel(FLARE_STATUS_OPTIONS, flareStatus),
      ]);
    return (
      rows.length > 0 &&
      html`<h2>${label} (${rows.length})</h2>${renderTable(['Food', 'Noted on', 'Status then'], rows)}`
    );
  });
  return {
    title: 'My foods',
    subtitle: profile.displayName,
    body: html`${profileTable}${sections}<p><small>These are personal observations, not the results of allergy or intolerance tests.</small></p>`,
  };
}
