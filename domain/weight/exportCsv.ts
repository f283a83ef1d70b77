import Papa from 'papaparse';
import type { WeightEntry } from '../records/kinds/weight';

// Without it, Excel reads a UTF-8 file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that already starts with apostrophes is escaped too, which makes the escape reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Writes each value in the unit in which it was entered, so the file imports back unchanged. */
export function writeWeightCsv(entries: WeightEntry[]): string {
  const fields = ['Date', 'Time', 'Weight', 'Unit', 'Note', 'Confirmed'];
  const data = entries.map(({ at, enteredValue, enteredUnit, note = '', isConfirmed }) => [
    ...at.split('T'),
    enteredValue,
    enteredUnit,
    note,
    isConfirmed ? 'yes' : '',
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
