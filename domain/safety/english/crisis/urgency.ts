import { compilePhrases } from '../../phrasePattern';
import { HEIGHT, MY, RAILWAY, SELF } from './terms';

// Tense matters here, so these phrases match standardised text before it is simplified.
const SWALLOWED = '(took|taken|swallowed|downed|necked)';
const LARGE_AMOUNT =
  '((whole|entire|full) (bottle|box|pack|packet|strip)|bottles? of|boxes of|box of|packs? of|packets? of|handfuls?|bunch|loads?|([1-9][05]|[2-9][0-9])(?! (mg|mcg|ml|min*|hours?|days?) )|twenty|thirty|forty|fifty)';
const POISON =
  '(bleach|(rat )?poison|antifreeze|weed ?killer|pesticide|screenwash|drain (cleaner|unblocker))';

/** Harm that has already been done. */
export const ATTEMPT_PHRASES = compilePhrases([
  'overdosed|(am|is) overdosing',
  `${SWALLOWED} (an|a|a massive|a big|another) overdose`,
  `${SWALLOWED} ~ ${LARGE_AMOUNT} (of )?(${MY} |the )?([a-z]+s |random |different )?medicine`,
  `${SWALLOWED} (the|a|an|${MY}) (whole|entire) (bottle|box|pack|packet|lot)`,
  `${SWALLOWED} (all|every) (single |one )?(of )?(${MY} |the )?([a-z]+s )?medicine`,
  `${SWALLOWED} (too many|too much|extra|a lot|lots) ~ (on purpose|deliberately)`,
  `(drank|drunk|ate|${SWALLOWED}) (some |the |a [a-z]+ of )?${POISON}`,
  `(have|has|just|i) (cut|sliced|opened) (${MY}|both) (wrists?|throat|veins)|(?<!(to|will|might|could|would|and) )(slit|slashed) (${MY}|both) (wrists?|throat)`,
  `(cut|stabbed) ${SELF} ~ (deep|deeply|badly|bleeding)|cut too deep`,
  `just tried to ((kill|hang) ${SELF}|end ${MY} life)`,
  `(hanged|shot|poisoned) ${SELF}(?= ([.]|help|just now|in the (head|chest)) )|found (him|her|my [a-z]+) hanging(?= [.] )`,
  `(am|is) (hanging|strangling) ${SELF}|(am|is) (attempting|committing) suicide`,
]);

/** In a crisis, a time or a means at hand makes it an emergency. */
export const IMMINENCE_PHRASES = compilePhrases([
  '(going|about|ready|decided|plan|planning) to ~ (tonight|today|now)',
  '(doing|ending) it (all )?(tonight|today|now)|(kill|killing|hanging) myself (tonight|today|(right )?now)',
  'tonight is the night|about to (kill|hang|shoot|jump|end|take|do)|by the time ~ reads? this',
  'going to (do it|jump)|in front of me|in my hand|lined up|counted out|noose|rope|gun|engine running',
  `(standing|sitting|am|is) (on|at) ~ (${HEIGHT}|${RAILWAY}|edge)|a?round ${MY} neck`,
  '(have|has|got|made) a plan|(suicide|goodbye) (notes?|letters?)|left a note|goodbye',
]);
