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
const IMMUNOSUPPRESSANT_CLASS_PATTERN =
  /\b(cortico)?steroids?\b|biologic|immunosuppress|anti.?tnf|\bjak\b|\baza\b|mab\b|tinib\b|mycophenol/i;
const MEDICINE_SEPARATOR_PATTERN = /[,;+&/]| and | with /i;

interface PersonConditions {
  /** Maps each condition to the names of the medicines that cause it, if any. */
  conditions: Map<Condition, string[]>;
  allergies: FoodAllergy[];
}

function listMedicineConditions(text: string): [MedicineCondition, medicineName: string][] {
  // Single words are tried too, since "prednisone Rinvoq" names two medicines with no separator.
  const parts = [...text.split(MEDICINE_SEPARATOR_PATTERN), ...text.split(' ')];
  const medicines = [...new Set(parts.flatMap(part => identifyMedicine(part) ?? []))];
  if (medicines.length === 0) {
    return [
      [
        IMMUNOSUPPRESSANT_CLASS_PATTERN.test(text) ? 'immunosuppressant' : 'unidentifiedMedicine',
        text,
      ],
    ];
  }
  const entries: [MedicineCondition, string][] = [];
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
