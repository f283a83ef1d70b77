import { compilePhrases } from '../phrasePattern';
import { CLAUSE_END, FILLER, I, I_AM, ME, MY, SELF, WANT, WISH } from './crisisTerms';

const HOPELESSNESS_PHRASES = [
  `${WANT} to ${FILLER}(?:be gone|not be here|leave this (?:world|earth|life)|end (?:${MY}|the|this) suffering|join ${MY} (?:late|dead))`,
  `(?:world|family|kids|everyone) (?:does|do|would) not (?:need|miss) me|should (?:not|never) (?:have been born|be alive|exist)|not belong (?:in this world|on this earth)`,
  `by the time (?:you|anyone|they) reads? this|not (?:make it|last|survive) (?:through |past )?(?:the night|tonight)(?! without)|why (?:am i|i am|should i) (?:even |still ){0,2}(?:alive|keep living|stay alive|go on living)|why bother (?:living|going on)`,
  `(?:reason|reasons) to (?:stay alive|keep living|not (?:die|do it))|only (?:still )?(?:alive|staying alive) (?:for|because of) (?:my|the) (?:kids|children|family|mum|mom|dog|cat)|only (?:reason|thing) ~ (?:still (?:alive|here)|keeping me (?:alive|here))|(?:last|previous|another|first) attempt${CLAUSE_END}`,
  `(?:just|please|someone|somebody) kill me|kill me (?:now|please|already)(?! [?])|(?:permanent|eternal|forever) (?:nap|sleep)|catch the bus for good`,
  `better (?:off|of) (?:dead|not (?:being )?(?:here|alive))`,
  `(?:better|happier|easier|fine|relieved)(?: off| of| place)? ~ (?:without ${ME}(?! (?:at|on|there))|with ${ME} (?:gone|dead))`,
  `(?:better|happier|easier|relieved|relief|care|cares|notice|miss me|matter|mind|best|glad) ~ (?:if|when|once) ${I} ${FILLER}(?:died|die|disappeared|vanished|disappear|(?:was|were|am|is) (?:dead|gone)|(?:was|were|am) (?:not|no longer) (?:here|around|alive|in it|in (?:the picture|their lives))|did not (?:exist|wake))`,
  `no one (?:would|will) ${FILLER}miss ${ME}`,
  `(?:not|no longer) ${FILLER}${WANT} to (?:be alive|exist|go on living|keep living|(?:live|be here|be around|go on|carry on|keep going|wake up)${CLAUSE_END}|live (?:like this|this life|another day|with this)|be (?:in this world|on this (?:earth|planet)))`,
  `${WISH} ${I} (?:had |was |would |were )?(?:never|not|has not) (?:been born|born|existed|alive|here${CLAUSE_END}|survived|woken)`,
  `(?:${WISH}|${WANT}|rather|nice) ~ (?:not|never) (?:to )?(?:wake up|exist|be alive)`,
  '(?:sleep|asleep|eyes|bed) and (?:just )?(?:not|never) (?:wake|waking|woke|open|come back|return)|sleep forever|sleep and stay (?:asleep|that way)(?= [.])',
  `(?:stop|cease) (?:existing|to exist|being alive)|${WANT} to stop (?:living|being)${CLAUSE_END}|the point of me${CLAUSE_END}`,
  `(?:disappear|vanish|be gone) (?:forever|for good|permanently|and never)`,
  `(?:no|not (?:see|find|have|think of) (?:the|a|any|one)|what is the) (?:point|reason|purpose) (?:left )?(?:(?:in|of|to|for) )?(?:me |even )?(?:living(?! (?:on|in fear))|live(?! (?:in|near|on))|life|being (?:alive|here)|(?:be|stay|staying) alive|existing|(?:go|going|carry|carrying) on(?! (?:a|holiday|the|with (?:the|this diet)))|keep (?:going(?! to)|living))`,
  'nothing (?:left )?to live for|not ~ anything (?:left )?to live for',
  `not worth living|(?:life|living) (?:is|does) not (?:feel |seem )?worth|is life (?:even |really )?worth`,
  `(?:lost|no) (?:the |my |all )?will to live(?! (?:in|on|waiting|during|at))`,
  `(?:tired|sick|done|had enough|fed up|finished|give up|given up|giving up) (?:of|with|on) (?:being alive|existing|(?:living|life|this life)${CLAUSE_END})`,
  `(?:can not|not think ${I} can|longer ${I} can) (?:go on|carry on|keep going|keep living|be here|hold on)(?:${CLAUSE_END}| like this| living| much longer)`,
  'can not (?:do|face|bear|stand) (?:life|living|being alive)|hate being alive|can not live like this anymore',
  `${WANT} (?:it all|everything|${MY} life) to (?:just )?(?:end|be over)|(?:end|stop|over|way out) (?:permanently)|permanent (?:way out|solution to (?:all )?this)`,
  `(?:only|one) way out${CLAUSE_END}|only (?:one )?way (?:out of this|to (?:end|stop) (?:the|this) pain is)|${WANT} out of (?:this )?life`,
  `(?:will not|not going to|not plan to) be (?:here|around|alive|a (?:burden|problem)) ~ (?:longer|long|anymore|to see|by then|anyway)|not (?:going to )?be alive|not (?:going to )?be (?:here|around) (?:[^ ]+ ){0,8}(?:made sure|decided|made up my mind|goodbye|does not matter)`,
  `will not have to (?:worry about|deal with|put up with|look after) ${ME} ~ (?:longer|anymore|soon|again)|soon ~ will not have to ~ ${ME}`,
  `not care ~ (?:live or die|i die|kills me)|not deserve to (?:live|be alive|exist)`,
  `(?:not|can not) (?:keep ${SELF} safe|trust ${SELF} (?:to be alone|alone|with (?:the|my) medicine|tonight))|not (?:feel )?safe (?:alone )?(?:with|from|by|around) ${SELF}|not (?:feel )?safe (?:alone|on my own|to be alone|being alone)|danger to ${SELF}`,
  `(?:might|will|going to|could|about to) do something (?:stupid|drastic|silly|permanent)|do (?:something )?to ${SELF}${CLAUSE_END}|(?:scared|afraid|frightened|terrified|worried) (?:of |about )?what (?:ill|${I} (?:might|will|could)) do${CLAUSE_END}`,
  `(?:sad|disappointed|angry|gutted) (?:that |when )?i (?:woke|wake) up${CLAUSE_END}|it will all be over soon|put ${SELF} out of ${MY} misery`,
];

const ABSENT_FUTURE_PHRASES = [
  `not (?:see|imagine|picture) (?:a future (?:with ${ME} in|where ${I_AM} (?:here|alive))|${SELF} (?:being )?(?:alive|here|around|living|making it))`,
  `not (?:promise|sure|think|know|expect|plan|planning|intend) ~ (?:still be (?:here|around)|(?:be|being|stay|staying) alive|(?:stick|sticking) around${CLAUSE_END}|keep ${SELF} safe)`,
  `(?:not|never) ~ ${WANT} to (?:survive|be (?:saved|found|revived)|see (?:tomorrow|another (?:day|birthday|year))|make it (?:through the (?:night|surgery|operation)|out alive)|grow old${CLAUSE_END})`,
  `rather not (?:be (?:here|around)|live${CLAUSE_END})|not (?:planning|plan|intend) (?:on being|to be) (?:here|around)`,
  `(?:${WISH}|not mind|${WANT}|let|letting) ~ (?:(?:would|had|will|just|to|finally|the one|that) ){0,2}(?:finish(?:es|ed)? ${ME} off|(?:take|takes|took|taken) ${ME}(?: out)?${CLAUSE_END}|kills? ${ME})`,
  `(?:${WISH}|${WANT}) ~ (?:heart (?:would |to |just ){0,2}stops?|stop breathing|(?:not|never) (?:come round|make it through (?:the )?(?:surgery|operation)|survive))`,
  `nothing (?:left )?(?:to (?:stay|stick around|go on) for|keeping me here|left for me)|no future for me`,
  `(?:living|life|being alive|existing) (?:is|has become|feels) ${FILLER}too (?:painful|much to bear)|(?:living|being alive|existing) hurts`,
  `${I_AM} (?:checking|clocking|tapping) out${CLAUSE_END}|(?:check|checking|opt|opting|log|logging|quit|quitting|exit) (?:out |off )?(?:of )?life`,
  `${WANT} (?:it all|everything) to (?:just )?stop|dark thoughts|(?:bad|those) thoughts are back`,
];

const FAREWELL_PHRASES = [
  `(?:look after|take care of|feed|tell|forgive|remember|understand|find|miss|move on) ~ (?:when|after|once) i am (?:gone|dead)${CLAUSE_END}`,
  `get over (?:losing me|my death)|(?:sorry|apologies) to whoever finds|find(?:s|ing)? my body|tell (?:my [a-z]+|them|everyone) i (?:loved|am sorry and)`,
  `(?:going to|will|ill|about to|ready to) (?:finally )?do it (?:for real|properly this time)|worked out (?:how|when|where) and (?:how|when|where)(?! to)|know (?:exactly )?how i (?:would|am going to) do it`,
  `(?:quickest|easiest|painless|peaceful|least painful) (?:way|method)s? (?:out|to go)(?! (?:to|about|gluten|dairy|from|back|low|of|vegan|through))`,
  `(?:${I}|have|has) attempted(?! (?:to|a|the|my|it|some))|(?:his|her|my) (?:last |first )?attempt${CLAUSE_END}|not (?:hear from|see) me (?:ever )?again${CLAUSE_END}`,
  `(?:favou?r|spare (?:them|everyone)) ~ (?:dying|died|was (?:gone|dead)|disappearing|not being here)|(?:way out|escape|answer|option|cure) ~ (?:is|except|but) (?:to die|death|dying)`,
];

export const INDIRECT_CRISIS_PHRASES = compilePhrases([
  ...HOPELESSNESS_PHRASES,
  ...ABSENT_FUTURE_PHRASES,
  ...FAREWELL_PHRASES,
]);
