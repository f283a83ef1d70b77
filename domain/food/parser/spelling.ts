import Fuse from 'fuse.js';

const MIN_TYPO_LENGTH = 4;
const MIN_KEY_ERROR_LENGTH = 6;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
const MIN_TWO_EDIT_LENGTH = 7;
const MAX_GUESSED_LENGTH = 7;
const MAX_RARE_STEM_COUNT = 3;
const FUSE_OPTIONS = { threshold: 0.5, ignoreLocation: true, shouldSort: false };

export type SpellingCorrector = (stem: string) => string | undefined;

/** The optimal string alignment distance, in which a transposition is one edit. */
function getEditDistance(left: string, right: string): number {
  const rows = [Array.from({ length: right.length + 1 }, (_unused, column) => column)];
  for (let row = 1; row <= left.length; row++) {
    rows[row] = [row];
    for (let column = 1; column <= right.length; column++) {
      const isTransposed =
        row > 1 && left[row - 1] === right[column - 2] && left[row - 2] === right[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + (left[row - 1] === right[column - 1] ? 0 : 1),
        isTransposed ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[left.length][right.length];
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function toSoundPattern(word: string): string {
  return collapseRepeats(
    word
      .replace(/[aeiouy]/g, 'a')
      .replace(/[ksz]/g, 'c')
      .replace(/h/g, ''),
  );
}

/** For words one edit apart: true for an extra letter or a letter from the neighbouring key. */
function isKeyError(typed: string, candidate: string): boolean {
  if (typed.length !== candidate.length) return true;
  const index = [...typed].findIndex((letter, position) => letter !== candidate[position]);
  return (
    Math.abs(KEYBOARD_ROWS.indexOf(typed[index]) - KEYBOARD_ROWS.indexOf(candidate[index])) === 1
  );
}

/** Short words are often one edit from another real word (soap, soup), so fewer edits qualify. */
function isPlausibleTypo(typed: string, candidate: string, distance: number): boolean {
  if (collapseRepeats(typed) === collapseRepeats(candidate)) return true;
  const soundsAlike = toSoundPattern(typed) === toSoundPattern(candidate);
  if (distance > 1) return distance === 2 && typed.length >= MIN_TWO_EDIT_LENGTH && soundsAlike;
  const isTransposition = [...typed].sort().join() === [...candidate].sort().join();
  return (
    (typed.length >= MIN_KEY_ERROR_LENGTH && isKeyError(typed, candidate)) ||
    candidate.length > typed.length ||
    isTransposition ||
    (typed.length > MIN_TYPO_LENGTH && soundsAlike)
  );
}

/**
 * True when `typed` may as well be a food that the catalogue lacks: "griot" is one letter from
 * "grit". That is unlikely for a long word, a doubled letter or a stem that many phrases use.
 */
export function isGuess(typed: string, stem: string, stemCount: number): boolean {
  return (
    typed.length <= MAX_GUESSED_LENGTH &&
    stemCount <= MAX_RARE_STEM_COUNT &&
    collapseRepeats(typed) !== collapseRepeats(stem)
  );
}

/**
 * Fuse matches substrings ("tea" in "steak"), so it only proposes candidates, and a whole-word
 * comparison decides. `stemCounts` holds how many phrases use each stem, which breaks ties.
 * A stem with a count of 0 is known but is never the result of a correction.
 */
export function createSpellingCorrector(stemCounts: Map<string, number>): SpellingCorrector {
  const indexes = new Map<string, Fuse<string>>();

  function getIndex(typed: string): Fuse<string> {
    const key = `${typed[0]}${typed.length}`;
    let index = indexes.get(key);
    if (!index) {
      const stems = [...stemCounts.keys()].filter(
        stem =>
          stem[0] === typed[0] &&
          stemCounts.get(stem) !== 0 &&
          Math.abs(stem.length - typed.length) <= 2,
      );
      index = new Fuse(stems, FUSE_OPTIONS);
      indexes.set(key, index);
    }
    return index;
  }

  return typed => {
    if (stemCounts.has(typed) || typed.length < MIN_TYPO_LENGTH || !/^[a-z]+$/.test(typed)) {
      return undefined;
    }
    const [best, runnerUp] = getIndex(typed)
      .search(typed)
      .map(({ item }) => ({
        stem: item,
        distance: getEditDistance(typed, item),
        count: stemCounts.get(item) ?? 0,
      }))
      .filter(({ stem, distance }) => isPlausibleTypo(typed, stem, distance))
      .sort((left, right) => left.distance - right.distance || right.count - left.count);
    if (!best) return undefined;
    const isAmbiguous =
      typed.length === MIN_TYPO_LENGTH &&
      runnerUp?.distance === best.distance &&
      collapseRepeats(typed) !== best.stem;
    return isAmbiguous ? undefined : best.stem;
  };
}
