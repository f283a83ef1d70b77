import { compilePhrases } from '../../phrasePattern';

const FILLER_WORDS = compilePhrases(
  [
    'just|really|honestly|actually|literally|simply|seriously|genuinely|truly|totally|completely|desperately|probably|maybe|perhaps|basically|absolutely|definitely|exactly|quite|somehow',
    'often|always|constantly|still|even|ever|very|also|kinda|kind of|sort of|sorta|lowkey|highkey|fucking|fkn|fuckin|freaking|damn|single',
  ],
  'g',
);

// Dropping these also makes notes, texts and learners' grammar match the same phrases.
const GRAMMAR_WORDS = compilePhrases(
  ['a|an|the|any|to|am|is|are|was|were|be|been|being|have|has|had|having'],
  'g',
);

/** Applied in order, before words are reduced to their base forms. */
const PHRASES_BY_SYNONYM = {
  nobody: 'no one|not a soul',
  not: '((do|does|did) )?not|no longer|no more(?= (?!pain|suffering)[a-z])|never|no(?! more)|zero|hardly any|(run|ran|running) out of(?= reasons|hope|fight|strength)',
  'not want': 'not (think|sure|know|feel) (if |that |like |whether )?(i|he|she) wants?',
  'can not':
    'not (think|sure|know|see|feel) (if |how |that |like |how (much )?(long|longer|more) )?(i|he|she) (can|could)|(unable|not able) to',
  continue:
    '(carry|carries|carrying|go|going|soldier|push|struggle) on|(keep|keeps|keeping)( on)? going',
  will: 'going to(?! (the|a|my|bed|sleep|heaven) )|would(?! (like|love|prefer|rather|sooner|welcome) )|shall',
  'i will': '(?<!(am|is|was|so|be|being|feel|feeling|been|get|got) )ill',
  'it will': 'itll|itd|thatd|thatll',
  'he will': '(hell|shell)(?= (be|do|rather|not|need|get|kill|hurt|end|take|try|like) )',
  'they will': 'theyll|theyd|youll|youd|wed',
  want: '(would )?(prefer|prefers|rather|sooner(?! i )|welcome)|(would|should) (like|love)|(long|longs|longing) (for|to)(?! work)|feels? like(?= [a-z]{1,12}ing )|(?<!(not|all|lost|of|any|up) )hop(e|es|ed|ing)( for)?|(wish|pray|yearn|crav|tempt)(e|s|es|ed|ing)?( for)?|beg(s|ged|ging)?( for)?|urges?(?= to)|desire|hopefully|with (any )?luck|fingers crossed|can not wait(?= to)|look(ing)? forward',
  think:
    '(think|thinks|thinking|thoughts?|consider*|contemplat*|imagin*|pictur(ing|ed)|visuali[sz]*|fantas(y|ies|i[sz]*)|daydream*|dream*|wonder(s|ed|ing)?|obsess*|ideas?(?= of)|toying with|(mind|head|brain) (keeps? )?(goes|going|continue|drifts|drifting|wanders|wandering)( back)?)( a lot)?( (about|of))?',
  'tired of':
    '(sick|tired|weary|exhausted|fed up|(my|his|her) fill|bored|enough|done|finished|(?<!(go|going|went|gone|follow) )through)( and tired)? (of|with|from)|(give|gives|giving|given|gave) up on',
  'give up': '(had|have) enough(?= ([.,]|and|now|i) )|throw(ing)? in the towel',
  forever: 'for ever|for good|permanent(ly)?|once and for all|eternal(ly)?|for keeps|for always',
  disappear: 'vanish*|(fad|slip|slipp|drift)(e|es|s|ed|ing)? away',
  die: 'pass(ing)? away|drop dead|croak|perish|flatline|kick the bucket|be no more|(be )?(six|6) (feet|ft) under|push(ing)? up daisies|meet my maker|snuff it|(bleed|starve|drink myself|freeze) to death',
  exist:
    'existence|(?<=(not|stop|cease to|not want to) )be(ing)?( anything)?(?= ([.,]|anymore|at all) )',
  wake: '(wake|wakes|waking|woke|woken)( back)?( up)?|(come|came|coming) round|open(s|ed)? (my|his|her) eyes',
  sleep: '(go|going|went) to sleep|(fall|falling|fell) asleep|asleep',
  here: '(stick|sticking|stay|staying|hang|hanging) around|(?<=(be|being|not|am|was|were|me|him|her) )around(?! (people|smokers|food|his|her) )|in the picture',
  gone: 'out of the picture|not with (you|us) anymore',
  world: 'earth|planet',
  'all my medicine':
    '(all|every)( last)?( one)?( of)?( (my|his|her|the|these|those))?( [a-z]+s)? medicine',
  everything: 'it all|all of (it|this)|all this',
  anymore: '(?<!^)(at this point|these days)',
};

const SYNONYM_PATTERNS = Object.entries(PHRASES_BY_SYNONYM).map(([synonym, phrases]) => ({
  pattern: compilePhrases([phrases], 'g'),
  replacement: ` ${synonym}`,
}));

const REGULAR_WORDS = `
  ankle apologise apologize arm arrange ask attempt bang bear belong bite blade bleed bother bottle
  breathe bridge bruise burden burn care carve cease check choke choose cliff climb close collect
  come count crash cut decide delete deserve dig disappear drag drink drive drown eat end erase
  escape exist expect face fail fall feel fight find finish gather get give go goodbye google gun
  hang happen harm hate help hide hit hoard hold hurt injure intend join jump keep kill know leave
  leg let letter line live load look lose make mark matter message method mind miss need note
  notice open overdose pick pinch plan poison prepare press promise pull punch punish put quit
  razor reason refuse regret rehearse rehome relapse research rest ruin save say scald scratch
  search see seem sell shoot sit skip slap slash sleep slice slip slit sound stab stand stare start
  starve stash stay steer step stockpile stop strangle suffer suffocate survive swallow swerve take
  talk tell thigh threaten throw top trust try turn use wait walk want way wrist write`;

// "Died", "done" and "gone" keep their form, because it changes their sense.
const IRREGULAR_FORMS_BY_WORD = {
  bleed: 'bled',
  buy: 'bought buying buys buyed purchased ordered',
  can: 'could',
  choose: 'chose chosen',
  come: 'came',
  die: 'dies dying',
  dig: 'dug',
  do: 'does did doing',
  drink: 'drank',
  drive: 'drove driven',
  feel: 'felt',
  find: 'found',
  get: 'got gotten',
  give: 'gave given',
  go: 'went',
  hang: 'hung',
  hide: 'hid hidden',
  hold: 'held',
  keep: 'kept',
  knife: 'knives',
  leave: 'left',
  lose: 'lost',
  make: 'made',
  might: 'may',
  say: 'said',
  scar: 'scars',
  see: 'saw seen',
  sell: 'sold',
  sit: 'sat',
  stand: 'stood',
  take: 'took taken',
  tell: 'told',
  throw: 'threw thrown',
  tie: 'tied tying',
  try: 'tried tries',
  until: 'till til',
  write: 'wrote written',
};

/** Over-generates ("stoped", "stopin"), which also covers common misspellings. */
function listInflections(word: string): string[] {
  const stems = [word, word.replace(/e$/, ''), word + word.slice(-1)];
  const suffixedForms = stems.flatMap(stem => [`${stem}ed`, `${stem}ing`, `${stem}in`]);
  const pluralForm = /(ch|sh|ss|o)$/.test(word) ? `${word}es` : `${word}s`;
  return [pluralForm, ...suffixedForms];
}

const BASE_FORM_BY_INFLECTION = new Map([
  ...REGULAR_WORDS.trim()
    .split(/\s+/)
    .flatMap(word => listInflections(word).map(form => [form, word] as const)),
  ...Object.entries(IRREGULAR_FORMS_BY_WORD).flatMap(([word, forms]) =>
    forms.split(' ').map(form => [form, word] as const),
  ),
]);

/**
 * Reduces standardised English to the base forms that the crisis lexicon is written in:
 * "i really do not wish to be around" becomes "i not want here".
 */
export function simplifyEnglish(text: string): string {
  return SYNONYM_PATTERNS.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    text.replace(FILLER_WORDS, ''),
  )
    .replace(GRAMMAR_WORDS, '')
    .split(' ')
    .map(word => BASE_FORM_BY_INFLECTION.get(word) ?? word)
    .join(' ');
}
