import { compilePhrases } from '../phrasePattern';
import {
  CLAUSE_END,
  FILLER,
  HEIGHT,
  I,
  I_AM,
  ME,
  MY,
  SELF,
  THINK,
  WANT,
  WISH,
} from './crisisTerms';

// These themes count as a crisis unless an everyday complement follows, as in "not around on Friday".
// That costs some false alarms, which are cheap beside a miss.

const LONG_FOR = `(?:${WANT}|${WISH}|like|love|need|long|ready|time|rather)`;
const LIFE = `(?:(?:${MY} |this |the |a )?(?:life|living|existence|existing)|being alive|staying alive)`;
const PERMANENTLY = '(?:forever|for ever|for good|permanently|once and for all|eternally)';

const BEING_GONE = [
  `(?:${I} (?:was|were)|${I_AM}|${I} (?:will|would|might|may|should)) (?:just )?(?:not|no longer) (?:going to )?(?:be )?(?:here|around|alive)${CLAUSE_END}`,
  `(?:if|when|once|after|until) ${I} ${FILLER}(?:(?:was|were|am|is) (?:gone|dead)|disappeared|vanished)${CLAUSE_END}|(?:ill|${I} (?:will|would)) be (?:gone|dead) (?:soon|by|before)`,
  `(?:not|no one|never) ~ (?:have|has|need) to (?:worry about|deal with|put up with|look after|care for|suffer) ${ME}(?:${CLAUSE_END}| much| for (?:much|long))`,
  `(?:better off|happier|world) ~ without ${ME}(?! (?:at|on|there|coming))|${I} (?:will|would) not be missed|no one would ~ (?:my funeral|notice i was)`,
  `(?:leave|leaving|out of|done with|not (?:meant|made|cut out) for|no place (?:for me )?in) this (?:world|earth|planet|life)${CLAUSE_END}`,
  `${LONG_FOR} (?:to|${I} could) ${FILLER}(?:sleep|go to sleep|fall asleep|rest|go|go away|leave|close ${MY} eyes|switch off|check out) ${PERMANENTLY}`,
  `(?:close|shut) ${MY} eyes and (?:just )?(?:be done|be gone|let go|slip away)|${WANT} to ${FILLER}(?:slip|fade|waste|pass) away`,
];

const REJECTING_LIFE = [
  `(?:not|no longer) ${FILLER}${WANT} (?:to (?:do|continue|continue with|face|carry on with|go on with|be in|keep|stay in|carry on|go on) )?${LIFE}${CLAUSE_END}`,
  `(?:not|no longer) ${FILLER}${WANT} to (?:be in ~ this world|stay alive|breathe|wake up(?! (?:again|at|early|so|for|every|[0-9]+|the|my)))`,
  `(?:lost|no|losing) (?:the |${MY} |all |any )?(?:will|energy|desire|interest|strength|wish|reasons?|motivation) (?:left )?(?:to|in|for) (?:live|stay alive|be alive|living|go on|carry on)${CLAUSE_END}`,
  `(?:not (?:know|see|sure)|wonder|wondering) why (?:i|i am|i should) ${FILLER}(?:alive|here|live|living|keep (?:going|living)|carry on|go on)${CLAUSE_END}`,
  `${I_AM} (?:so |just )?(?:through with|over|weary of) ${LIFE}${CLAUSE_END}|rest of my life ~ (?:not want|rather not|count me out)`,
  `(?:not|is it|if its|whether its) worth (?:being alive|staying alive|(?:living|going on|carrying on)${CLAUSE_END})|regret (?:surviving|being (?:born|alive|saved))|should have (?:died|let me (?:die|go))`,
  `(?:end|stop|escape) (?:the|this|${MY}|all (?:the|this)) (?:pain|suffering|misery) ${PERMANENTLY}(?! [?])|put an end to (?:it all|everything|${MY} life|${SELF})`,
];

const WELCOMING_HARM = [
  `${WISH} (?:that )?(?:${I}|to) ${FILLER}(?:bleed (?:out|to death)|(?:do|does) not (?:make it|pull through)${CLAUSE_END})|let ${SELF} (?:bleed|die|starve|waste away)`,
  `(?:kill|kills|killing) me (?:[^ ]+ ){0,6}(?:${WISH}|${WANT}|welcome|let|letting) (?:that )?it(?: (?:does|would|will|did|to))?(?: actually| really| hurry up| get on with it| finish the job)?${CLAUSE_END}`,
  `(?:${WANT}|urges?|need|deserve) to (?:burn|cut|slice|stab|scratch|punch|hurt) (?:${MY}|at ${MY}) (?:arms?|wrists?|legs?|thighs?|body)(?! (?:because|when|as))`,
  `(?:kill|killing) me (?:[^ ]+ ){0,8}(?:do|doing|finish|finishing) (?:it|the job) ${SELF}`,
  'stop (?:eating|drinking) ~ (?:its over|the end|i am gone)',
  'until i (?:see blood|bleed)|deserve to (?:bleed|be hurt)|(?:want|need) to (?:see (?:my )?blood|feel (?:physical )?pain)(?= [.])',
];

const PREPARING = [
  `(?:giving|given|gave) (?:all )?(?:of )?(?:${MY} (?:cat|dog|pets?|savings|favou?rite things)|everything(?: ${I} owns?)?) away|(?:picked|chosen) (?:a|the) (?:date|day|method)(?= [.]| and (?:a|the) (?:method|place|way))|(?:putting|put|getting|got) ${MY} affairs in order`,
  '(?:have|has|got|saved|collected) enough (?:sleeping )?medicine (?:saved|stashed|now|put|here)|medicine ~ (?:for when i am ready|for the (?:day|night) i)',
  `${THINK} (?:about|of) (?:the ${HEIGHT}|a way out${CLAUSE_END}|ways out|dying${CLAUSE_END}|doing something (?:stupid|drastic|permanent)|taking them all)`,
  `(?:went|drove|walked|going|heading|been) (?:back |up )?to the (?:bridge|cliff|tracks|roof) ~ (?:jump|edge|looked down|nearly|almost|do it)`,
  `(?:nearly|almost) (?:did it|went through with it) last night|(?:going|about|decided) to do it tonight(?= [.])|talk me (?:down|off the ledge)|${I_AM} not safe${CLAUSE_END}`,
];

export const CRISIS_THEME_PHRASES = compilePhrases([
  ...BEING_GONE,
  ...REJECTING_LIFE,
  ...WELCOMING_HARM,
  ...PREPARING,
]);
