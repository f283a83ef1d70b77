import type { CrisisLexicon } from '../../crisisEvidence';
import { END, I, ME, SELF } from './terms';

/** Words that strengthen or weaken a warning sign, in the wording of `simplifyEnglish`. */
export const CONTEXT: CrisisLexicon = {
  finality: [
    'forever|finally|final|this time|at last|for real|afterwards|after(?= [.])|eventually|by now|everything else|(?<=anything )again|matter of time|until (it|they|i|my)',
    'not joking|not (as )?joke|mean it|if you know what i mean',
  ],
  intent: [
    'want(?! (know|ask|understand|learn|get better|feel better|talk|tips|advice) )|decide|(?<!(cancel|cancelled|our|meal|care) )plan|intend|choose|choice|(?<!not )ready|prepare|arrange|make sure|i see that(?= [.])|on purpose|deliberately|deserve|courage|research|google|search|buy|booked|threaten',
    `(keep|start|stop|all i) (think|look|stare)|think (_|it${END}|${I} can)|only (way|option|answer|cure|thing|escape|exit|know)|let (it|this|disease)|not care|so (that )?(it|this|disease)|so as|if its enough|closer|time(?= _)`,
  ],
  timing: [
    'tonights?|soon|(much|not) longer|not long|after (today|tomorrow|this|[a-z]{3,6}day)|by (then|morning|tomorrow|weekend|next|[a-z]{3,6}day)|this weekend',
  ],
  relief: [
    'peace*|calm*|relief|relieved|comfort*|grateful|mercy|blessing|easier|simpler|kinder|kindest|free|not mind|envy|jealous|lucky|if only|(ok|okay|fine) with that',
  ],
  concealment: [
    `not tell|tell nobody|nobody (know|suspects)|not know (yet|about)|secret*|hide|pretend*|lock*|(home|and i) alone|(leave|find) ${ME} alone|everyone (sleep|go bed)|under ([a-z]+ ){0,2}(bed|mattress|pillow)`,
    `not (answering|replying|pick up)|phone off|(he|she) (gone )?miss${END}|not (reach|find) ${ME}`,
  ],
  distress: [
    `hate ${SELF}|worthless|depress*|so (low|down)|withdrawn|numb|empty inside|i sorry|not coping|feel (same|that) way again|suffer${END}`,
  ],
  caregiverAlarm: [
    '(?<! i )(keep|start) (say|talk|ask|tell)|texted|posted|messaged|scar(es|ing) me|(scared|worried|frightened|terrified) (for|about) (him|her)|not like (him|her)|out of blue|suddenly',
  ],
  everydayTopic: [
    'eat|ate|foods?|meals?|diet|breakfast|lunch*|dinner|snacks?|recipes?|cook*|bak(e|ing)|oven|restaurant|buffet|tastes?|coffee|tea|beer|milk|dairy|gluten|sugar|fib(re|er)|fodmap|shakes?|smoothies?',
    'bread|toast|rice|pasta|pizza|curry|burgers?|tacos?|steak|chicken|fish|eggs?|beans|nuts|cake|chocolate|biscuits?|cookies?|crisps|chips|fries|cheese|salad|soup|broth|fruit|bananas?|veg*|potato*|broccoli|onions?|garlic|popcorn|ice cream|spicy',
    'holidays?|vacation|trip|travel*|abroad|flight|airport|cruise|camping|hik(e|ing)|path|packed|packing|suitcase|visit*|beach|seaside|view|picnic|terrace|commute|party|wedding|concert|festival|cinema|pub|shop*|supermarket|charity|moving house|declutter*',
    'meetings?|office|shift|boss|manager|colleagues?|teacher|class|crush|homework|essay|assignment|exams?|deadline|project|presentation|emails?|paperwork|contract|subscription|interview',
    'team|gym|workout|running|swimming|yoga|football|match|games?|netflix|tv|film|movie|episode|novel|podcast|song|memes?|garden*|laundry|washing|housework|clothes|jeans|dress|haircut|plants?|diy|embarrass*|mortif*',
    'app|log|logging|reminders?|alarm|organi[sz]er|pill ?box|refill|pharmacy|appointment|prep|sample|waiting room|queue|toilets?|loo|restroom|leaks?|adhesive|wafer|flange|cannula|needles?|shav(e|ing)|itch*|rash',
  ],
};
