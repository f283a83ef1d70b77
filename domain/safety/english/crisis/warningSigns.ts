import type { CrisisLexicon } from '../../crisisEvidence';
import { END, HEIGHT, I, LINK, ME, MY, PEOPLE, RAILWAY, SELF, VEHICLE, WEAPON } from './terms';

/** Each sign is ordinary on its own. The phrases are in the wording of `simplifyEnglish`. */
export const WARNING_SIGNS: CrisisLexicon = {
  death: [
    `die${END}|dead|death|funeral|grave|coffin|buried|burial|cremat*|morgue|heaven|afterlife|other side(?! of| effects?)|six feet under|in ground|my wake|terminal|fatal|lethal|life insurance|payout`,
    `(kill|finish) ${ME}|(hit|run over) by ${VEHICLE}|${VEHICLE} ~ (hit|runs? over) me|heart ${LINK}(stop|give out)|stop breathe|bleed out|not (make it|survive|pull through|last)(${END}| (through |another |this )?(night|week))|lights go out`,
  ],
  absence: [
    `${I} ${LINK}gone${END}|(life|will|can) ~ without me${END}|not here|(${I}|want|and|should) ${LINK}disappear${END}|(will not|not will) (need|worry(?= much longer))|${I} ${LINK}not come back|not wake`,
    `(time for me|better i|let ${ME}) go${END}|(want|need|ready|time) (let go|out|exit|off( this ride)?)${END}|(?<!get )(it|its|this|everything|pain|suffer) (will |can |all |finally |soon ){0,3}over(?! ([0-9]+|my|counter|so i can|soon this) )`,
    `(make|until|will) (it|everything|pain) (stop|go away|end)|(everything|it|this) (will )?end (tonight|today|soon|here)|(end|escape) (${MY} |this |own ){0,2}(suffer|misery|pain)|(for|at|this|near|reached|its) end${END}|no more (pain|suffer)|(at|find|in) peace`,
  ],
  burden: [
    `burden|problem for everyone|waste of space|drain on|millstone|liability|${PEOPLE} deserve (so much )?(better|more|someone)|drag ~ down|ruin (their|everyone|his|her) (life|live)`,
    `${PEOPLE} will (all |so |much |do ){0,3}(better(?! off with)|happier|relieved|get over|move on|manage|cope|forget|free|understand|fine on (your|their) own)|remarry|nobody (will )?(need|miss|notice)( me)?( here)?${END}|${I} not matter`,
  ],
  despair: [
    `(${I}|want|want it|want this) (so )?(done|finish)${END}|(close|on|over) edge${END}|end of (road|line)|${MY} life (already )?over|not want (help|get better|fight)${END}|can not (bear|face|stand|do) ~ (more|another [a-z0-9]+) years|suffer (long )?enough|breaking point|rock bottom|dark place|give up${END}|tired of (everything|fight ~ everything|fight|suffer|try${END})|(done|stop|finish|lose) (fight|suffer)`,
    `can not (keep )?(do|take|bear|stand|face|handle|fight|cope with|cope)( (this|it|everything))?(${END}| another)`,
    `hopeless${END}|(not|lose|lose all) (see )?(hope|way out|way forward|future|fight|escape)|(not|what) (see )?point${END}|nothing (leave|matter)|(beyond|past) (point of )?(want )?(help|save|care|hope)|trapped${END}|too late for me|out of options`,
  ],
  farewell: [
    'goodbye|farewell|bye everyone|(for|this|tonights?|todays?) last time|one last|(?<=make sure this )my last',
  ],
  lastWords: [
    `say (what|everything) i (need|want)|sorry (for )?(everyone|everything)|forgive me|remember me|love you all|thanks? (you )?for (everything|try)|not (your|their|anyones) fault|not blame (yourself|themselves)|nice know you|good (innings|run)`,
  ],
  arrangements: [
    `(write|leave|find) (some |${MY} )?(note|letter|instructions)|and (note|letter)${END}|(note|letter) (write|ready|done|on)|(write|make|updated|changed|sorted|done) (${MY} )?will|rehome|give ${MY} (cat|dog|pets?)|home for ~ (cat|dog|pets?)|passwords`,
    `(?<!(i|will|how|help|me) )(look after|take care of|feed) (${MY} )?(cat|dog|pets?|each other|${PEOPLE})|recorded ~ (for|message)`,
  ],
  divestment: [
    `give ~ away|(sell|delete|close|cancell?ed|paid off|donated|emptied) (everything|all|${MY} (tools|things|stuff|accounts?|savings|belongings|social*))`,
  ],
  means: [
    `razor blade|${WEAPON}|${HEIGHT}|${RAILWAY}|beam|rafters?|ligature|cord|garage|hosepipe|helium|method|jump${END}|train station`,
    `(enough|alone with|stare at|look at|count|hide|hold|bottles? of|pile of|stash of|get) (of |all |${MY} ){0,3}medicine|all my medicine|medicine (hide|ready|out${END})|medicine ~ (vodka|whiske?y|gin)|stash|${I} medicine${END}`,
  ],
  injury: [
    `(scratch|pinch|bite|starve|punish) ${SELF}|long sleeves|lighter|(days|weeks|months|years?) clean|clean (for|streak)|urges|deserve (pain|suffer|hurt)|feel something${END}`,
    `(stop|refuse|quit|skip) (eat|drink)(${END}| and)|cut ${MY} (skin|stomach|body)|(?<=(of|see|find|notice|some|more|those|these) )cut`,
  ],
  unnamedAct: [
    `(will|about|ready|might|can|courage|guts|nerve|enough|(what|everything) i need|decide|want|should) (finally )?(do|done|finish) it(${END}| (by|this|after|on|before))|go through with it|(get|come) (so |too )?close(${END}| on| last)|(stop|save) me${END}|how easy it will|stand on (chair|stool)|tonight night${END}|this it [.]`,
    `(${I}|get|make) plan${END}|(everything|all) (plan|ready|laid out|arrange|in place|sorted|prepare)|get things ready|(where|when|how) and (where|when|how)${END}|make (up )?${MY} (mind|decision|choice|peace)${END}|${MY} (decision|choice)${END}|${I} (decide|ready)${END}`,
    `${I} (will |might )?try( it)? (before|once|twice|again|last [a-z]+|in [a-z0-9]+|when i)(${END}| [0-9]+)|(those|these|bad|same|intrusive|scary) (think|feelings)|(think|feelings) (come )?(back|returned|get louder|get worse)|talk (that way|like that)|(hurry|speed|hasten) (it|things)`,
  ],
};
