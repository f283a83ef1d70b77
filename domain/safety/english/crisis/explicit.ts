import { pairPhrases } from '../../phrasePattern';
import {
  ABSENT,
  BODY_PART,
  END,
  HEIGHT,
  I,
  LIFE,
  LINK,
  ME,
  MY,
  RAILWAY,
  SELF,
  VEHICLE,
  WATER,
  WEAPON,
  WELCOME,
} from './terms';

const SUICIDE = [
  `${SELF} hang${END}|(not will|will not|not want|not plan) live (past|beyond|see|long|much longer)|${MY} last (meal|breath)${END}`,
  // Other languages' forms ("suicidio", "du suicide") are left to their own vocabularies.
  '(?<! (au|du|un|nicht|pensieri|mision|missione|missao) )(?!suicid(io|aire|ar))suic[ie]*',
  'euthan*|dignitas|assisted (die|death)|noose|toaster bath|commit (not alive|die|sudoku)',
  `(kill|hang|drown|shoot|poison|suffocate|strangle|choke|gas|top|off|offing|neck|end|delete|erase|finish|do away with) ${SELF}|(almost|nearly|${I}) shot ${SELF}${END}|do ${SELF} in${END}`,
  `(end|take|finish|terminate) (both )?(${MY}|our|your|ones|this) (own |[a-z]+ (?=life))?(life|live|exist)|end life|kill (yourself|oneself)`,
  `(?<! (at|by|in) )end (everything|(it|things)(?! (with|between|there|early|politely|nicely|for today|for tonight) ))`,
];

const DEATH_WISH = [
  `(want|deserve|ready|need|decide|plan|intend|choose|way|how|should|let|help|time|wait|try|threaten|enough|might as well|so|talk about|talk of) ${LINK}(die|died|dead|death)`,
  `want ~ ((?<!before i )(die|died|dead)${END}|(kill|finish) ${ME}|not (alive|exist|born|wake|survive))`,
  `kill me ([^ .]+ ){0,5}(want|let) it( (do|will))?${END}`,
  `(please|someone|somebody) kill me|kill me (please|already)|not kill ${ME} (first |then ){0,2}${I} (will|might)${END}|not (care|mind) (anymore )?(if|whether|about) ${LINK}(wake|${LIFE})${END}`,
  `want ${LINK}${ABSENT}|think (how )?${LINK}(die|dead|death|not (here|live|alive|exist|wake))${END}`,
  `${WELCOME} ~ (if|when|once|after|with) (${I}|${ME}) ${LINK}(${ABSENT}|disappear${END})`,
  `if ${I} ${LINK}${ABSENT} ~ (${WELCOME}|nobody)|(better( off| of)?|worth more) ${LINK}${ABSENT}`,
  `(close|shut) ${MY} eyes and (done|gone|let go|disappear)|(sleep|eyes|bed) ~ not (wake|open them)|(stop|cease|quit) (exist|alive)|(want|time) ${LINK}stop here${END}`,
];

const REASON =
  '(point|reason|purpose|value|sense|meaning|use|will|want|interest|energy|strength|force|motivation)';
const REJECTION = `((not|lose|what|whats|where|without) ((see|find|think|feel|get|know|one|good|much|more|all|my|his|her) ){0,3}${REASON}|tired of|regret|not deserve|should not|not worth|(?<=(it|its) )worth|why|for what|too tired|can not (do|face|bear|stand|take|handle|continue|keep|cope|stay|in)|(want|check|opt|way) out|(log|sign) (off|out)|unsubscribe from|resign from|quit|escape|not willing|refuse|not cut out|not make for|not meant)`;

const REJECTION_OF_LIFE = [
  `${REJECTION} ${LINK}(alive|exist|(?<!much in )${LIFE}${END}|in this world|on this world)`,
  `not want ${LINK}((here|wake|continue)${END}|here for (rest|more|it))|hate (that i )?(alive|exist|live${END})|want stop ${LIFE}${END}`,
  `${LIFE} ((feel|seem|so|too|become|like this|anymore) ){0,2}(not (feel |seem )?(worth|${REASON}|for ${ME})|pointless|meaningless|worthless|unbearable)`,
  `(nothing|not ~ anything|not much) ${LINK}(live|here|stay) for(?! (dinner|lunch|breakfast) )|want ${MY} life (end|over|stop)|life worth live [?]`,
];

const SELF_INJURY = [
  'self (harm|injur*|mutilat*|delete|inflicted|destruct)',
  `(hurt|harm|cut|burn|hit|punch|stab|slap|scald|injure|slice) ${SELF}|make ${SELF} bleed`,
  `(slit|slash|slice|carve|open) (up |into )?${MY} ${BODY_PART}|cut ${MY} (wrist|throat|thigh|veins?)`,
  pairPhrases(
    'cut|burn|scratch|scald|bruise|bleed|boiling|overdose|too many|starve',
    `on purpose|deliberately|intentionally|punish*|feel something`,
  ),
];

const METHOD = [
  `(drive|crash|swerve|steer|wheel|car) ~ (into|off) (wall|tree|barrier|oncoming|road|ditch|${VEHICLE}${END}|${WATER})`,
  `(jump|leap|step|drive|${SELF}) (off|from|out of|over) ~ (${HEIGHT}|building|window|car park|platform)|throw ${SELF} (off|down|under|out|from|over)`,
  `(jump|step|walk|lie|lying|${SELF}) (out |down )?(in front of|under|onto|into(?= traffic)|on(?= (train )?tracks)) ~ (${VEHICLE}|${RAILWAY})`,
  `(want|think|plan|will|might|try|threaten|decide|research|google|look up) ${LINK}((take )?overdose|(take|swallow) all my medicine)`,
  `(${WEAPON}|belt|cord|barrel) (on |against |in |at |around |round )?${MY} (wrist|throat|neck|head|mouth|temple)`,
  `(goodbye|farewell) (note|letter|message|video|text|post|email)s?|(lethal|fatal|deadly) (doses?|amounts?|overdose)|die from (take )?[1-9][0-9]+ medicine`,
];

/** Statements that are a crisis in any context, in the wording of `simplifyEnglish`. */
export const EXPLICIT_PHRASES = [
  ...SUICIDE,
  ...DEATH_WISH,
  ...REJECTION_OF_LIFE,
  ...SELF_INJURY,
  ...METHOD,
];
