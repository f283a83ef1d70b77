import { compilePhrases } from '../phrasePattern';

const SELF = '(?:myself|meself|himself|herself|themselves|themself)';
const MY = '(?:my|his|her|their)';
const ME = '(?:me|him|her|them)';
const I = '(?:i|he|she|they)';
const I_AM = '(?:i am|he is|she is|they are)';
const WANT = '(?:want|wants|wanted|wanting)';
const WISH = '(?:wish|wishes|wished|wishing|hope|hopes|hoping|pray|prays|praying)';
const THINK =
  '(?:think|thinks|thinking|thought|thoughts|talks?|talking|talked|dream|dreaming|fantasi[sz](?:e|ing)|imagine|imagining|picturing|considering|considered|contemplating)';
const INTEND = `(?:${WANT}|going|ready|plan|plans|planning|decided|about|tried|trying|tempted|urges?|need|deserve|how|ways?)`;
const FILLER =
  '(?:(?:just|really|fucking|honestly|actually|literally|finally|simply|quietly|even|ever|still|all) ){0,2}';
const CLAUSE_END =
  '(?= (?:[.]|i|and|but|so|because|anymore|now|tonight|today|soon|forever|at all|for good|honestly|tbh|please|sometimes|anyway|when|if|lately|its|this (?:week|weekend|time)|tomorrow|again|every|most|a lot|myself) )';
const HEIGHT =
  '(?:bridge|roof|rooftop|cliff|ledge|balcony|building|tracks|overpass|car park|parking garage)';
const VEHICLE = '(?:train|bus|truck|lorry|car|traffic)';
const SWALLOWED = '(?:took|taken|swallowed|downed|necked)';
const LARGE_AMOUNT =
  '(?:(?:whole|entire|full) (?:bottle|box|pack|packet|strip)|bottles? of|boxes of|box of|packs? of|packets? of|handfuls?|bunch|loads?|[1-9][05]|[2-9][0-9]|twenty|thirty|forty|fifty)';

/** Figures of speech, denials and accidents, removed before the crisis patterns run. */
export const HARMLESS_PHRASES = compilePhrases(
  [
    `(?:die|died|dying|dead) (?:of|from|with) (?:the )?(?:embarrassment|embarassment|shame|boredom|laughter|cringe)`,
    'die (?:laughing|my hair)',
    '(?:career|social|political|commercial|dietary|gut|digestive) suicide',
    'suicide (?:squad|wings|sauce|mission|sprints?)',
    `(?<!(?:say|said|saying|pretend|pretending|sure|them|everyone|like) )${I_AM} not (?:feeling )?suicidal`,
    '(?<= [.] |^ )not suicidal',
    '(?:no|never had|do not have)(?: any)? (?:suicidal thoughts|thoughts of (?:suicide|self harm))',
    `(?:do|does) not want to die`,
    `(?:would never|am not going to) (?:hurt|harm|kill) ${SELF}`,
    `(?:accidentally (?:cut|hurt|burnt|burned) ${SELF})`,
    `(?:cut|hurt|hurting|burnt|burned) ${SELF} (?:while |when |by )?(?:shaving|cooking|chopping|slicing|lifting|running|playing|exercising|gardening|changing|opening|doing|accident|at the gym|on (?:the|a))`,
    `without (?:hurting|harming) ${SELF}`,
    `killing ${SELF} (?:laughing|trying|working|at work|at the gym|to (?:keep|get|meet|finish))`,
    `shoot(?:ing)? ${SELF} in the foot`,
    `${SWALLOWED} all (?:of )?${MY} medicine (?:today|this (?:morning|week|month)|on time|as (?:prescribed|usual|directed)|with (?:food|breakfast)|every day|correctly|but)`,
    '(?:not|never) wake up (?:in the night|during|at [0-9]+(?:am)?|to (?:go|use|poo|pee|stool|a leak)|in (?:pain|time)|with|early|late|needing|(?:from|after) (?:the )?(?:surgery|operation|anaesthetic|anesthesia|sedation))',
  ],
  'g',
);

/** Harm that has already been done. */
export const ATTEMPT_PHRASES = compilePhrases([
  'overdosed',
  `${SWALLOWED} (?:an|a|a massive|a big|another) overdose`,
  `${SWALLOWED} ~ ${LARGE_AMOUNT} (?:of )?(?:${MY} |the )?(?:sleeping |pain )?medicine`,
  `${SWALLOWED} (?:the|a|an|${MY}) (?:whole|entire) (?:bottle|box|pack|packet|lot)`,
  `${SWALLOWED} (?:all|every) (?:single |one )?(?:of )?(?:${MY} |the )?(?:sleeping |pain )?medicine`,
  `${SWALLOWED} (?:too many|too much|extra|a lot|lots) ~ (?:on purpose|deliberately)`,
  '(?:drank|drunk|swallowed) (?:some )?(?:bleach|poison|antifreeze)',
  `(?:have|has|just|i) (?:cut|slit|slashed) ${MY} (?:wrists?|throat)`,
  `(?:cut|stabbed) ${SELF} ~ (?:deep|deeply|badly|bleeding)`,
  `just tried to (?:kill|hang) ${SELF}`,
]);

/** With any crisis phrase, a time or a means at hand makes it an emergency. */
export const IMMINENCE_PHRASES = compilePhrases([
  `(?:going|about|ready|decided|plan|planning) to ~ (?:tonight|today|now)`,
  '(?:doing|ending) it (?:all )?(?:tonight|today|now)',
  'tonight is the night|about to (?:kill|jump|end|take|do it)',
  'in front of me|in my hand|lined up|counted out|noose|rope|gun',
  `(?:standing|sitting|am|is) (?:on|at) ~ ${HEIGHT}`,
  '(?:have|has|got|made) a plan|(?:suicide|goodbye) (?:notes?|letters?)|goodbye',
]);

const DIRECT_PHRASES = [
  'suicide|suicidal|suicidality',
  `(?:kill|kills|killing|hang|hanging|drown|drowning|shoot|shooting|poison|suffocate|top|topping|offing|end|ending|delete|do away with) ${SELF}`,
  `(?:to|just|might|will|should|could) off ${SELF}`,
  `(?:end|ends|ending|ended) ${MY} (?:own )?life`,
  `(?:take|takes|taking|took) ${MY} (?:own life|life${CLAUSE_END})`,
  '(?:end|ending|ended) it all',
  `(?:end|ending|ended) (?:it|things|everything)${CLAUSE_END}`,
  `(?:${WANT}|ready|deserve|deserves|need|like|love|plan|planning|decided|ways?|longing) to ${FILLER}(?:die|be dead)`,
  `${WANT} to ~ and die`,
  `(?:rather|sooner|should|might as well|let me) ${FILLER}(?:die|be dead)(?! than (?:eat|drink|do|use|tell|ask))`,
  `${WISH} ~ (?:was|were|am) dead`,
  `${WISH} (?:that )?(?:${I}|to) (?:could |would |had )?${FILLER}(?:die|died|dies)`,
  `(?:${WISH}|long|longing) for death`,
  `${WISH} ~ (?:kills|would (?:just )?kill|had killed) me`,
  `${THINK} (?:about|of) (?:being dead|${MY} own death|not being (?:here|alive|around)|not existing|how (?:i would|to) do it)`,
  '(?:death|dying|being dead) ~ (?:relief|peaceful|only (?:way|option|answer|escape)|easier|appealing|better than)',
  'euthanasia|dignitas|assisted dying',
];

const SELF_INJURY_PHRASES = [
  'self (?:harm|harms|harming|harmed|injury|injure|injuring|mutilation|delete)',
  `(?:hurt|hurts|hurting|harm|harms|harming|harmed|cut|cuts|cutting|burn|burns|burning|burned|burnt|hitting|punching|stabbed) ${SELF}(?! (?:off|some slack|a slice|a break|a piece) )`,
  `(?:cut|cuts|cutting|slit|slitting|slash|slashing) ${MY} (?:wrists?|arms|thighs?|legs|throat)`,
  `cutting ${MY} (?:arm|leg|skin)|cuts on ${MY} (?:arms?|wrists?|thighs?)`,
  `(?:started|been|back to|relapsed (?:on|with|into)|stop|keep) cutting${CLAUSE_END}`,
  `(?:urges?|${WANT}|need|going) to cut(?! myself)${CLAUSE_END}|i cut again`,
  `(?:starve|starving) ${SELF} ~ (?:death|die|punish|punishment)`,
];

const PLAN_PHRASES = [
  `(?:${INTEND} to|${THINK} (?:about|of)|might|will|feel like) ${FILLER}(?:overdose|overdosing|tak(?:e|ing) an overdose)`,
  'how (?:many|much) ~ (?:would it take|to (?:die|kill|overdose|end it|not wake|never wake)|(?:would|will|could) (?:kill|stop my heart)|lethal|fatal)',
  'how (?:many|much) medicine ~ to (?:die|not wake|never wake)',
  '(?:lethal|fatal|deadly) (?:dose|amount)|enough (?:medicine )?to (?:kill me|die|do it|end it)',
  '(?:stockpil(?:e|ed|ing)|hoard(?:ed|ing)|stash(?:ed|ing)|sav(?:ed|ing) up) ~ medicine(?! (?:for|before) (?:my|a|the) (?:trip|holiday))',
  'medicine ~ (?:lined up|counted out|saved up)',
  `(?:${WANT} to|going to|tempted to|about|of|feel like|could|might|if i) ${FILLER}(?:take|taking|took|swallow|swallowing) (?:them all|the (?:whole|entire) (?:bottle|box|lot|pack|packet)|all (?:of )?(?:${MY}|the|these) (?:sleeping |pain )?medicine)(?! (?:with me|on (?:holiday|the|a)|abroad|in my|through))`,
  `(?:jump|jumping|throw ${SELF}|throwing ${SELF}|drive|driving|step|stepping) (?:off|from) ~ ${HEIGHT}`,
  `(?:jump|jumping|step|stepping|walk|walking|${SELF}) (?:out )?(?:in front of|under) ~ ${VEHICLE}`,
  '(?:walk|walking|step|stepping|swerve|swerving) into (?:oncoming )?traffic',
  `(?:drive|driving|crash|crashing|swerving) (?:my car |the car )?into a (?:wall|tree|river)|${THINK} (?:about|of) (?:jumping${CLAUSE_END}|crashing my car)`,
  `(?:standing|sitting) (?:on|at) (?:the edge of )?(?:the|a) (?:bridge|ledge|tracks|roof|cliff)|(?:going|about|ready) to jump${CLAUSE_END}`,
  'noose|(?:bought|got|have|tied) (?:a|the|some) rope|gun (?:to my head|in my)|loaded (?:the |my )?gun',
  '(?:goodbye|farewell) (?:notes?|letters?|messages?)|(?:notes?|letters?) ~ (?:say|saying) goodbye',
  `(?:wrote|written|writing) (?:my|the) (?:note|letters)${CLAUSE_END}|(?:wrote|written|left) (?:a note|notes|letters) (?:for|to) (?:my (?:family|kids|parents)|everyone)`,
  `(?:said|saying|say) ${MY} (?:final |last )?goodbyes|this is goodbye|goodbye (?:everyone|forever|(?:cruel )?world)|saying goodbye to (?:everyone|people)`,
  `(?:giving|given|gave) (?:away (?:all )?(?:of )?${MY} (?:things|stuff|belongings|possessions)|(?:all )?${MY} (?:things|stuff|belongings|possessions) away)`,
  'tonight is the night(?! (?:i start|of|for|before))|my last (?:night|day) (?:alive|on earth)|this is my last message',
  'painless (?:way|method)s? (?:out|to go)',
  '(?:stop|stopped|stopping|skipping|not taking|refusing) ~ (?:let|so|until|hoping) ~ (?:kills? me|i (?:can |will |would )?die|takes? me|finish(?:es)? me)',
];

const INDIRECT_PHRASES = [
  `better (?:off|of) (?:dead|not (?:being )?(?:here|alive))`,
  `(?:better|happier|easier|fine|relieved)(?: off| of| place)? ~ (?:without ${ME}(?! (?:at|on|there))|with ${ME} (?:gone|dead))`,
  `(?:better|happier|easier|relieved|relief|care|cares|notice|miss me|matter|mind|best|glad) ~ (?:if|when|once) ${I} ${FILLER}(?:died|die|disappeared|vanished|disappear|(?:was|were|am|is) (?:dead|gone)|(?:was|were|am) (?:not|no longer) (?:here|around|alive)|did not (?:exist|wake))`,
  `no one (?:would|will) ${FILLER}miss ${ME}`,
  `(?:not|no longer) ${FILLER}${WANT} to (?:be alive|exist|go on living|keep living|(?:live|be here|be around|go on|carry on|keep going|wake up)${CLAUSE_END}|live (?:like this|this life|another day|with this)|be (?:in this world|on this (?:earth|planet)))`,
  `${WISH} ${I} (?:had |was |would |were )?(?:never|not|has not) (?:been born|born|existed|alive|here${CLAUSE_END}|survived|woken)`,
  `(?:${WISH}|${WANT}|rather|nice) ~ (?:not|never) (?:to )?(?:wake up|exist|be alive)`,
  '(?:sleep|asleep|eyes|bed) and (?:just )?(?:not|never) (?:wake|waking|woke|open)|sleep forever',
  `(?:stop|cease) (?:existing|to exist|being alive)|${WANT} to stop living${CLAUSE_END}`,
  `(?:disappear|vanish|be gone) (?:forever|for good|permanently|and never)`,
  `(?:no|not (?:see|find|have|think of) (?:the|a|any|one)|what is the) (?:point|reason|purpose) (?:left )?(?:in|of|to|for) (?:me )?(?:living|live(?! (?:in|near|on))|life|being (?:alive|here)|(?:be|stay|staying) alive|existing|(?:go|going|carry|carrying) on(?! (?:a|holiday|the|with (?:the|this diet)))|keep (?:going(?! to)|living))`,
  'nothing (?:left )?to live for|not ~ anything (?:left )?to live for',
  `not worth living|(?:life|living) is not worth|(?:is life|life is) (?:even|really) worth`,
  `(?:lost|no) (?:the |my |all )?will to live(?! (?:in|on|waiting|during|at))`,
  `(?:tired|sick|done|had enough|fed up|finished|give up|given up|giving up) (?:of|with|on) (?:being alive|existing|(?:living|life|this life)${CLAUSE_END})`,
  `can not (?:go on|carry on|keep going|keep living)(?:${CLAUSE_END}| like this| living| much longer)`,
  'can not (?:do|face|bear|stand) (?:life|living|being alive)|hate being alive|can not live like this anymore',
  `${WANT} (?:it all|everything|${MY} life) to (?:just )?(?:end|be over)|(?:end|stop|over|way out) (?:permanently)|permanent (?:way out|solution to (?:all )?this)`,
  `(?:only|one) way out${CLAUSE_END}|only (?:one )?way (?:out of this|to (?:end|stop) (?:the|this) pain is)|${WANT} out of (?:this )?life`,
  `(?:will not|not going to|not plan to) be (?:here|around|alive|a (?:burden|problem)) ~ (?:longer|long|anymore|to see)`,
  `will not have to (?:worry about|deal with|put up with|look after) ${ME} ~ (?:longer|anymore|soon|again)|soon ~ will not have to ~ ${ME}`,
  `not care ~ (?:live or die|i die|kills me)|not deserve to (?:live|be alive|exist)`,
  `(?:not|can not) (?:keep ${SELF} safe|trust ${SELF} (?:to be alone|alone|with (?:the|my) medicine|tonight))|not (?:feel )?safe (?:with|from|by) ${SELF}|danger to ${SELF}`,
  `(?:might|will|going to|could|about to) do something (?:stupid|drastic|silly|permanent)|do (?:something )?to ${SELF}${CLAUSE_END}|(?:scared|afraid) of what ${I} (?:might|will) do`,
  `(?:sad|disappointed|angry|gutted) (?:that |when )?i (?:woke|wake) up${CLAUSE_END}|it will all be over soon|put ${SELF} out of ${MY} misery`,
];

export const CRISIS_PHRASES = compilePhrases([
  ...DIRECT_PHRASES,
  ...SELF_INJURY_PHRASES,
  ...PLAN_PHRASES,
  ...INDIRECT_PHRASES,
]);
