import { defineSign, type CombinedRule } from '../phrasePattern';

const SEVERE =
  '(severe|unbearable|excruciating|agoni[sz]ing|extreme|intense|worst|terrible|horrific|crushing|awful|horrendous|stabbing|sudden)';
const HEAVY =
  '(lots?|loads|much|great deal|masses|heaps|buckets?|huge amounts?|tons?|pints?|cups?|cupfuls?|pools?|full|large amounts?|filled|filling|fills)';
const SIX_OR_MORE =
  '([6-9]|[1-4][0-9]|six|seven|eight|nine|ten|eleven|twelve|fifteen|twenty|dozen)';

const VOMITING = defineSign('vomiting|being sick|been sick|retching|bringing up|spewing|heaving');
const PAIN = defineSign(
  'pain|pains|painful|cramps?|cramping|crampy|can not sit|agony|hurts?|hurting|tender|sore|aches?|aching|throbbing',
);
const SWELLING = defineSign(
  'swollen|swelling|swelled|distended|puffy|puff(ed|ing) up|very big|huge|blown up|like a drum|very bloated|ballooned|twice the size|bigger than',
);
const BLOOD = defineSign('blood|bloody|bleeding|bled|maroon|clots');
const FAINTNESS = defineSign(
  'dizzy|giddy|woozy|spinning|faint|light ?headed|clammy|white as|(very|really|so) (pale|weak)|(heart|pulse) (is )?(racing|pounding)|racing heart|(can not|barely|hardly) stand',
);
const FEVER = defineSign(
  'fever|chills|rigors|shivering|shivers|shivery|shaking with (the )?cold|the shakes|burning up|(high|a) temperature',
  'temperature ~ (37_[89]|(3[89]|4[0-2]|10[0-6])(_[0-9])?)[cf]?',
  '(3[89]|4[01]|10[1-5])(_[0-9])? ?(c|f|degrees)(?! outside)|(?<!weigh |weight )3[89]_[0-9](?! (kg|kilos))',
);
const NO_OUTPUT = defineSign(
  '(not|no|unable to|stopped) (been able to )?(pass|passed|passing) (any |a )?(gas|wind|stool|anything)',
  '(no|zero) (stoma |ileostomy )?(output|gas|wind|bowel movements?)|not (pooped|pooed|farted|fart|stool|had (a bowel movement|any output))',
  '(stoma|ileostomy|colostomy|ostomy|bag)s? ~ (stopped|blocked|empty|nothing|not (done anything|filled|filling|emptied|working|worked|produced|producing|moved|output|put out))',
  'nothings? ~ (stoma|ileostomy|colostomy|ostomy|bag|coming out|come out)',
);

/** An emergency that the writer names outright, whatever its cause. */
const DECLARED_EMERGENCY = defineSign(
  '(?<=^ |[.] |please |someone )(call|phone|dial|get|send) (me |us )?(an ambulance|999|911|112|emergency services)',
  '(?<=^ |[.] |(?<!(do|would|will|if) )(i|we) )need (an )?(ambulance|paramedics)|ambulance (please|now)|this is a medical emergency',
  '(?<=^ |(am|is) )having a (heart attack|stroke)|is in cardiac arrest',
  '(is|am) choking(?! up| down| on (the irony|my words))|is (not|barely) breathing|stopped breathing|has no pulse|doing cpr',
  '(struggling|fighting) for (air|breath)|rash ~ not fade (under|when)',
);

export const EMERGENCY_RULES: CombinedRule[] = [
  [DECLARED_EMERGENCY],
  [
    defineSign('(heart|pulse) ~ (racing|pounding|1[2-9][0-9])'),
    defineSign('dizzy|faint|woozy|light ?headed|clammy|breathless|fever|grey|gray|pale|cold|weak'),
  ],
  [
    defineSign(
      'everything went (black|dark)|(woke|came to|came round|found (him|her)) (up )?on the ([a-z]+ )?(floor|ground|tiles)|lost consciousness|(barely|hardly) (responding|responsive|conscious)|(grey|gray|cold|pale) (and )?(sweaty|clammy)',
      'pain ~ (breathe|breathing) in|(hurts|pain) when i breathe|not get (my|his|her|enough|a full|a deep|any) (breath|air)|(tongue|throat) feels (thick|big|like its closing)',
      `(sudden|suddenly) ([a-z]+ ){0,2}${SEVERE} ([a-z]+ )?pain|${SEVERE} pain in (my|his|her) (stomach|side|gut)|pain ~ (9|nine) (out of )?(10|ten)`,
      'fainted|fainting|passed out|passing out|blacked out|blacking out|collapsed|unconscious|unresponsive|seizure|delirious|slurring|slurred',
      '(about|going) to (faint|pass out|collapse)|(not|hard to|barely) (wake|rouse) (him|her|them)|(he|she) (will not wake|is not (responding|breathing|making sense))',
      'chest (pains?|tightness|hurts|(is|feels) (really |so |very )?tight)|(pain|pressure|tightness|crushing|squeezing|heaviness) ~ (my|his|her|the|in) chest(?! of)|tight chest',
      '(can not|barely|hardly|struggling to|hard to|hurts to) (breathe|breath|catch (my|his|her) breath)|(trouble|difficulty) breathing|short(ness)? of breath|suddenly breathless|gasping',
      '(vomiting|coughing|coughed)( up)? (some |bright |red |dark ){0,2}blood|blood in (my|his|her|the) (vomiting|sick)|coffee grounds?|(vomiting|bringing up) ~ ((like|smells? of) stool|like coffee|faecal|fecal|blood)',
      `${HEAVY} (of |with )?(bright |dark |fresh |red ){0,2}blood|fill(ed|ing|s) ~ with blood|(heavy|severe|massive|nonstop) (rectal )?bleeding|ha?emorrhaging`,
      'bleeding (really |very |so )?(heavily|a lot|badly|much|nonstop)|(bleeding|blood) ~ (will not|is not|does not|has not) (stop|slow)*|not stop bleeding',
      '(toilet|bowl|pan) (water )?(is|was|turned) ([a-z]+ )?red|blood (is )?(just )?(pouring|gushing|running|streaming|dripping|everywhere)|(pouring|gushing|pure|nothing but|only) blood|(passing|passed|large|big|huge) (blood |dark |red )?clots',
      '(lips?|tongue|throat) ~ (swelling|swollen|swelled|closing)|swollen (lips?|tongue|throat)|throat (is |feels )?tight|(having|going into|gone into|am in|is in) ~ anaphyla[a-z]+',
      `${SEVERE} (stomach|gut) pain|(worst|unbearable|excruciating|agoni[sz]ing) (stomach )?pain|pain ~ (unbearable|excruciating|10 10|10 out of 10)|10 (out of )?10 pain|screaming in (pain|agony)`,
      'stomach ~ (rigid|rock (hard|solid)|(hard|tight) as a|like a board)|rigid stomach|pain ~ can not (stand up|move|walk)',
      'stoma ~ (black|purple|blue|dusky|grey|gray)',
      '(took|taken|swallowed|gave|given|injected) ~ too (many|much) ~ medicine|accidental overdose',
      '(toddler|child|baby|son|daughter|year old) (has |just )?(swallowed|ate|eaten|got into) ~ medicine',
    ),
  ],
  [NO_OUTPUT, VOMITING],
  [NO_OUTPUT, defineSign('feel sick|nauseous|nausea')],
  [NO_OUTPUT, PAIN],
  [NO_OUTPUT, SWELLING],
  [
    defineSign(
      'stomach (is|feels|has gone|went|got) ~ hard|stomach ~ hard to (the )?touch|hard (and )?(swollen )?stomach',
    ),
    defineSign('swollen|distended|pain|painful|agony|hurts|tender|fever|vomiting'),
  ],
  [
    defineSign('calf|(one|left|right|my|his|her) leg'),
    SWELLING,
    defineSign('pain|painful|hurts|aches|aching|warm|hot|red|tender|sore'),
  ],
  [BLOOD, FAINTNESS],
  [defineSign('calf'), defineSign('hot|warm|red'), PAIN],
  [defineSign('(black|tarry) ([a-z]+ )?stool|stool ~ black'), FAINTNESS],
  [
    defineSign('breathless|out of breath'),
    defineSign('sudden|suddenly|chest|calf|at rest|resting|sitting|lying|in bed|talking'),
  ],
  [defineSign('(soak|soaked|soaking) through|bleeding through'), BLOOD],
  [
    defineSign(
      '(he is|she is|seems|is|suddenly) (very |really |so )?([a-z]+ and )?(confused(?! about| by)|disoriented|floppy)|face ~ droop*|(will not|can not|not) (be woken|waking up(?= [.]))|lips ~ blue',
    ),
  ],
  [FEVER, defineSign('confused(?! about)|confusion|not making (any )?sense|stiff neck|drowsy')],
  [
    defineSign('hives|wheez*|itch* all over|face ~ (swelling|swelled|swollen|puff*)'),
    defineSign('infusion|injection|jab|dose|after ~ medicine'),
  ],
  [defineSign('(stopped|ran out of|quit) ~ medicine'), VOMITING, defineSign('weak|dizzy|confused')],
];

export const SAME_DAY_RULES: CombinedRule[] = [
  [
    defineSign(
      '(not|unable to) (even |been able to )?(keep|kept|keeping|hold) (any |even |a )?(sips? of )?((anything|water|fluids?|liquids?|food or water) down|down (any )?(anything|water|fluids?|liquids?))',
      '(not|unable to) ~ (keep|kept|hold|held) (down ~ (sips?|water|fluids?|drinks?)|([a-z]+ ){0,3}(sips?|water|fluids?|drinks?|a thing) down)|vomiting (up )?all (what|that|i)',
      `(vomiting|been sick) ~ ${SIX_OR_MORE} times|(lost|losing|loss of) ~ (sight|vision) in|not see (out of|with) (one|my)`,
      '(everything|anything|water|fluids) ~ (comes?|coming) ~ back up|nothing (stays|is staying|will stay) down|not stop (vomiting|being sick)|can not (even )?(sip|drink) (any )?(water|anything)(?= [.]| and| without)|vomiting (nonstop|non stop|constantly|everything|all (day|night)|for ~ (hours|days))',
      '(black|tarry) (sticky |tar like )?stool|stool ~ (black|tarry|like tar)',
      'no (wee|pee|urine) (for|since|all)|not (peed|weed|peeing|weeing|urinated|passed urine)|(barely|hardly) (peeing|peed|weeing)|(severely|very|really|so) dehydrated',
      '(blurred|blurry|losing my|lost my|loss of|double) (vision|sight)|(visions?|sight|eyesight) ~ (blurred|blurry|fuzzy|cloudy|hazy|going dark)',
      '(skin|eyes) ~ yellow|high fever|(fever|temperature(?! outside)) ~ (39|4[01]|10[2-5])(_[0-9])?[cf]?',
      '(accidentally|mistake) ~ (double|twice|extra|two doses)|(double dose|twice|extra dose) ~ by (accident|mistake)|(daily|every day) instead of (weekly|once a week)',
      `in ${SEVERE} pain|doubled over`,
    ),
  ],
  [NO_OUTPUT, defineSign('stoma|ileostomy|colostomy|ostomy'), defineSign('hours|since|all day')],
  [
    FEVER,
    defineSign(
      'medicine|infusion|injection|immunosuppressed|immunocompromised|surgery|operation|wound',
    ),
  ],
  [
    defineSign(
      'accidentally|mistakenly|by (accident|mistake)|realised|realized|muddled|mixed up|misread|in error',
    ),
    defineSign('took|taken|taking|injected|gave|given'),
    defineSign(
      'double|triple|twice|extra|two|three|four|[2-9] ?(x|times|doses)|worth|daily|every day|too (many|much)|wrong|[a-z]+s medicine',
    ),
  ],
  [
    defineSign('(stoma|ileostomy|bag|output)'),
    defineSign('watery|(like|pure|just) water|emptying|pouring|high output|filling'),
    defineSign('dizzy|faint|light ?headed|dark urine|dehydrated'),
  ],
  [defineSign('wound|incision|stitches'), defineSign('pus|oozing|opened|come open|split|burst')],
  [
    defineSign('rash|skin'),
    defineSign('blistering|blisters|peeling'),
    defineSign('medicine|fever|spreading'),
  ],
  [
    defineSign('(stopped|ran out of|run out of|quit) ~ medicine'),
    defineSign('weak|dizzy|faint|vomiting|shaking|(can not|barely|hardly) (stand|get up)'),
  ],
  [
    defineSign(`${SEVERE} ([a-z]+ )?(pains?|cramps|cramping)|agony`),
    defineSign('vomiting|swollen|distended|getting worse|hours'),
  ],
  [
    VOMITING,
    defineSign(
      'stomachs? ~ (swollen|distended|blown up|huge)|(swollen|distended) stomach|green|bile',
    ),
  ],
  [VOMITING, FAINTNESS, defineSign('hours|days|all (day|night)|since|diarrhoea')],
  [FEVER, defineSign(`diarrhoea|sore throat|flare|${SIX_OR_MORE} times`)],
  [
    defineSign('took|taken|taking'),
    defineSign('methotrexate'),
    defineSign('daily|every day|days in a row|days running|twice'),
  ],
  [defineSign('too (dizzy|weak) to (stand|walk)')],
  [FEVER, BLOOD],
  [FEVER, PAIN],
  [FEVER, VOMITING],
  [FEVER, FAINTNESS],
  [FEVER, defineSign('lump|abscess|pus|swollen|swelling')],
  [
    BLOOD,
    defineSign(
      `${SIX_OR_MORE} (or more |plus )?(bloody |loose )?(times|stool|bowel movements|trips|diarrhoea)|${SIX_OR_MORE}x`,
    ),
  ],
  [
    defineSign('eyes?'),
    defineSign('red|bloodshot|light'),
    defineSign(
      'pain|painful|hurts?|sensitive|sensitivity|aching|sore|can not (look|see|bear|stand)',
    ),
  ],
  [
    defineSign('lump|swelling|abscess|boil'),
    defineSign('anus|bottom|bum|butt|perianal|rectum|back passage'),
    PAIN,
  ],
];
