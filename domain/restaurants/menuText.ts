const HEADING_PATTERN =
  /^\W*(?:starters|appeti[sz]ers|small plates|mains|main courses|entrees|specials|sides|side dishes|desserts|puddings|drinks)\W*$/;
const PRICE_SYMBOL_PATTERN = /[£$€¥]/g;
const BRACKETED_TEXT_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
const DIET_MARK_PATTERN = /\b(?:v|ve|vg|gf|df)[ao]?\b(?: (?:available|option))?/g;
const NUT_MARK_PATTERN = /(^.|[,/] ?| )n(?= ?[,/)\]])/g;
// European menus can number the 14 regulated allergens.
const ALLERGEN_NUMBERS_PATTERN = /^\W+(?:(?:1[0-4]|[1-9])\W+)+$/;
const GENERAL_NOTE_PATTERN =
  /\b(?:all|every\w*|we|kitchens?|fryers?|dishes|meals|food|products|may contain|traces?|allerg\w*)\b/;

/**
 * "n" means that a dish contains nuts, and the diet marks name no ingredient. The food parser
 * ignores numbers, so allergen numbers become a word that it reports as unknown.
 */
function expandMarks(bracketedText: string): string {
  if (ALLERGEN_NUMBERS_PATTERN.test(bracketedText)) return '(footnotes)';
  return bracketedText.replace(DIET_MARK_PATTERN, '').replace(NUT_MARK_PATTERN, '$1nuts');
}

/** Splits lower-case menu text into lines, without course headings, price symbols or diet marks. */
export function listContentLines(text: string): string[] {
  return text
    .split('\n')
    .filter(line => !HEADING_PATTERN.test(line))
    .map(line =>
      line.replace(PRICE_SYMBOL_PATTERN, ' ').replace(BRACKETED_TEXT_PATTERN, expandMarks),
    );
}

/** The lines of a dish's `description` from the first that may cover other dishes too. */
export function listNoteLines(description: string): string[] {
  const lines = listContentLines(description);
  const noteIndex = lines.findIndex(line => GENERAL_NOTE_PATTERN.test(line));
  return noteIndex === -1 ? [] : lines.slice(noteIndex);
}
