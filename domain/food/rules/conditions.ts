import type { HealthContext } from '../../contracts/food';
import { identifyMedicine, isImmunosuppressant } from '../../medicines/identifyMedicine';
import { interpretAllergies, type FoodAllergy } from './interpretAllergies';
import type { Condition, MedicineCondition } from './rule.type';

const CONDITIONS_BY_MEDICINE_ID: Record<string, MedicineCondition | undefined> = {
  budesonide: 'grapefruitSensitive',
  upadacitinib: 'grapefruitSensitive',
  ciclosporin: 'grapefruitSensitive',
  tacrolimus: 'grapefruitSensitive',
  tofacitinib: 'tofacitinib',
  metronidazole: 'alcoholReactive',
  tinidazole: 'alcoholReactive',
  methotrexate: 'methotrexate',
  ciprofloxacin: 'ciprofloxacin',
  ozanimod: 'ozanimod',
};
/** Classes of medicine, for names that the medicine catalogue lacks. */
const CLASS_PATTERNS: [MedicineCondition, RegExp][] = [
  [
    'immunosuppressant',
    /\b(cortico)?steroids?\b|biologic|immunosuppress|anti.?tnf|\bjak\b|\baza\b|mab\b|tinib\b|limus\b|mycophenol/i,
  ],
  ['tofacitinib', /\bjak\b|tinib\b|limus\b/i],
  ['ciprofloxacin', /floxacin|cycline/i],
  ['unidentifiedMedicine', /statin\b|dipine\b/i],
];
const MEDICINE_SEPARATOR_PATTERN = /[,;+&/]| and | with /i;

interface PersonConditions {
  /** Maps each condition to the names of the medicines that cause it, if any. */
  conditions: Map<Condition, string[]>;
  allergies: FoodAllergy[];
}

function listClassConditions(text: string): [MedicineCondition, medicineName: string][] {
  return CLASS_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([condition]) => [
    condition,
    text.trim(),
  ]);
}

function listMedicineConditions(text: string): [MedicineCondition, medicineName: string][] {
  // Single words are tried too, since "prednisone Rinvoq" names two medicines with no separator.
  const parts = text.split(MEDICINE_SEPARATOR_PATTERN);
  const medicines = [
    ...new Set([...parts, ...text.split(' ')].flatMap(part => identifyMedicine(part) ?? [])),
  ];
  const entries = parts.filter(part => !identifyMedicine(part)).flatMap(listClassConditions);
  if (medicines.length + entries.length === 0) return [['unidentifiedMedicine', text]];
  for (const medicine of medicines) {
    const condition = CONDITIONS_BY_MEDICINE_ID[medicine.id];
    if (condition) entries.push([condition, medicine.name]);
    if (isImmunosuppressant(medicine)) entries.push(['immunosuppressant', medicine.name]);
  }
  return entries;
}

/** Lactose matters by the serving, so an unlisted minor ingredient needs no warning. */
function isLactoseIntolerance({ attributes, foodKeys }: FoodAllergy): boolean {
  return foodKeys.length === 0 && attributes.length === 1 && attributes[0] === 'lactose';
}

export function readConditions(context: HealthContext): PersonConditions {
  const allergies = interpretAllergies(context.allergies);
  const profileConditions: Condition[] = [
    'always',
    context.diagnosis,
    context.flareStatus,
    context.dietType,
    ...context.gutFactors,
  ];
  const conditions = new Map<Condition, string[]>(
    profileConditions.map(condition => [condition, []]),
  );
  if (context.isPregnant) conditions.set('pregnant', []);
  if (!allergies.every(isLactoseIntolerance)) conditions.set('foodAllergy', []);
  for (const [condition, medicineName] of context.medications.flatMap(listMedicineConditions)) {
    conditions.set(condition, [...(conditions.get(condition) ?? []), medicineName]);
  }
  return { conditions, allergies };
}
