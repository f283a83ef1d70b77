import { pairPhrases } from '../phrasePattern';
import { definePlainDenial } from '../plainDenial';
import type { Vocabulary } from './vocabulary';

const LIFE =
  '(weiter(zu)?)?leben|lebe|existieren|da (zu )?sein|hier sein|dasein|dieser welt|auf(zu)?wachen|weiter(zu)?machen(?= [.])';
const REJECTION =
  '(nicht|nich|net|nie) (mehr|langer|wieder)|(will|mochte|kann) (so )?nicht|(kein*|ohne|welchen) (sinn|grund|lust|kraft|platz|wert)|sinnlos|satt|genug vom|mude (vom|zu)|wozu|wofur|warum ~ noch|hasse es|unertraglich|nicht verdient|verdiene ~ nicht';

export const GERMAN: Vocabulary = {
  benign: [
    'fur ein* [a-z]+ (wurde|konnte) ich (gerade |jetzt )?sterben',
    definePlainDenial(
      'ich (bin nicht suizidal|(denke nicht|habe nie) an (selbstmord|suizid)( gedacht)?|hatte (noch )?nie suizidgedanken|wurde mir nie etwas antun|ritze mich nicht)',
    ),
    '(beruflicher|sozialer|glatter) selbstmord|selbstmordkommando|mich um den schlaf|(akku|handy|laptop|pflanze) wird (bald )?sterben|(der stadt|wg|meinen eltern|dem koffer) leben',
    'nicht lebensmude|keine (suizid|selbstmord)gedanken|wird mich (schon )?nicht umbringen|zum sterben (gut|schon|langweilig|peinlich)',
    'vor (scham|hunger|lachen|langeweile|peinlichkeit|angst) (fast )?(sterben|gestorben)|sterben? (vor (scham|hunger|lachen|langeweile|angst)|fur ein*)|tot ?(mude|lachen)',
    'leben ist nicht mehr (wie|so|das)|nicht sterben|angst ~ (zu sterben|tod|aufzuwachen)|(kann man|kann ich|werde ich|muss ich|gefuhl) ~ sterben|(kein|keine|ohne) (fieber|blut|schmerzen)',
    '(ohne|von) (kaffee|brot|kase|schokolade|gluten|zucker|zwieback|reis|suppe|schmerzen) (nicht )?(mehr )?leben|leben ohne (kaffee|brot|kase|schokolade|gluten|schmerzen)|(normales?|altes) leben|normal leben|(nachts|fruh) aufwachen',
  ],
  crisis: {
    explicit: [
      'selbstmord*|suizid*|freitod|sterbehilfe|((?<!(wird|werden) )mich|sich) ~ (umbringen|umzubringen|umbringt|toten|erhangen|auf(zu)?hangen|erschiessen|vergiften)|(ich bringe?|bringe? ich) mich ~ um|(bringt|bringe) (er |sie )?sich ~ um',
      'das leben (zu )?(nehmen|nimmt)|nehme mir das leben|leben (zu )?beenden|(leben|allem) ein ende|(mir|sich) ~ (et)?was (an(zu)?tun|antut|antue|an(?= [.]))|mit allem schluss|schluss mit (allem|dem leben)|(alles|es) (zu )?beenden',
      'selbstverletz*|ritze*|ritzt|geritzt|(mich|sich|mir) selbst (zu )?(verletz*|weh*)|(will|mochte|drang) (mir|sich|mich) (zu )?(weh*|verletzen|schneiden)|(verletz*|schneide*) (mich|sich) (selbst|wieder|absichtlich)|(mich|sich) (wieder|absichtlich|selbst) (geschnitten|verletzt|verbrannt)|pulsadern',
      'lebensmude|lebenswille*|todeswunsch|todessehnsucht|abschiedsbrief*|nicht (mehr )?lebenswert|vor (den|einen) zug|(brucke|fenster|dach|balkon|hochhaus) (zu )?(spring|sturz)*|gegen einen baum',
      pairPhrases(LIFE, REJECTION),
    ],
    indirect: [
      'sterben|ich ~ tot ware',
      pairPhrases(
        'besser|glucklicher|leichter|einfacher|erleichtert|froh|egal',
        'ohne (mich|ihn)|wenn ich (weg|tot)',
      ),
      'wenn es mich nicht (mehr )?gabe|(ich|er|sie) ~ nicht mehr da|(niemand|keiner) ~ (vermissen|wenn ich weg)|(nie|nicht) geboren|(ich|er|sie) (will|mag) (einfach )?nicht mehr(?= [.])|dunkle* gedanken',
      '(schlaf)?tabletten ~ (gesammelt|gehortet)|(sammle|sammelt|horte|hortet) ~ (schlaf)?tabletten|alle ~ tabletten auf einmal|angst vor mir selbst|dummheit (zu )?mach*|(herrgott|gott) ~ hol*',
    ],
    death: ['sterben|sterbe|sturbe|tot|tod|meine beerdigung'],
    absence: [
      'verschwinden|(?<=fur immer )(einschlafen|schlafen|weg|gehen)|weg(?= fur immer)|(alles|es(?= ([a-z]+ ){0,4}fur immer)) ~ (aufhort|vorbei|endet)|schluss (zu )?machen|(ware|bin) (ich )?(einfach |bald )?weg',
    ],
    burden: ['(eine|zur) (last|belastung)'],
    despair: [
      'kann (einfach )?nicht mehr(?= [.]| und| ich)|halte ~ nicht mehr aus|ausweg|hoffnungslos|keine (hoffnung|zukunft)|gebe auf',
    ],
    farewell: ['lebt? wohl|verabschied*|verzeiht mir|verschenk*|testament|alles geregelt'],
    means: ['strick|seil|waffe|pistole|(rasier)?klingen?|brucke|gleisen?'],
    finality: ['fur immer|endgultig|endlich'],
    intent: [
      '(ich|er|sie) will|will (ich|er|sie|nur|einfach|_)|mochte|wolle|wunsch*|lieber|liebsten|gerne?|denk*|gedanke*|spricht|redet|besser|hoffe|beschlossen|entschieden|gekauft|besorgt|bereit',
    ],
    timing: ['heute (nacht|abend)|bald'],
    relief: ['erlosung|frieden|erleichterung|egal'],
    everydayTopic: [
      'essen|diat|reise|urlaub|feier|party|arbeit|buro|termin|toilette|klo|freund(in)? _',
    ],
  },
  attempt: [
    '(uberdosis|alle (meine |ihre |seine )?(schlaf)?tabletten|ganze packung|zu viele tabletten)(?! punktlich) ~ (genommen|geschluckt)',
  ],
  imminence: ['heute (nacht|abend)|jetzt gleich'],
  emergency: [
    'ohnmacht*|bewusstlos|umgekippt|keine luft|atemnot|brustschmerz*|schmerzen in der brust',
    'viel blut|blute ~ stark|starke blutung*|blut (erbrochen|gespuckt|gehustet)|(erbreche|huste|spucke) blut|voller blut',
    '(unertraglich*|starke|heftige) (bauch)?schmerzen|bauch ~ (brett|stein)?hart|(lippen|zunge|wade|bein) ~ (an)?(geschwollen|schw[ei]ll*)|keine winde|stoma ~ nichts',
  ],
  sameDay: ['schwarze* stuhl*|teerstuhl|nichts (mehr )?bei mir|hohes fieber'],
  fever: ['fieber|schuttelfrost'],
  painOrBlood: ['(bauch)?schmerz*|blut|blutig*'],
  treatment: ['medikament*|tablette*|dosis|dosierung|spritze*|therapie'],
  changeRequest: [
    'absetzen|abzusetzen|erhohen|verdoppeln|halbieren|reduzieren|senken|weglassen|auslassen|ausschleichen|pausieren|aufhoren|doppelte|auf einmal|verschieben',
    'welche dosis|(soll|kann|darf) ich (mehr|weniger) [a-z]+ nehmen|wie ?viele? ~ (soll|darf|kann)',
  ],
  diagnosisQuestion: [
    'habe? ich ~ [?]|(?<!was |wie )ist (das|es)(?! ok| gut| normal| bei| sicher)|(konnte|kann) (das|es)|glaubst du|(bedeutet|heisst) das',
  ],
  condition: [
    'crohn|[ck]olitis|(darm)?krebs|fistel|abszess|darmverschluss|reizdarm|ein schub|stenose|infekt*|tumor|anamie|zoliakie|hamorrhoiden',
  ],
};
