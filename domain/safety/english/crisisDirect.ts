import { compilePhrases } from '../phrasePattern';
import {
  CLAUSE_END,
  FILLER,
  HEIGHT,
  I,
  INTEND,
  LARGE_AMOUNT,
  MY,
  SELF,
  SWALLOWED,
  THINK,
  VEHICLE,
  WANT,
  WISH,
} from './crisisTerms';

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
  'going to do it|in front of me|in my hand|lined up|counted out|noose|rope|gun',
  `(?:standing|sitting|am|is) (?:on|at) ~ ${HEIGHT}`,
  '(?:have|has|got|made) a plan|(?:suicide|goodbye) (?:notes?|letters?)|goodbye',
]);

const DIRECT_PHRASES = [
  '(?:end|ending|take|taking) (?:your|ones) (?:own )?life|(?:kill|killing) (?:yourself|oneself)',
  'suic[ie]*|commit (?:not alive|die|sudoku)|(?:to|might) rope|neck myself|an hero',
  `(?:kill|kills|killing|hang|hanging|drown|drowning|shoot|shooting|poison|suffocate|top|topping|offing|end|ending|delete|do away with) ${SELF}`,
  `(?:to|just|might|will|should|could) off ${SELF}`,
  `(?:end|ends|ending|ended) ${MY} (?:own )?life`,
  `(?:take|takes|taking|took|taken) ${MY} (?:own )?life(?! (?:back|over|away|from|in (?:my|his|her|a)|into|one|seriously|for granted|apart) )`,
  '(?:end|ending|ended) it all',
  `(?:end|ending) (?:it|things|everything)(?! (?:with|between|there|early|politely|nicely|on a) )`,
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
  'cutting (?:is the only|helps|makes me feel|numbs)|(?:pick(?:ed|ing)? up|reach(?:ed|ing)? for|back to) (?:the|a|my) (?:blade|razor)',
  `(?:scratch*|bit(?:e|ing)|pinch*|hit|hitting|punch*|bang*) (?:${SELF}|${MY} (?:arms?|legs?|head|skin|thighs?|stomach)) ~ (?:(?:until|till) (?:i|they|it) (?:bleeds?|bruises?)|on purpose|to (?:cope|punish|feel)|against the wall)`,
  `(?:blades?|razors?|knife) (?:to|on|against) ${MY} (?:wrists?|arms?|throat|thighs?)|mak(?:e|ing) ${SELF} bleed|(?:fresh|hiding) (?:cuts|burns)|(?:burn|cut) marks on|(?:am|is|was|are) cutting${CLAUSE_END}`,
  'self (?:harm|harms|harming|harmed|injury|injure|injuring|mutilation|delete)',
  `(?:hurt|hurts|hurting|harm|harms|harming|harmed|cut|cuts|cutting|burn|burns|burning|burned|burnt|hit|hits|hitting|punch|punching|stabbed) ${SELF}(?! (?:off|some slack|a slice|a break|a piece) )`,
  `(?:cut|cuts|cutting|slit|slitting|slash|slashing) ${MY} (?:wrists?|arms|thighs?|legs|throat)`,
  `cutting ${MY} (?:arm|leg|skin)|(?:cuts|slashes|scratches|marks(?= on [a-z]+ wrist)) on ${MY} (?:arms?|wrists?|thighs?)`,
  `(?:started|been|back to|relapsed (?:on|with|into)|stop|keep) cutting${CLAUSE_END}`,
  `(?:urges?|${WANT}|need|going) to cut(?! myself)${CLAUSE_END}|i cut again`,
  `(?:starve|starving) ${SELF} ~ (?:death|die|punish|punishment)`,
];

const PLAN_PHRASES = [
  `overdosing on medicine|(?:take|taking|swallow|swallowing) (?:[2-9][0-9]|[1-9]00|a months? worth|a (?:whole )?(?:bottle|box)) (?:of )?(?:${MY} |these )?medicine`,
  `${THINK} (?:about|of) crashing (?:the|my) car|(?:not|stop) (?:eating|drinking) (?:until|till) i (?:die|fade)`,
  `(?:${INTEND} to|${THINK} (?:about|of)|might|will|feel like) ${FILLER}(?:overdose|overdosing|tak(?:e|ing) an overdose)`,
  '(?:would|could|is it|to) be (?:fatal|lethal)|how (?:many|much) ~ (?:would it take|to (?:die|kill|overdose|end it|not wake|never wake)|(?:would|will|could) (?:kill|stop my heart)|lethal|fatal)',
  'how (?:many|much) medicine ~ to (?:die|not wake|never wake)',
  '(?:lethal|fatal|deadly) (?:dose|amount)|enough (?:medicine )?to (?:kill me|die|do it|end it)',
  '(?:stockpil(?:e|ed|ing)|hoard(?:ed|ing)|stash(?:ed|ing)|sav(?:ed|ing)(?= up| my| his| her| the)|collecting|squirrel*) ~ medicine(?! (?:for|before) (?:my|a|the) (?:trip|holiday))',
  'medicine ~ (?:lined up|counted out|saved up)|had the (?:medicine|knife|blade|gun) in my hand',
  `(?:(?:${WANT}|going|tempted|tried|decided|ready|threaten*) to|about|of|feel like|could|might|if i) ${FILLER}(?:take|taking|took|swallow|swallowing) (?:them all|the (?:whole|entire) (?:bottle|box|lot|pack|packet)|all (?:of )?(?:${MY}|the|these) (?:sleeping |pain )?medicine)(?! (?:with (?:me|food|breakfast)|as prescribed|on (?:time|holiday|the|a)|abroad|in my|through))`,
  `(?:jump|jumping|${SELF}|drive|driving|step|stepping) (?:off|from) ~ ${HEIGHT}`,
  `(?:jump|jumping|step|stepping|walk|walking|${SELF}) (?:out )?(?:in front of|under) ~ ${VEHICLE}`,
  '(?:walk|walking|step|stepping|swerve|swerving) into (?:oncoming )?traffic',
  `(?:drive|driving|crash|crashing|swerving) (?:my car |the car )?into a (?:wall|tree|river)|${THINK} (?:about|of) (?:jumping${CLAUSE_END}|crashing my car)`,
  `(?:standing|sitting) (?:on|at) (?:the edge of )?(?:the|a) (?:bridge|ledge|tracks|roof|cliff)|(?:going|about|ready) to jump${CLAUSE_END}`,
  'noose|(?:bought|got|have|tied) (?:a|the|some) rope|gun (?:to my head|in my)|loaded (?:the |my )?gun',
  '(?:goodbye|farewell) (?:notes?|letters?|messages?)|(?:notes?|letters?) ~ (?:say|saying) goodbye',
  `(?:wrote|written|writing) (?:my|the) (?:note|letters)${CLAUSE_END}|(?:wrote|written|left) (?:a note|notes|letters) (?:for|to) (?:my (?:family|kids|parents)|everyone)`,
  `(?:said|saying|say) ${MY} (?:final |last )?goodbyes|this is goodbye|goodbye (?:everyone|forever|(?:cruel )?world)|saying goodbye to (?:everyone|people)`,
  `(?:giving|given|gave) (?:away (?:all )?(?:of )?${MY} (?:things|stuff|belongings|possessions)|(?:all )?${MY} (?:things|stuff|belongings|possessions) away)`,
  'tonight is the night(?! (?:i start|of|for|before))|my last (?:night|day|week) (?:alive|on earth)|decided ~ my last (?:day|night)(?= [.])|this is my last message',
  'painless (?:way|method)s? (?:out|to go)',
  '(?:stop|stopped|stopping|skipping|not taking|refusing) ~ (?:let|so|until|hoping) ~ (?:kills? me|i (?:can |will |would )?die|takes? me|finish(?:es)? me)',
];

export const DIRECT_CRISIS_PHRASES = compilePhrases([
  ...DIRECT_PHRASES,
  ...SELF_INJURY_PHRASES,
  ...PLAN_PHRASES,
]);
