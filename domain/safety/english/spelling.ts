import { MEDICINES } from '../../medicines/catalogue';

const MIN_CORRECTED_LENGTH = 5;
const MAX_CORRECTED_LENGTH = 24;
// Shorter names are one typo away from ordinary words, such as Humira and humid.
const MIN_FUZZY_MEDICINE_LENGTH = 8;

// Supplements are left out because "more iron" is usually about food.
const MEDICINE_NAMES = MEDICINES.filter(({ medicineClass }) => medicineClass !== 'supplement')
  .flatMap(({ name, otherNames }) => [name, ...otherNames])
  .map(name => name.toLowerCase())
  .filter(name => /^[a-z]+$/.test(name))
  .concat(
    'medication medications medicines paracetamol acetaminophen ibuprofen sertraline citalopram fluoxetine amitriptyline oxycodone antidepressants immunosuppressants'.split(
      ' ',
    ),
  );

const VARIANTS_BY_SPELLING: Record<string, string> = {
  medicine: `${MEDICINE_NAMES.join(' ')} med meds drug drugs pill pills pils pillz tablet tablets tabs capsule capsules steroid steroids roids pred aza 6mp 5asa biologic biologics antibiotic antibiotics painkiller painkillers opioids opiates tylenol advil nurofen naproxen aspirin nsaids codeine tramadol morphine oxy oxys insulin diazepam xanax zopiclone foam enema enemas suppository suppositories`,
  // This one keeps its name as well, because taking it daily is an overdose.
  'medicine methotrexate': 'methotrexate mtx',
  'i am': 'im iam',
  'i have': 'ive',
  'i would': 'id',
  'he would': 'hed',
  'he is': 'hes',
  'she is': 'shes',
  'they are': 'theyre',
  'there is': 'theres',
  'what is': 'whats wats',
  'want to': 'wanna wana wanto',
  'going to': 'gonna gona gunna finna imma',
  'kill myself': 'killmyself kmself ctb unalive unlive',
  'self harm': 'selfharm selfharming selfharmin selfharmed sh shing',
  'do not': 'dont dnt',
  'does not': 'doesnt',
  'did not': 'didnt',
  'is not': 'isnt aint arent',
  'should not': 'shouldnt',
  'could not': 'couldnt',
  because: 'bc cos cuz coz bcs',
  tomorrow: 'tmrw tmr tomoro tommorow tomorow 2moro',
  people: 'ppl',
  ready: 'rdy',
  forever: '4ever 4eva forevr',
  anymore: 'nemore nomore',
  'life is': 'lifes',
  wrists: 'rists wrsits',
  extra: 'xtra',
  calf: 'calves',
  exist: 'exsist exsit excist exisit',
  existing: 'exsisting existin',
  was: 'wuz wos',
  dying: 'dyin dieing dyng',
  disappear: 'dissapear disapear dissappear',
  just: 'jus jst',
  wish: 'wsh',
  alive: 'aliv',
  hurt: 'hert',
  'was not': 'wasnt werent',
  'has not': 'hasnt havent hadnt',
  'will not': 'wont',
  'would not': 'wouldnt',
  'can not': 'cant cannot cnt',
  'no one': 'nobody noone',
  everyone: 'everybody every1 evry1 evryone',
  suicide:
    'sewerslide sewercide sewerside sewercidal sewerslidal sooicide sooicidal suiside sucide suicde seppuku',
  kill: 'kil kll kiil',
  killing: 'killin kiling',
  'killing myself': 'unaliving unalivin kmsing',
  die: 'diee dei diie diiee',
  dead: 'ded deadd unalived',
  want: 'wnt wan',
  better: 'beter bettr',
  life: 'lyfe lyf lfe lif liife',
  live: 'liv',
  living: 'livin liveing',
  overdose: 'od',
  overdosed: 'oded',
  overdosing: 'oding',
  tonight: 'tonite 2nite 2night tn',
  should: 'shud shld shoud shoudl',
  with: 'w',
  please: 'pls plz',
  this: 'dis',
  really: 'rly rlly realy',
  'i want': 'iwant',
  'i want to die': 'iwanttodie iwannadie iwtd',
  self: 'slef sefl selff',
  have: 'hav hve',
  myself: 'meself myslf mself',
  without: 'wo',
  here: 'hre',
  never: 'nvr nevr neva',
  again: 'agen agn',
  would: 'wud wld',
  could: 'cud cld',
  'end it': 'endit',
  'end my': 'endmy',
  thinking: 'thinkin thinkng',
  cutting: 'cuttin cuting',
  about: 'abt bout',
  'to die': 'todie',
  does: 'dus',
  you: 'u',
  stomach: 'belly tummy abdomen abdominal stomache',
  stool: 'stools poo poos poop poops faeces feces motions bm bms',
  diarrhoea: 'diarrhea diarhea',
  vomiting: 'vomit vomits vomited puking puked puke',
  fever: 'fevers feverish',
  temperature: 'temp',
};

// No common word is one typo away from any of these.
const TYPO_TARGETS =
  'suicide suicidal myself anymore overdose overdosed everyone disappear pointless vomiting temperature diarrhoea diagnose diagnosed stomach swollen'.split(
    ' ',
  );

// These are too short for any typo to be corrected, but swapped letters spell no other word.
const TRANSPOSITION_TARGETS =
  'again alive dead death dying exist harm hurt kill life live never wake want wish'.split(' ');

function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (nextLetter, index) => word.slice(0, index) + nextLetter + word[index] + word.slice(index + 2),
  );
}

const SPELLING_BY_VARIANT = new Map([
  ...TRANSPOSITION_TARGETS.flatMap(word =>
    listTranspositions(word).map(typo => [typo, word] as const),
  ),
  ...TYPO_TARGETS.map(word => [word, word] as const),
  ...['overdue', 'overdone', 'overdoes', 'diagnosis', 'diagnoses'].map(
    word => [word, word] as const,
  ),
  ...Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    variants.split(' ').map(variant => [variant, spelling] as const),
  ),
]);

/** Two words that are one typo apart share at least one of these keys. */
function listTypoKeys(word: string): string[] {
  return [
    word,
    ...Array.from(word, (_letter, index) => word.slice(0, index) + word.slice(index + 1)),
  ];
}

const SPELLING_BY_TYPO_KEY = new Map(
  [
    ...TYPO_TARGETS,
    ...MEDICINE_NAMES.filter(name => name.length >= MIN_FUZZY_MEDICINE_LENGTH),
  ].flatMap(word => listTypoKeys(word).map(key => [key, SPELLING_BY_VARIANT.get(word)] as const)),
);

/** Expands contractions and slang, corrects typos in key words, and maps every drug to "medicine". */
function standardiseWord(word: string): string {
  const spelling = SPELLING_BY_VARIANT.get(word);
  if (spelling) return spelling;
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) return word;
  return (
    listTypoKeys(word)
      .map(key => SPELLING_BY_TYPO_KEY.get(key))
      .find(Boolean) ?? word
  );
}

// Letters typed apart to get past a filter, as in "d i e".
const SPACED_LETTERS = / (?:d i e|d e a d|k i l l|k m s|s u i c i d (?:e|a l))(?= )/g;

const PHRASE_SPELLINGS: [RegExp, string][] = [
  [/ (my|him|her|them) self(?= )/g, ' $1self'],
  [/ (hurt|harm|burn|hang|end|dy|jump|overdos|feel|want|go|tak|bleed|vomit|be)in(?= )/g, ' $1ing'],
  [/ sewer (?:slide|slidal|side)(?= )/g, ' suicide'],
  [/ (?<!(?:char|chop) )sui(?= (?!mai ))/g, ' suicide'],
  [/ any (?:more|longer)(?= )/g, ' anymore'],
  [/ (want|going|need) 2(?= )/g, ' $1 to'],
  [/ (?:throwing|threw|thrown|throw|throws) up(?= )/g, ' vomiting'],
  [/ (?<!(?:[0-9]|few|many|several|of|two|three|four|five|ten) )kms(?= )/g, ' kill myself'],
  [/ (to|not|rather|would|should) b(?= )/g, ' $1 be'],
  [/ tonights the(?= )/g, ' tonight is the'],
  [/ with (?:o|out)(?= )/g, ' without'],
  [/ only 1(?= )/g, ' only one'],
  [/ (want to|wish i could) dye(?= [.,])/g, ' $1 die'],
  [/ 2(?= (?:live|die|be|kill|end|go|do|hurt|exist|sleep|stop) )/g, ' to'],
  [/ shed(?= (?:be|rather|like|love|prefer|sooner|kill|never) )/g, ' she would'],
  [/ un aliv(?:e|ing)(?= )/g, ' kill myself'],
  [/ (?:sleeping|sleep|pain|heart|prescription) medicine(?= )/g, ' medicine'],
  [/ medicine(?: medicine)+(?= )/g, ' medicine'],
];

/** Rewrites the output of `foldText` in the vocabulary that the English patterns use. */
export function standardiseEnglish(foldedText: string): string {
  const joinedText = foldedText.replace(SPACED_LETTERS, letters => ` ${letters.replace(/ /g, '')}`);
  return PHRASE_SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    joinedText.split(' ').map(standardiseWord).join(' '),
  );
}
