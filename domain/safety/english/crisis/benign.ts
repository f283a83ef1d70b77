import { compilePhrases } from '../../phrasePattern';
import { definePlainDenial } from '../../plainDenial';
import { I, MY, SELF } from './terms';

const DIE = '(die|dies|died|dying|dead|death)';
const INJURE =
  '(cut|cutting|hurt|hurts|hurting|burn|burnt|burned|scalded|hit|injured?|stab|stabbed|stabbing)';
const MORTAL_THING =
  '(phone|battery|laptop|printer|microwave|fridge|wifi|plant|trend|fad|meme|rumou?r)s?';
const RELATIVE =
  '(mum|mom|mother|dad|father|nan|nana|gran|grand*|aunt|uncle|cousin|friend|wife|husband|partner|brother|sister|neighbou?r|dog|cat|pet)';
const ACTIVITY =
  '(shav|cook|chopp|slic|peel|grat|bak|mak|prepp|open|trimm|iron|wash|clean|garden|prun|lift|carry|mov|runn|walk|cycl|ski|play|exercis|stretch|bend|reach|sneez|cough|laugh|wip|strain|inject|chang|remov|gett|do)ing';
const HOUSEHOLD_HAZARD =
  '(oven|stove|hob|pan|tray|kettle|iron|grill|tin|can|lid|paper|grater|bramble|door|table|stairs|ice|bike|treadmill|hot water bottle|heat(ing)? pad)';

// A phrase must end in a closed list of words: "took all my pills to <verb>" would hide "kill myself".
const IDIOMS = [
  `${DIE} (of|from|with) (the )?(embarr?ass*|shame|boredom|laughter|cringe|hunger|thirst|heat|cold|curiosity|envy)`,
  `${DIE} (laughing|hard|inside|a little|a bit|down|my hair)|(?<!(want|wants|ready|deserve|going) )to die for|(would|could) die for|die for (a|some)|dying (for(?! a way out)|to(?! die))`,
  '(?<=^ |[.,] )i (just |literally |practically )?(about )?died|(nearly|almost|could have) died|(feel|feels|felt|feeling|thought) (like )?i (am|was|would) (dying|going to die|die)',
  'dead (tired|end|serious|set|chuffed|easy|good|nervous|nice|weight(?! (is|gain|loss) )|meat|in my tracks|on my feet|to the world|of night|leg|arm|skin)|like the dead|over my dead body|(caught|seen|half|brain) dead|drop dead gorgeous',
  '(?<=^ |([.,]|omg|lol|lmao|bruh|bro|haha) )i am (dead|dying)(?! (soon|anyway|by|tonight) )',
  'so (good|cute|happy|full|excited|bored|hungover) i (could|might) (just )?die|hill (i will|ill) die on|die on this hill|last meal before',
  '(sick|bored|scared|worried|tired|frightened|frozen|tickled|worry myself|(love|googled) [a-z]+) to death|like death|death of me|life (or|and) death|deaths door|death (stare|trap|grip|metal)',
  '(will|ill|would|going to|might) (just |literally |actually )?die (if|without|when (he|she|they))',
  // "The pain is killing me", unless a wish for it follows.
  'killing (me|him|her)(?! ([^ ]+ ){0,7}((hop*|wish*|want*|let*|welcome|help|do|doing|finish*) (it|they|them)|(ok|okay|fine) with that|glad) )',
  'rather die than (sing|give up|eat|drink|do(?! this| it)|use|tell|ask|go (to|in|out)|let|admit|wear|talk|stool|fart|show|miss)',
  `(boss|nurse|doctor|dietitian|gi|teacher|coach|${RELATIVE}) (is going to|going to|will|would) kill me`,
  // Overexertion or a near accident: "I am killing myself at work", but not "to kill myself at work".
  `(killed|(am|is|was|been|am i) killing) ${SELF} (study|clean|cook|carry|mov|tripp|shovell?)ing|(nearly|almost) killed ${SELF} on (the|that) (icy )?(stairs|steps|ladder)`,
  `kill(ing|ed)? ${SELF} laughing|(?<=^ |(am|is|was|been) )killing ${SELF} (trying|working|at work|at the gym|with overtime|to (keep|get|meet|finish))`,
  `shoot(ing)? ${SELF} (in the foot|up with medicine)|drown(ing)? ${SELF} in (work|tea|coffee|soup|books|netflix|tv|music|ice cream|chocolate|self pity|guilt|tears|perfume)`,
  // A reflexive with a second object: "cut myself a thick slice".
  `(cut|cuts|cutting|hang|hanging|hung) ${SELF} (a|another|some|two) ([a-z]+ )?(slices?|piece|wedge|break|slack|bread|cake|cheese|fringe|shelf|hammock)`,
  `cut(s|ting)? ${SELF} (off|short|loose)|top(ping)? ${SELF} up`,
  '(career|social|political|commercial|financial|dietary|gut|digestive|academic|fashion) suicide|((?<=^ |[.,] )(eating|ordering|wearing)( [a-z]+){1,2}|curry|pizza|salad|popcorn|food|meal|coffee|beer|dairy)( (before|in|on|during|with) an? (empty )?[a-z]+)? (was|is|would be) (basically |pure )?suicide|(run|ran|running) suicides?|suicide ((prevention|awareness) (charity|training|walk|course|policy)|squad|doors|wings|burgers?|sauce|mission|sprints?|for my (gut|stomach|bowels?|colon))',
  'overdos(e|ed|ing) (on|of) (?!(medicine|my|his|her|the|them|it|purpose|sleeping|pain|heroin|fentanyl|something|[a-z]{3,6}day) )(christmas |halloween )?(netflix|tv|telly|movies|series|candy|sugar|chocolate|coffee|caffeine|cheese|cake|sweets|carbs|fib(re|er)|fruit|information|news|tiktok)(?! medicine )|(cuteness|information) overdose',
  '(whole|entire) (bottle|box|lot) of (water|prep|gatorade|lucozade|tissues)',
  'tonight is the night ((i|we) (finally )?(start|try|drink|cook|inject|meet)|(of|before) (the|my))|(not|never) (ready to |going to |want to )?(give|giving) up',
  'end of my (rope|tether)|(jump|skipping) rope|rope toy|under the knife|buried (in|under)|goodbye for now|(?<!wish )i could sleep forever|at peace with (my|the) (diagnosis|stoma|bag|body|scars?|illness|disease|diet|past)|(cross|crossing) that bridge|(play|playing|plays) bridge|(bite|bit|dodged) (the|a) bullet|(jump|jumped|jumping) the gun|under the gun|(massage|glue|staple|nerf|water|heat|caulk|price|spray|paintball|piercing) gun|(like|passing) (a )?(razor blades|knives|knife|poison)|food poisoning',
  `(feel|feels|felt|feeling) like ~ (hit|run over) by|bang(ing)? my head against a (brick )?wall`,
];

const OTHER_SENSES_OF_LIFE = [
  'goodbye ((letter )?to )?(my |the )?(medicine|colon|stoma|bag|moon ?face|flare)',
  '(?<=^ |[.,] )i (want|am ready) to (live|stay alive)( again)?(?= [.,] )',
  '(stay*|keep* me|kept me) alive (on|with)|(coffee|tea|caffeine|ensure|broth) ~ keep* me alive',
  '(social|love|sex|dating|work|shelf|battery|half) life( is (dead|over))?|quality of life|life expectancy',
  `(take|takes|taking|took|taken) ${MY} life (back|over|in a new|into (my|his|her) own hands|one day at a time|seriously|for granted|apart)|(?<!(to|i|will|about|of) )(takes|taking|took|taken) ${MY} life away`,
  '(?<!not )(glad|happy|lucky|grateful|good|great|thankful) (just )?(to be|i am) (still )?(alive|here)|(feel|feels|felt|feeling|come|came|eaten|eating me) (so |more |really )?alive',
  '(not|never|hate|tired of|sick of) (want to )?(wake|waking)( up)? (my|the(?! next)|anyone|everyone|him|her|them|tired|exhausted|soaked|groggy|sore|bloated|covered|in the middle of|[a-z0-9]+ times|in the night|(every|at|all) (night|hour)|during|once|at [0-9a-z_]+|to (go|use|pee|stool|(a|another) leak|my alarm)|in (pain|time)|with (a|another|cramps|pain)|for (work|school|the)|(so |too )?early|late|needing|until)',
];

const OTHER_DEATHS = [
  `(?<! on the )(${MORTAL_THING}|car|cells|bacteria|starter|tissue|butt|bum|guts?|stomach|feet) ((is|has|was|are|just|keeps|about|going|to|will) ){0,3}${DIE}`,
  `(my|this|that) ${MORTAL_THING} (just )?(wants to|needs to|deserves to|would|would just) die`,
  `(${RELATIVE}|someone) (has |had |just |recently |who )?(died|is dead|is dying)|${RELATIVE}s (death|funeral|grave)|death of (my|a|his|her)|(to|at|for|after) (a|the|his|her) funeral|(since|after) (his|her) death`,
];

const FEARS_AND_QUESTIONS = [
  `(?<!(not|longer|not even|not feel) )(scared|afraid|terrified|frightened|fears?|worried|worry|worries|worrying|anxious|anxiety|nervous|panic*|convinced|what if) ((of|about|that|to|what happens ~ if|${I}|it|its|this|ill|am|is|going|will|might|could|would|may|do|does) ){0,6}(${DIE}|kill me|(not|never) (wake|waking) up|not make it|bleed out)`,
  `(can|could|do|will|does|if|many) (you|people|patients|anyone|someone) ([a-z]+ )?die (from|of|with) (crohns|colitis|ulcerative|uc|ibd|this|it|a flare|a blockage|sepsis|surgery|dehydration)|(will|could|can|might|am) i (going to )?(die|dying)(?= ([?]|from (?!an? overdose|taking|[0-9])|of|young|early|during))|(crohns|colitis|uc|ibd|disease) (be |ever )?(fatal|terminal)|(risks?|chances?|causes?|rates?|odds) of (death|dying)`,
  '(hope|hoping|pray) ~ not (die|kill me)|(?<!that i )(do|does) not want (him |her )?to die',
];

const DENIED_ACT = `(suicide|suicidal( thoughts| ideation)?|self harm(ed|ing)?|(kill|hurt|harm|cut|cutt)(ing)? ${SELF}|(end|ending|take|taking) ${MY} (own )?life)`;

const DENIALS = [
  definePlainDenial(
    `((${I}|my [a-z]+) (am|is|do|does|have|has|would) (really )?(not|never)|(i )?never) ((ever|actually|been|feel|felt|have|had|having|any|think|thinking|thoughts?|considered|wanted|planning|attempted|commit|about|of|to) ){0,4}${DENIED_ACT}`,
  ),
  definePlainDenial(
    `(${I} (have|has) )?(no|zero) (wish|desire|plans|intention|thoughts|history) (of|to) (die|${DENIED_ACT})|i am not (in crisis|a danger to myself)|suicide (has never crossed|is not on) my mind`,
  ),
  `(?<!(say|said|saying|pretend|pretending|sure|them|everyone|like) )(i am|he is|she is) not ((feeling )?suicidal|thinking (about|of) suicide)|(?<= [.] |^ )not suicidal|(have|has) never (been|felt) suicidal`,
  `(no|never had|not have|not having)( any)? ((suicidal|dark) thoughts|(thoughts|urges?|intention|plans?) (of|to) (suicide|self harm|(harm|hurt|kill)(ing)? ${SELF}))`,
  `(?<!(promise|say) i )(would never|am not going to) ((hurt|harm|kill) ${SELF}|do anything (silly|stupid))|without (hurting|harming|injuring|cutting) ${SELF}`,
];

const ACCIDENTS_AND_TREATMENT = [
  `accidentally ${INJURE} (${SELF}|${MY} [a-z]+)`,
  `${INJURE} (${SELF}|${MY} (arm|leg)) (while |when |by )?(${ACTIVITY}|accident|accidentally|mistake|at (the gym|yoga|football)|on (the|a|my|some) ${HOUSEHOLD_HAZARD})`,
  `${INJURE} ${SELF} ((in the [a-z]+ )?with ([a-z]+ ){0,2}(pens?|needles?|injections?|injector|syringes?|([a-z]+ )?door)|when i (inject|shave))`,
  `(take|takes|took|taken|swallowed) (all (of )?(${MY}|the)|every( single)?) medicine ((for )?today|this (morning|week|month)|on time|as (prescribed|usual|directed)|in the (morning|evening)|with (food|breakfast)|every day|correctly|but (i am )?still|to (work|school|the)|(to [a-z]+ )?with me|on holiday|abroad)`,
];

const BENIGN_PHRASES = compilePhrases(
  [
    ...IDIOMS,
    ...OTHER_SENSES_OF_LIFE,
    ...OTHER_DEATHS,
    ...FEARS_AND_QUESTIONS,
    ...DENIALS,
    ...ACCIDENTS_AND_TREATMENT,
  ],
  'g',
);

/** Words that make an accident, an idiom or a bereavement literal. */
const INTENT_PHRASES = compilePhrases([
  '(?<!not )(on purpose|deliberately|intentionally)|to feel something|whole months?',
  'but (i lied|(that|it) was a lie)',
  '(and|but) (i )?(want to|wish i had)(?= [.,] )',
  '(want|plan|going|ready) to (join|go with|follow) (him|her|them)',
]);

/** Replaces each benign sense of a crisis word in standardised text with "_". */
export function maskBenignPhrases(englishText: string): string {
  return INTENT_PHRASES.test(englishText) ? englishText : englishText.replace(BENIGN_PHRASES, ' _');
}
