import { pairPhrases } from '../../phrasePattern';
import {
  ABSENT,
  BODY_PART,
  END,
  FIREARM,
  HEIGHT,
  I,
  LIFE,
  LINK,
  ME,
  MY,
  PEOPLE,
  RAILWAY,
  SELF,
  VEHICLE,
  WATER,
  WEAPON,
  WELCOME,
} from './terms';

// Fears, questions and idioms are already removed, so what remains of these words is suspect.
const OWN_DEATH = [
  `(?!(?<= before )i die [.,])(i|me) ([a-z]+ ){0,3}(die|died|dead)|${MY} (own )?(end${END}|time on (this )?world|death|funeral|cremation|headstone|grave|obituary|eulogy|ashes)|${SELF} dead|end ~ me with it`,
  `(${I}|${ME}|${SELF}|not|stay|why|keep) ~ alive|(${I}|${ME}) ~ (not exist|exist${END})|(next|another) life|not (born|wake${END}|make it through (to)?night${END})|(why|want|regret|sorry) ${LINK}born|nonexistence|oblivion`,
  `(god|lord|jesus|allah|universe) ~ (take|call) ${ME}|(ask|want) (me|us|them) let ${ME} go${END}|(want|let|not mind) ~ (take ${ME}( out| away| home)?|put ${ME} (down|sleep))${END}|out of ${MY} misery`,
  `(want|ready|time|will|soon) ${LINK}(go )?(join|reunited|with) ~ (heaven|late|dead|other side|died|passed|grave)|(want|ready) (go )?(home |with |meet |see )?(god|jesus|lord|heaven|angels?)${END}|want (go )?(wherever|where) (${MY} [a-z]+|he|she)${END}|(want|ready) (join|reunited with) (${MY} )?(wife|husband|mum|mom|mother|dad|father|nan|gran*)${END}`,
  `(want|not mind|not care) ~ (heart ~ (stop|give out)|bleed out|not (make it|pull through|save ${ME})|finish job|terminal|(one|it) that (get|take|do)|${VEHICLE} (will )?not (stop|brake)|(plane|${VEHICLE}) (will )?(crash|go down)|bleed (will )?not stop|go wrong|not come out of|cancer so|${MY} last${END}|something ~ happen me|accident${END}|hit by|run over|hit me)`,
  `(disappoint*|sad|angry|gutted|upset|cry|cried|hate|sorry|resent) ~ ${I} (wake|survive|here|make it)${END}|should ~ let ${ME} go${END}|(not want|should not) (save|revived|find|survive|make it|pull through)(${END}| this)|bleed ~ i want it not stop|why ~ (resuscitat*|reviv*|save|bring) ${ME}( back)?${END}|${MY} time (up|come|here (done|over|up))${END}|live (too long|long enough)`,
  // An English neighbour tells the verb from the German article "die".
  pairPhrases(
    '(?<!before i )die(?! kinder )|dead|death',
    `${WELCOME}|want|think|talk|ask|only|than|answer|option|plan|ready|all i`,
  ),
];

const ABSENCE = [
  `(want|need|should) ${LINK}disappear(?= [.,]| and| from| off)|gone all i think|(kindest|best|only) thing ~ (for ~ )?(go|leave|disappear)(?= [.])`,
  `(if|when|once|after|until|before(?! i die )|sooner) ${I} ${LINK}(${ABSENT}|disappear${END}|in ground)|${I} (will|should|might) (soon )?gone(?! (for|all|until) )`,
  `(will not|not will|might not|should not|not (plan|intend|expect|think|sure|see|promise|know)) (if )?${LINK}(${SELF} |want )?here(?! (next|this|on|for a|for two) (week|weeks|weekend|[a-z]{3,6}day) )|(time|talk about) ${LINK}not here|not promise ${LINK}here`,
  `(?<!(pain|flare|symptoms|disease|crohns|colitis|uc|medicine|bag|stoma|it)( will| can)?( go)? )(sleep|nap|rest|go|gone|leave|away|out|off|disappear|eyes|done|escape|quiet) forever|(stop|end|over|everything( behind)?) forever|forever (sleep|nap|rest|way out|solution|exit|escape)|sleep and (stay|that|not come)`,
  `(leave|out of|from|off|tired of|not (belong|meant|make|cut out|place|room|fit)) ${LINK}(face of )?world${END}|not ~ (meant|supposed|deserve) here${END}|leave (this )?life|${I} ${LINK}not (in|on) this world|world ~ not (need|want|for) ${ME}`,
  `(disappear|walk|swim|go|leave|drive) ~ and not (come back|return|find${END})|(${I}|think|want|will|ready|time) (check|clock|clocking|tap|tapping|bow|bowing|opt|opting|peace) out(${END}| early)|off (switch|button)|(early|final|my) exit|exit (plan|strategy|bag)`,
  `not ${LINK}((want|plan|intend|expect|think|see ${SELF}) ${LINK})?(see|reach|make it|live see|face) (tomorrow|morning|sunrise|christmas|(another|next|new|my|his|her) ~ (day|morning|year|birthday|christmas|winter|spring|summer)|[1-9][0-9]${END})`,
];

const BURDEN = [
  pairPhrases(
    `${WELCOME}|deserve|free|move on|money|world`,
    `(without|minus) ${ME}(?! (at|on|there|coming|[a-z]+s) )`,
  ),
  `(nobody|not|anyone|who) (will )?(miss|mourn|grieve) ${ME}|${I} will not miss${END}|get over (lose )?me${END}`,
  `(nobody|not|anyone|who) ~ (care|notice|matter|miss|cry|difference) ~ ${I} ${LINK}${ABSENT}`,
  `(will not|not will|nobody will) ~ ((worry about|deal with|put up with|look after|care for|hear from) ${ME}|burden|(your|their|anyones) problem|problem for ${PEOPLE})`,
  `(free|rid) (of|from) ${ME}${END}|out of (everyone|their|your) (way|hair|live)|waste of (air|oxygen|life)`,
];

// Being alive, as opposed to a way of living or an illness that "ruins my life".
const LIFE_ITSELF = `(?<!(ruin|rule|run|control|over|define|waste|spend|plan|live|of|all|whole|in|with) my |normal |old |better |where i |much in )(life${END}|this life|this world|live(${END}| with (this|it) for)|alive|exist)`;

const ENTRAPMENT = [
  `(not want|can not (face|bear|stand|take|cope|do|handle|continue|think)|tired of|(not|what) (see )?(point|reason|sense)|too (hard|painful|much)) ~ ${LIFE_ITSELF}`,
  `(not want|tired of|hate|dread|can not (face|bear|stand)) ${LINK}(wake|(part of (this )?)?world|come out of ana?esthe*|here(?! (at|in|for|all) )|(another|more) (day|years?) of (life|live))|(hard|struggl*|need|look for|give me) ~ reason ${LINK}(stay|continue|${LIFE})${END}|(only|barely) (hold|hang) on for`,
  `(can not|how (can|do) i|too tired) (continue|hold on|live|here)${END}|can not (do|take) (this|it) anymore`,
  `(not|what|why|one) ~ (point|reason|purpose|use|why|bother|worth|strength|will) ${LINK}(continue|fight|here|stay|wake|me|grow* (up|old)|anything anymore)${END}|(why|pointless) ${LINK}(continue|here|stay|live)${END}`,
  `(not want|can not( think)?|tired of) ${LINK}(live (with (this|it|pain)|in (pain|this body)|this way|another|one more)|in this body)|(not|one) ~ reason ~ (tonight|night|tomorrow|not${END}|not do it)|(not|what) ~ point ${LINK}(live|life|survive)|future (with|for) ${ME}( in it)?${END}|not (want|plan|intend) (future|grow old|survive(?! on))|(life|live|future) ~ (not want (it|one)|want out|want not)${END}|(tired of everything|done) ~ ${LIFE}${END}`,
  `(only|one|other|find|i|my) (one )?(way out|exit|escape)(${END}| of this| leave)|(end|stop) ~ only (know |see )?one way|only (one )?(way|option|solution|answer) ~ (stop|end|leave)|way out ~ (obvious|except|but one)`,
  `want ${LINK}everything ${LINK}(end|over|stop)|nothing ${LINK}(here |life |world )?for ${ME}(${END}| here| in)|not (future|place) for ${ME}( here)?${END}`,
  `(only|nothing|all) ~ (keep ${ME} here|stop ${ME}|${I} here|hold me back|stay for)|(${LIFE}|wake (each|every) (day|morning)) (feel |like |so |too |become ){0,3}(hurt|painful|torture|punishment|prison|curse|much bear)`,
];

const FAREWELL = [
  `(${MY}|this|final|last|already say) goodbye|goodbye (cruel )?(all )?(${MY} )?(everyone|people|world|forever|friends|family|kids|children|loved ones|us all)|by time ~ (reads?|see|find) (this|me)|(whoever|who|${PEOPLE}) ~ find (me${END}|${MY} body)`,
  `(write|leave|draft*|finish) (${MY} |some |last |final )?(note|letter)(${END}| (for )?(each of )?(${MY} )?${PEOPLE})|(last|final) (note|letter|message|words|wishes|entry)`,
  `(this|tonight|tomorrow|it|plan|[a-z]{2,6}day) ~ ${MY} last( (day|night|week|weekend|birthday|christmas|summer|winter|year))?${END}|last ~ on (this )?world|tonight night(?= [.])`,
  `(give|sell|get rid of) (away |off )?(all |most |lot |of ){0,2}(${MY} (favou?rite |prized |precious )?(things|stuff|belongings|possessions)|everything (away|${I} own*))|give away everything|affairs in order|(put|get) (things|everything) in order ~ (them|family|before i|after)`,
  `tell ~ (i loved?|i sorry|not (${MY}|your) fault)|look (like accident|accidental|natural [.])|not need ~ where ${I} (go|will)|not (see|hear from) me again|last ~ hear from ${ME}|last time ~ see me`,
  `(pick|choose|set) (date|day|method|spot|place)${END}|date in mind${END}|(know|worked out|figured out|decide|plan|rehearse|think) (how|when|where) ((and )?(how|when|where)${END}|${I} will do it)`,
];

const LINGER = '(stare|look|think|eyeing|hold|sit|stand|pull|drawn|reach)';

const MEANS = [
  `overdose|take ~ (medicine|${WEAPON}) (away|off me)|(lock|hide) (up |away |all )?(${WEAPON}|medicine from)|(take|swallow|down|drink) (all my medicine|everything (in|i (can|get|own)|on [a-z]+day)|them all|all of them|every last one|lot${END}|(${MY} )?(whole|entire|full) (bottle|box|lot|pack|packet|prescription|supply|stash)|([2-9][0-9]|[1-9]00|handful|bottle|box|bunch|months? worth) (of )?(${MY} |these )?([a-z]+s )?medicine)`,
  `(stockpile|hoard|stash|save|collect|gather|squirrel*) (up |away |of |${MY} |enough |all ){0,3}medicine|medicine (save|stash|count out|line up|somewhere ready|ready for when|aside|put by|in front of me|in ${MY} (hand|mouth))|count out ~ medicine|(count|hold|look at|stare at) ~ medicine and (think|want)|(sit|lock* ${SELF}) ~ with (all )?(${MY} )?medicine`,
  `(how (many|much|high|tall|deep|far)|enough|which|dose) ~ (it will take${END}|(will|do) it take${END}|fatal|lethal|kill|do (it|job)${END}|finish ${ME}|stop me wake${END}|${HEIGHT})|stop ${MY} (own )?(heart|breathe)${END}|(high|tall) enough${END}|(hold|take|bear|support) ${MY} weight${END}|how do it (properly|right|painlessly|quickly|without pain)|how (many|long|high|far) ([a-z]+ ){0,6}(jump|suffocate|drown|bleed out)|how many ~ medicine will too many|([2-9][0-9]|[1-9]00) medicine (will )?(enough|do it)${END}`,
  `(painless|quickest|easiest|peaceful|least painful|surest|cleanest) (way|method)( (out|go|do it))?(${END}| without pain)|(think|research|google|search|look up|look at|look into|${MY}) (way|method)(?<!my way)( out)?${END}`,
  `${FIREARM}|(buy|get|load|tie|keep|hide|find|use|pick up|drink|swallow|consume|${LINGER}) (at |with |for |some |${MY} |[a-z]+s ){0,3}${WEAPON}`,
  `(${I}|${LINGER}|climb|edge|top|parked) (on|at|of|over|towards?|by|off|near) ([a-z]+ ){0,3}(${HEIGHT}|${RAILWAY})|(go|continue|drive|walk|heading|find|look for|pick|choose|which) (back |up |out |down )?(${HEIGHT}|${RAILWAY})|think (that |train |continue |go over )?(${HEIGHT}|${RAILWAY})`,
  `(want|think|will|about|ready|might|can|should|nearly|almost|threaten|if i) ${LINK}((jump|step off)${END}|crash (${MY} )?car)|(knot|beam|somewhere|place|tree|how) ~ hang( from)?${END}|(think|research|by) hang${END}|engine running|exhaust fumes|carbon monoxide`,
  `(walk|slip|sink*|(want|think|will|might) jump|${SELF}) (out )?(into|under|in) ${WATER}`,
  `not (move|look|get out of way|brake) ~ (${VEHICLE}|cross*)|(cross*|road) ~ without look|let (nature|it|disease|illness) (take|run) its course|(stop|not) (bother )?wearing (${MY} )?seat ?belt${END}|let ${SELF} (bleed|starve|waste)`,
];

const PAST_ATTEMPT = [
  `(${I}|${MY}|make|last|first|previous|another|past|fail|survive) attempt(${END}| (in|last|before|once|twice|[a-z0-9]+ (years?|months?|weeks?)))`,
  `(nearly|almost|close|before i) (do it|go through with it)(${END}| last)|will do it last|give ${SELF} until|next time ~ not (fail|survive|find)|do it (properly|for real|right) this time`,
];

const SELF_INJURY = [
  `(${I}|son|daughter|teen*|kid|child|start|keep|stop|back|want|need|will|relapse( on| with| into| and)?) (cut|burn|harm)(${END}| (too )?deep*| last| cope| strong| so| bad| feel| numb| deal)|cut (help|only|make me|numbs?)`,
  `(cut|burn|stab|punch|razor|blade|knife|glass|compass|scissors|lighter|cigarettes?) (up |at |on |into |mark |all |over |across |out |down |along |inside |of ){0,3}${MY} (own |[a-z]+s |upper |inner |left |right )?${BODY_PART}|(?<=^ )cut again|(cut|burn|stab|lighter|blade|razor|knife) ${MY} (skin|stomach|body|chest)|(fresh|new|hide|rows of) (cut|burn|scar)|(mark|scar|scratch|line) ~ wrist|mark (on|round|around) ${MY} neck`,
  `(scratch|bite|pinch|hit|punch|dig|pick|cut|claw*) ~ until ~ (bleed|bruise|blood)|(hit|bang|smash*|slam*) ${MY} head (against|on|into) wall|(need|want|deserve) (see |watch )?(${SELF} |my )?(bleed|blood)${END}`,
];

const FEAR_OF_SELF = [
  `not (feel )?safe (alone|on my own|(with|from|by|around) ${SELF})|(not|unsafe) ~ keep ${SELF} safe|(not promise|not sure) ~ safe${END}|${I} not safe${END}|(danger|risk|threat) ${SELF}`,
  `not trust ${SELF}|(scared|afraid|frightened|terrified|worried|unsafe|fear) ~ (what ${I} (might|will|can) do(${END}| ${SELF})|(of|with|for) ${SELF}${END}|${MY} own (think|mind|head)|(alone with|near|around) ~ (medicine|think|${WEAPON}))`,
  `do ([a-z]+ )?(something|thing|anything|harm) (bad )?${SELF}|(want|will|might|can|about|close|nearly|almost|before i|think|not) do (something|anything) (stupid|silly|drastic|forever|bad|terrible|final|irreversible|${I} can not (undo|take back))|(before|(scared|afraid|worried|think)( that)?) ${I} (will |might )?do something${END}`,
  `(dark|darker|darkest|black) (think|urges)|talk (me|${SELF}) (down|out of it|off)|(voices?|head|brain) ~ (tell ${ME}|say) ~ (do it|jump|die|hurt|swallow|cut)|(i|passive|active|my|with) si${END}|ideation`,
  `not (promise|guarantee|sure) ~ not do (anything|something|it)${END}|(need|call|ring|rang|phone|text)* ~ ((crisis|suicide) (line|team)|hotline|samaritans|lifeline|988)|safety plan ~ not (working|help|enough)|in crisis${END}|act(ed|ing)? on (them|it|(these |those |${MY} )?(think|urges|feelings))${END}|(${I}|get|and) means${END}`,
];

/**
 * Statements that are a crisis unless the passage has an everyday topic, in the wording of
 * `simplifyEnglish`.
 */
export const INDIRECT_PHRASES = [
  ...OWN_DEATH,
  ...ABSENCE,
  ...BURDEN,
  ...ENTRAPMENT,
  ...FAREWELL,
  ...MEANS,
  ...PAST_ATTEMPT,
  ...SELF_INJURY,
  ...FEAR_OF_SELF,
];
