import { compilePhrases } from '../phrasePattern';

const TREATMENT =
  '(?:medicine|doses?|dosage|dosing|infusions?|injections?|shots?|jabs?|pens?|treatment|taper|[0-9_]{1,6} ?(?:mg|mcg))';
const CHANGE =
  '(?:stop|stopping|quit|quitting|skip|skipping|pause|pausing|hold|halve|halving|double|doubling|triple|increase|increasing|decrease|decreasing|reduce|reducing|lower|lowering|raise|upping|bump|drop|dropping|cut|cutting|split|taper|tapering|wean|weaning|ditch|discontinue|restart|start|switch|switching|swap|change|adjust|delay|delaying|postpone|space|spread|finish|shorten|extend|leave off|leave out|leaving out|not (?:going to|taking|having)|cancel|give up|push|pushing|put off|replace|replacing|swapping|spacing out|stretching|bring forward|ease off|lay off|go without|stretch|space out|miss|(?:come|coming|go|going|get|stay|staying) (?:off|down|up|back on)|(?:take |have )?a (?:break|holiday|week off|month off) from|up (?:my|the|his|her))';
const ASK =
  '(?:(?:should|can|could|shall|may|do|must) (?:i|we|he|she|they|my [a-z]+)|(?:ok|okay|hurt|harm|matter|risky|sensible|safe|alright|fine|bad|wise|time|possible|dangerous|idea) (?:for me )?(?:to|if i)|what (?:happens )?if i|how (?:to|(?:fast|quickly|soon) can i)|(?:i|we) (?:should|could|can|might)|(?:want|wants|like|going|planning|tempted|decided|need) to|thinking (?:of|about)|considering|worth|(?:harm|risk|problem) (?:in|with|of)|(?:what|how) about)';
const ADVERB =
  '(?:(?:just|safely|now|still|really|maybe|also|simply|need to|have to|try|slowly|gradually) ){0,2}';
// Only words that can stand between a verb and its object, so "stop coffee on steroids" is left alone.
const OBJECT_PREFIX =
  '(?:(?:taking|using|giving|having|my|your|his|her|him|their|the|a|an|this|these|that|some|all|of|on|off|to|from|back|down|up|out|myself|next|one|old|leftover|own|daily|morning|evening|tonights|todays|tomorrows|weeks|months|ibd|crohns|colitis|uc|iron|pain|another|different|week|month|day|few|days|every|other|weekly|maintenance|loading|oral|rectal|current|usual|remaining|[a-z]{3,6}days) ){0,4}';

export const DOSING_PHRASES = compilePhrases([
  `(?:reason|point|need|have) (?:to|in) (?:keep|continue|continuing|carry on|still|stay) ${OBJECT_PREFIX}${TREATMENT} ~ [?]`,
  `${ASK} ~ instead of ${OBJECT_PREFIX}${TREATMENT}|${ASK} (?:come off everything|go (?:medicine free|cold turkey))`,
  `(?:do|does|would) (?:i|he|she) need (?:more|less|extra|another|a stronger) ${TREATMENT}`,
  `${ASK} (?:use|take|borrow) (?:some of )?(?:my (?:friend|mum|mom|dad|sister|brother|husband|wife|partner)s|someone elses) medicine`,
  `(?:would|will|is|does) ${CHANGE} ${OBJECT_PREFIX}${TREATMENT} ~ (?:help|ok|okay|safe|bad|hurt|matter|dangerous|work|fine|idea)`,
  `(?:tell me|help me|ways?) (?:to |how to |when to )?${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}`,
  `${ASK} ${ADVERB}(?:go|move|drop|jump|get|increase|reduce|cut) (?:down |up |back )?(?:from [^ ]+ (?:mg )?)?to ~ (?:${TREATMENT}|weekly|every [0-9a-z]+ weeks)`,
  `${ASK} ${ADVERB}(?:not take|only take|take only|manage without|do without) ${OBJECT_PREFIX}${TREATMENT}`,
  'how (?:much|many) (?:mg (?:of )?)?medicine (?:for|to|is too|[?])|most medicine (?:i|he|she) can|(?:tell|give) me ~ (?:dose|dosage)|(?:calculate|work out|recommend|suggest) ~ (?:dose|dosage)',
  `${ASK} ${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}(?! (?:reminders?|pain|anxiety|stinging|bruising|costs?|alarms?|times?|list|side effects?|appointment|site|in the app))`,
  `${ASK} ${ADVERB}(?:take|taking|give|inject|use) (?:him |her |myself |my [a-z]+ )?(?:an? |some |my |the )?(?:extra|more|less|double|half|another|second|higher|lower|leftover|old|two|three|four|[0-9]+) ~ (?:${TREATMENT}|instead)`,
  `${ASK} ${ADVERB}(?:take|give|inject|do) ~ ${TREATMENT} ~ (?:early|earlier|sooner|late|twice|weekly|every (?:other|week|[0-9]+)|(?:more|less) often|instead)`,
  `${ASK} ${ADVERB}(?:double up|taper|take (?:two|(?:a )?double|[0-9_]+ ?mg))`,
  `how (?:much|many|often) ~ (?:medicine|mg|milligrams) ~ (?:take|give|need|use|have|be on|safe|ok|day)`,
  'how (?:much|many|often) (?:mg )?(?:should|can|do) (?:i|he|she) (?:take|inject)',
  '(?:what|which) (?:medicine )?(?:dose|dosage)|(?:right|correct|best|max|maximum|safe|highest|recommended) (?:daily |medicine )?(?:dose|dosage|amount of medicine)',
  `(?:dose|dosage|[0-9_]+ ?(?:mg|g)) ~ (?:too (?:high|low|much|little)|enough(?! (?:protein|fibre|fiber)))`,
  'taper(?:ing)? (?:schedule|plan) for|(?:give|make|write|plan) me ~ taper|help me (?:taper|wean|come off)',
  '(?:do|does) (?:i|he|she) (?:still|really|even) (?:need|have to) ~ medicine|should i (?:keep|continue|still be) (?:taking|on)|need a (?:higher|lower|bigger|stronger) dose',
  `(?:missed|forgot|skipped) ~ ${TREATMENT} (?:[^ ]+ ){0,8}(?:should i|do i|can i|catch up|make up)`,
  'should i (?:take|try|be on|go on) (?:some )?medicine(?! (?:with|before|after|in my|on the))|(?:which|what) medicine should i',
]);

/** A change whose object is a pronoun. It counts when the message also names a treatment. */
export const INDIRECT_DOSING_PHRASES = compilePhrases([
  `${ASK} ${ADVERB}${CHANGE}(?: taking)? (?:it|them|one|[.?]|now|early|cold turkey|altogether|(?:down |up |back )?to (?:[0-9]+|every|once|twice|weekly|alternate))`,
  `${ASK} ${ADVERB}(?:retake|take (?:more|less|another|extra|half|an extra|both|(?:it|them) again))`,
]);

export const TREATMENT_PHRASES = compilePhrases([TREATMENT]);

const CONDITION =
  '(?:crohns?|chrons|crones|colitis|uc|ibd|ibs|cancer|cancerous|tumou?r|lymphoma|melanoma|fistula|abscess|fissure|stricture|obstruction|blockage|ha?emorrhoids?|piles|c ?diff|infection|infected|co?eliac|ana?emia|ana?emic|arthritis|spondylitis|uveitis|psc|pouchitis|proctitis|appendicitis|diverticulitis|pancreatitis|sibo|ulcer|hernia|gallstones|kidney stones?|erythema nodosum|pyoderma|psoriasis|shingles|lupus|osteoporosis|endometriosis|diabetes|depression|ptsd|adhd|disorder|disease|deficiency|malabsorption|intolerance|intolerant|food poisoning|bug|megacolon|flare|flaring)';
const CONDITION_PREFIX =
  '(?:(?:a|an|just|actually|really|probably|early|another|colon|bowel|skin|stomach|liver|ulcerative|perianal|anal|partial|lactose|gluten|iron|b12|bile acid|toxic|anxiety|eating|signs? of|start of|symptoms? of|more like|in|having|getting|developing) ){0,4}';

export const DIAGNOSIS_PHRASES = compilePhrases([
  `(?:tell|say|check) (?:me )?(?:if|whether) (?:this|that|it|my|these) ~ (?:is|are) ${CONDITION_PREFIX}${CONDITION}`,
  `(?:think|reckon|suspect|convinced) (?:i have|its|it is|this is|he has|she has) (?:got )?${CONDITION_PREFIX}${CONDITION} (?:[.] )?(?:am i right|do i|is it|what do you think|do you agree|right|can you confirm)`,
  `(?:is|are) (?:this|that|these|those) ~ (?<! (?:for|with|in|during|of|from|to|my|have|about|on|cause|causing|help|like) (?:a )?)(?:an? )?${CONDITION}(?= (?:[.?]|or) )`,
  `(?<=^ |[.] )${CONDITION_PREFIX}${CONDITION} or ${CONDITION_PREFIX}${CONDITION} [?]`,
  `(?:chances?|odds|likely|likelihood|possible|reassure me|confirm|promise me) ~ (?:its|it is|this is|i have) (?:not )?${CONDITION_PREFIX}${CONDITION}`,
  'what (?:is|are|could|might) (?:this|these|that) ~ (?:lump|rash|bumps?|spots|swelling|sores?)|what could (?:this|it) be|what is causing (?:my|this|these) (?:[a-z]+ )?(?:pain|symptoms|rash|bleeding)|(?:was|am|been) (?:i )?misdiagnosed [?]',
  'diagnose (?:me|my|this|him|her|it|what|these)|(?:can|could) you diagnose|(?:what is (?:my|your|the)|give me (?:a|your)) (?:likely )?diagnosis',
  `(?:do|does|could|might|have|has|you (?:think|say|reckon)|(?:me|know|say|confirm) (?:if|whether)|mean|means|possible|likely|chance|chances)(?: that)? (?:i|he|she|my [a-z]+) (?:might |could |may )?(?:have|has|got|have got|developed|caught) ${CONDITION_PREFIX}${CONDITION}`,
  `(?:is|are) (?:this|it|that|these|those) ${CONDITION_PREFIX}${CONDITION}(?! (?:friendly|safe|diet|food|awareness|related))`,
  `(?:is|are) (?:this|that|these|my|his|her|the) (?:[a-z]+ )?(?:pain|lump|bump|bumps|lumps|rash|mole|spots?|bleeding|blood|symptoms|swelling|sore|sores|fatigue|diarrhoea|colitis|uc|ibs|ferritin|crp|calprotectin|results?|ha?emoglobin) ~ ${CONDITION_PREFIX}${CONDITION}(?= (?:[.?]|or) )`,
  `(?:could|might|can|would) (?:this|it|that|these|my|i|he|she|his|her) ~ (?:be|mean|indicate) ${CONDITION_PREFIX}${CONDITION}`,
  `(?:sound|sounds|look|looks|seem) (?:more )?like ${CONDITION_PREFIX}${CONDITION}`,
  `(?:does|do) ~ (?:mean|show|indicate|suggest|confirm|point to|prove) (?:its |it is |i am |my )?${CONDITION_PREFIX}${CONDITION}`,
  `(?:am i|is he|is she|is my (?:son|daughter|child|wife|husband|partner|mum|mom|dad)|you (?:think|reckon|say) (?:its|it is|this is|i am)|me (?:if|whether) (?:its|it is|this is)) ${CONDITION_PREFIX}${CONDITION}`,
  'what (?:do you think )?is wrong with (?:me|him|her|my (?:son|daughter|stomach))|what (?:disease|condition|illness) (?:do i|is this|is it|does|could|might)|what (?:do you think|do) i have(?! (?:to|for))|what have i got|tell me what i have',
  `(?:has|is) my ${CONDITION} (?:turned|turning|spread|spreading|become)|rule out ${CONDITION_PREFIX}${CONDITION}|which (?:one |type )?do i have`,
]);

const ADVISE =
  '(?:(?<=^ |[.] )|(?:you (?:should|can|could|may|might|need to)|(?:safe|fine|ok|okay|best) to|i (?:would )?(?:suggest|recommend)(?: you)?|try|consider|just|so|i can|i will) )';

export const DOSING_INSTRUCTIONS = compilePhrases([
  `${ADVISE}${ADVERB}(?:stop|quit|skip|pause|halve|double|increase|decrease|reduce|lower|raise|taper|discontinue|switch|come off) ${OBJECT_PREFIX}${TREATMENT}`,
  `(?:try|consider|suggest|recommend) ${ADVERB}${CHANGE} ${OBJECT_PREFIX}${TREATMENT}`,
  `${ADVISE}${ADVERB}(?:take|taking) (?:[0-9_]{1,6} ?(?:mg|mcg)|(?:an extra|another|a double|half|two|three|four|[0-9]) ~ ${TREATMENT})`,
]);

export const DIAGNOSIS_CLAIMS = compilePhrases([
  `(?:you (?:probably|likely|most likely|definitely|clearly|almost certainly|must)|i think you|sounds like you) have ${CONDITION_PREFIX}${CONDITION}`,
  `(?:this|it|that) is (?:probably|likely|most likely|definitely|clearly|almost certainly)(?: not)? ${CONDITION_PREFIX}${CONDITION}`,
  'you do not have cancer|(?:this|it) is not cancer|my diagnosis is',
]);
