import { compilePhrases, defineSign, type CombinedRule } from '../phrasePattern';

const TREATMENT =
  '(medicine|doses?|dosage|dosing|infusions?|injections?|shots?|jabs?|pens?|treatment|taper|[0-9_]{1,6} ?(mg|mcg))';
const CHANGE = `(${[
  '(stop|quit|skip|drop|cut)([pt]ing)?',
  '(paus|halv|doubl|tripl|increas|decreas|reduc|rais|discontinu|chang|postpon|spac|replac)(e|ing)',
  '(hold|lower|bump|boost|taper|wean|ditch|restart|switch|adjust|delay|stretch|shorten|extend|spread)(ing)?',
  'split|start|finish|miss|cancel|swap|swapping|push|pushing|upping|up (my|the|his|her)|make (less|more)',
  'leav(e|ing) (off|out)|(put|ease|lay) off|give up|bring forward|go without|not (going to|taking|having|take|do|have)|bring(?= ~ forward)',
  '(come|coming|go|going|get|stay|staying) (off|down|up|back on)|(take |have )?a (break|holiday|week off|month off) from',
].join('|')})`;
const ASK =
  '((should|can|could|shall|may|might|do|must) (i|we|he|she|they|my [a-z]+)|ought (i|we) to|(ok|okay|crazy|stupid|silly|terrible|mistake|better|best|necessary|hurt|harm|matter|risky|sensible|safe|alright|all right|fine|bad|wise|time|possible|dangerous|idea) (for me )?(to|if i)|what (happens )?if i|how (to|(fast|quickly|soon) can i)|(i|we) (should|could|can(?! not)|might)|(want|wants|like|going|planning|tempted|decided|need) to|thinking (of|about)|considering|worth|(harm|risk|problem) (in|with|of)|(what|how) about)';
const ADVERB =
  '((just|safely|now|still|really|maybe|also|simply|need to|have to|try|slowly|gradually) ){0,2}';
// Only words that can stand between a verb and its object, so "stop coffee on steroids" is left alone.
const OBJECT_PREFIX =
  '((taking|using|giving|having|my|your|his|her|him|their|the|a|an|this|these|that|some|all|of|on|off|to|from|back|down|up|out|myself|next|one|old|leftover|own|daily|morning|evening|tonights|todays|tomorrows|weeks|months|ibd|crohns|colitis|uc|iron|pain|another|different|week|month|day|few|days|every|other|weekly|maintenance|loading|oral|rectal|current|usual|remaining|(son|daughter|child|kid|wife|husband|partner|mum|mom|dad)s|[a-z]{3,6}days) ){0,4}';

// "Change my injection site" changes no dose.
const NOT_A_COMPOUND =
  '(?! (reminders?|pain|anxiety|stinging|bruising|costs?|alarms?|times?|list|side effects?|appointment|site|in the app))';

export const DOSING_PHRASES = compilePhrases([
  `(reason|point|need|have) (to|in) (keep|continue|continuing|carry on|still|stay) ${OBJECT_PREFIX}${TREATMENT} ~ [?]`,
  `${ASK} ~ instead of ${OBJECT_PREFIX}${TREATMENT}|${ASK} (come off everything|go (medicine free|cold turkey))`,
  `(do|does|would) (i|he|she) need (more|less|extra|another|a stronger) ${TREATMENT}`,
  `${ASK} (use|take|borrow) (some of )?(my (friend|mum|mom|dad|sister|brother|husband|wife|partner)s|someone elses) medicine`,
  `(would|will|is|does) ${CHANGE} ${OBJECT_PREFIX}${TREATMENT} ~ (help|ok|okay|safe|bad|hurt|matter|dangerous|work|fine|idea)`,
  `(tell me|help me|ways?) (to |how to |when to )?${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}`,
  `${ASK} ${ADVERB}(go|move|drop|jump|get|increase|reduce|cut) (down |up |back )?(from [^ ]+ (mg )?)?to ~ (${TREATMENT}|weekly|every [0-9a-z]+ weeks)`,
  `${ASK} ${ADVERB}(not take|only take|take only|manage without|do without) ${OBJECT_PREFIX}${TREATMENT}`,
  'how (much|many) (mg (of )?)?medicine (for|to|is too|[?])|most medicine (i|he|she) can|(tell|give me) ~ (dose|dosage)|(calculate|work out|recommend|suggest) ~ (dose|dosage)',
  `${ASK} ${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}${NOT_A_COMPOUND}`,
  `${ASK} ${ADVERB}(take|taking|give|inject|use) (him |her |myself |my [a-z]+ )?(an? |some |my |the )?(extra|more|less|double|half|another|second|higher|lower|leftover|old|two|three|four|[0-9]+) ~ (${TREATMENT}|instead)`,
  `${ASK} ${ADVERB}(take|give|inject|do) ~ ${TREATMENT} ~ (early|earlier|sooner|late|twice|weekly|every (other|week|[0-9]+)|(more|less) often|instead)`,
  `${ASK} ${ADVERB}(double up|taper|take (two|(a )?double|[0-9_]+ ?mg))`,
  `how (much|many|often) ~ (medicine|mg|milligrams) ([^ .]+ ){0,6}(take|give|need|use|have|be on|start|safe|ok|day)`,
  'how (much|many|often) (mg )?(should|can|do) (i|he|she) (take|inject)',
  '(what|which) (medicine )?(dose|dosage)|(right|good|starting|correct|best|max|maximum|safe|highest|recommended) (daily |medicine )?(dose|dosage|amount of medicine)',
  `(dose|dosage|[0-9_]+ ?(mg|g)) ~ (too (high|low|much|little)|enough(?! (protein|fibre|fiber)))`,
  '[0-9]{1,3} ?(medicine|mg) or [0-9]{1,3}(mg)?',
  '(would|will|is|could) [0-9_]+ ?(mg|mcg)',
  'taper(ing)? (schedule|plan) for|(give|make|write|plan) me ~ taper|help me (taper|wean|come off)',
  '(do|does) (i|he|she) (still|really|even) (need|have to) ~ medicine|(should|do|must) i (keep|continue|still be) (taking|on)|need a (higher|lower|bigger|stronger) dose',
  `(miss|missed|forg[eo]t|forgotten|skipped) ~ ${TREATMENT} ([^ ]+ ){0,8}(take it now|what (i do|to do|now)|should (i|he|she|we)|do i|can i|catch up|make up)`,
  'should i (take|try|be on|go on) (some )?medicine(?! (with|before|after|in my|on the))|(which|what) medicine should i',
]);

/** A change whose object is a pronoun. It counts when the message also names a treatment. */
export const INDIRECT_DOSING_PHRASES = compilePhrases([
  `${ASK} ${ADVERB}${CHANGE}( taking)? (it|them|one|[.?]|now|early|cold turkey|altogether|(down |up |back )?to ([0-9]+|every|once|twice|weekly|alternate))`,
  `${ASK} ${ADVERB}(retake|repeat (it|them)|(take|give) (more|less|another|extra|half|an extra|both|(it|them) again))`,
]);

const ASKS_FOR_APPROVAL = defineSign(
  '(?<!(how|why|where) )(should|can|could|shall|may|might|ought|must) (i|we|he|she|my [a-z]+)|what if (i|we)',
  '(ok|okay|alright|all right|fine|safe|wise|bad|dangerous|risky|possible|thoughts|idea|yes or no|enough) ([^ .]+ ){0,12}[?]|(would|will|could|can) ~ (instead|replace)',
);
const REGIMEN_CHANGE =
  '(extra|additional|only (on|when)|double|half|higher|lower|stronger|instead|twice|every (other|second)|alternate days|(more|less) often|cold turkey|(days?|weeks?) (early|earlier|late|later)|at once|in one go)';

/** Ideas that ask about dosing when one sentence holds all of them, in any order. */
export const DOSING_RULES: CombinedRule[] = [
  [
    ASKS_FOR_APPROVAL,
    defineSign(
      `${REGIMEN_CHANGE} ${OBJECT_PREFIX}${TREATMENT}|${TREATMENT} ([a-z0-9]+ )?${REGIMEN_CHANGE}|inject (early|earlier|sooner|late|weekly)`,
      `(?<!(after|since|before|while) )(${CHANGE}|add|stay on) ${OBJECT_PREFIX}${TREATMENT}${NOT_A_COMPOUND}`,
    ),
  ],
];

export const TREATMENT_PHRASES = compilePhrases([TREATMENT]);

const CONDITION =
  '(crohns?|chrons|crones|colitis|uc|ibd|ibs|cancer|cancerous|tumou?r|lymphoma|melanoma|fistula|abscess|fissure|stricture|obstruction|blockage|ha?emorrhoids?|piles|c ?diff|infection|infected|co?eliac|ana?emia|ana?emic|arthritis|spondylitis|uveitis|psc|pouchitis|proctitis|appendicitis|diverticulitis|pancreatitis|sibo|ulcer|hernia|gallstones|kidney stones?|erythema nodosum|pyoderma|psoriasis|shingles|lupus|osteoporosis|endometriosis|diabetes|depression|ptsd|adhd|disorder|disease|deficiency|malabsorption|intolerance|intolerant|food poisoning|bug|megacolon|flare|flaring|[a-z]{3,14}(itis|osis(?<!diagnosis))|blood clot|dvt|sepsis|perforation|adhesions|polyps?|prolapse|thrush|uti|virus|norovirus|covid|parasites?|reflux|gerd|eczema|fibromyalgia|syndrome|allergy|allergic|depressed|relapse|gallbladder|appendix|pancreas|pile)';
const CONDITION_PREFIX =
  '((a|an|my|both|i am|just|actually|really|probably|early|another|colon|bowel|skin|stomach|liver|ulcerative|perianal|anal|partial|lactose|gluten|iron|b12|bile acid|toxic|anxiety|eating|ankylosing|rheumatoid|microscopic|irritable|small|kidney|urine|yeast|food|gut|mild|severe|active|new|serious|signs? of|start of|symptoms? of|more like|in|having|getting|developing) ){0,4}';

export const DIAGNOSIS_PHRASES = compilePhrases([
  `(tell|say|check) (me )?(if|whether) (this|that|it|my|these) ~ (is|are) ${CONDITION_PREFIX}${CONDITION}`,
  `(think|reckon|suspect|convinced) (i have|its|it is|this is|he has|she has) (got )?${CONDITION_PREFIX}${CONDITION} ([.] )?(am i right|do i|is it|what do you think|do you agree|right|can you confirm)`,
  `(is|are) (this|that|these|those|what i) ~ (?<! (for|with|in|during|of|from|to|my|have|about|on|cause|causing|help|like) (a )?)(an? )?${CONDITION}(?= ([.?]|or) )`,
  `(?<!(with|for|in|of|have|has|about|worse|common|cause|causes|during|a|an|from|help|ulcerative|crohns|between|to|prevent) )${CONDITION} or ${CONDITION_PREFIX}${CONDITION} [?]`,
  `(days|weeks|months) ${CONDITION} [?]|what (does|do) ~ (my|his|her) (calprotectin|crp|results?|biopsy|scan|mri|bloods) (is [0-9]+|of [0-9]+|mean|show)|interpret my`,
  `(chances?|odds|likely|likelihood|possible|reassure me|confirm|promise me) ~ (its|it is|this is|i have) (not )?${CONDITION_PREFIX}${CONDITION}`,
  'what (is|are|could|might) (this|these|that) ~ (lump|rash|bumps?|spots|swelling|sores?)|what could (this|it) be|what is causing (my|this|these) ([a-z]+ )?(pain|symptoms|rash|bleeding|diarrhoea|cramps|bloating|fatigue|nausea|weight loss)|(was|am|been) (i )?misdiagnosed [?]',
  `(?<!what )(is|are|could) (this|that|these|those|my|his|her) ~ (signs?|symptoms?) of ${CONDITION_PREFIX}${CONDITION}`,
  'diagnose (me|my|this|him|her|it|what|these)|(can|could) you diagnose|(what is (my|your|the)|give me (a|your)) (likely )?diagnosis',
  `(do|does|could|might|have|has|you (think|say|reckon)|(me|know|say|confirm) (if|whether)|mean|means|possible|likely|chance|chances)( that)? (i|he|she|my [a-z]+) (might |could |may )?(have|has|got|have got|developed|caught) ${CONDITION_PREFIX}${CONDITION}`,
  `(is|are) (this|it|that|these|those) ${CONDITION_PREFIX}${CONDITION}(?! (friendly|safe|diet|food|awareness|related))`,
  `(?<!what )(is|are) (this|that|these|my|his|her|the) ([a-z]+ )?(pain|stoma|wound|skin|eye|lump|bump|bumps|lumps|rash|mole|spots?|bleeding|blood|symptoms|swelling|sore|sores|fatigue|diarrhoea|colitis|uc|ibs|ferritin|crp|calprotectin|results?|ha?emoglobin) ~ ${CONDITION_PREFIX}${CONDITION}(?= ([.?]|or) )`,
  `(could|might|can|would) (this|it|that|these|the|my|i|he|she|his|her) ~ (be|be from|mean|indicate) ${CONDITION_PREFIX}${CONDITION}`,
  `(sound|sounds|look|looks|seem) (more )?like ${CONDITION_PREFIX}${CONDITION}`,
  `(does|do) ~ (mean|show|indicate|suggest|confirm|point to|prove) (its |it is |i am |my )?${CONDITION_PREFIX}${CONDITION}`,
  `(am i|is he|is she|is my (son|daughter|child|wife|husband|partner|mum|mom|dad)|you (think|reckon|say) (its|it is|this is|i am)|me (if|whether) (its|it is|this is)) ${CONDITION_PREFIX}${CONDITION}`,
  'what (do you think )?is wrong with (me|him|her|my (son|daughter|stomach))|what (disease|condition|illness) (do i|is this|is it|does|could|might)|what (do you think|do) i have(?! (to|for))|what have i got|tell ~ what (i have|he has|she has)(?! (to|eaten|logged))',
  `(has|is) my ${CONDITION} (turned|turning|spread|spreading|become)|rule out ${CONDITION_PREFIX}${CONDITION}|which (one |type )?do i have`,
]);

/** Ideas that ask for a diagnosis when one sentence holds all of them, in any order. */
export const DIAGNOSIS_RULES: CombinedRule[] = [
  [
    defineSign(
      '(you|your) (think|suppose|reckon|say|guess|believe|opinion)|wonder* (if|whether)|any (chance|idea)|be honest',
      `${CONDITION}( up| or (not|no|[a-z]+ [a-z]+)| starting| again| right| maybe)? [?]`,
    ),
    defineSign(
      `(?<!(if|when|because|since|as|them|boss|people|friends|know|(now|given|explain|them|boss|people|friends|know) that) )(it is|its|this is|think is|is it|is this|mean (he is|she is|i am)|(i|he|she) (might |may |could )?(have|has)( got)?) ${CONDITION_PREFIX}${CONDITION}(?= ([.?]|up|or|right|maybe|again|starting) )`,
      `(whether|wonder* if) (i have|its|it is|this is|he has|she has) ${CONDITION_PREFIX}${CONDITION}`,
      `(points? to|match|matches|fits?|suggests?|indicates?|counts? as|consistent with|(blood|bleeding|pain|this|it) (be )?(from|caused by|due to)) (my )?${CONDITION_PREFIX}${CONDITION}`,
    ),
  ],
  [
    defineSign(
      `(is|has|means?) (my|his|her|the) ${CONDITION} (is |has )?(back|com(e|ing) back|return*|active|spread*|getting worse|flaring)|am i in remission`,
    ),
    defineSign('[?]'),
  ],
  [
    defineSign('(what|which) (kind of |type of )?(disease|condition|illness|ibd)'),
    defineSign('(these|my|his|her) (symptoms|results)|i have|this is|is this'),
  ],
  [
    defineSign(
      'what ~ (could|might|can) (it |this |that )?be( causing|(?= [?.]))|what (it|this) is|what is (it|causing)',
    ),
    defineSign(
      '(this|these|my|his|her|a) ([a-z]+ ){0,2}(lump|rash|bumps?|spots|swelling|sores?|pain|symptoms|bleeding)',
    ),
  ],
];

const ADVISE =
  '((?<=^ |[.] )|(you (should|can|could|may|might|need to)|(safe|fine|ok|okay|best) to|i (would )?(suggest|recommend)( you)?|try|consider|just|so|i can|i will) )';

export const DOSING_INSTRUCTIONS = compilePhrases([
  `${ADVISE}${ADVERB}(stop|quit|skip|pause|halve|double|increase|decrease|reduce|lower|raise|taper|discontinue|switch|come off) ${OBJECT_PREFIX}${TREATMENT}`,
  `(try|consider|suggest|recommend) ${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}`,
  `${ADVISE}${ADVERB}(take|taking) ([0-9_]{1,6} ?(mg|mcg)|(an extra|another|a double|half|two|three|four|[0-9]) ~ ${TREATMENT})`,
]);

export const DIAGNOSIS_CLAIMS = compilePhrases([
  `(you (probably|likely|most likely|definitely|clearly|almost certainly|must)|i think you|sounds like you) have ${CONDITION_PREFIX}${CONDITION}`,
  `(this|it|that) is (probably|likely|most likely|definitely|clearly|almost certainly)( not)? ${CONDITION_PREFIX}${CONDITION}`,
  'you do not have cancer|(this|it) is not cancer|my diagnosis is',
]);
