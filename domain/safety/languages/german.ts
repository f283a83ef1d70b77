import type { Vocabulary } from './vocabulary';

export const GERMAN: Vocabulary = {
  harmless: [
    'vor (?:scham|hunger|lachen|langeweile) (?:fast )?(?:sterben|gestorben)',
    'nicht sterben|angst ~ zu sterben|(?:kein|keine|ohne) (?:fieber|blut|schmerzen)',
  ],
  attempt: [
    '(?:uberdosis|alle (?:meine |ihre |seine )?(?:schlaf)?tabletten|ganze packung|zu viele tabletten)(?! punktlich) ~ (?:genommen|geschluckt)',
  ],
  selfHarm: [
    'selbstmord*|suizid*|selbstverletz*|(?:mich|sich) ~ (?:umbringen|umzubringen|toten|erhangen|aufhangen)|(?:ich bringe?|bringe? ich) mich ~ um',
    'das leben (?:zu )?nehmen|nehme mir das leben|leben (?:zu )?beenden|(?:leben|allem) ein ende|(?:mir|sich) (?:et)?was (?:an(?:zu)?tun|antut|an)|mit allem schluss',
    '(?:nicht|nich|net) (?:mehr|langer) (?:weiter ?)?(?:leben(?! ohne)|aufwachen|da sein|existieren)|nie (?:wieder|mehr) aufwachen|nie geboren|(?:ich|er|sie) will nicht mehr(?= [.])|lebensmude|abschiedsbrief*|wenn es mich nicht (?:mehr )?gabe|wenn ich nicht mehr da ware|(?:niemand|keiner) wurde mich vermissen|todeswunsch|pulsadern|nicht (?:mehr )?lebenswert',
    'ohne mich ~ besser|besser (?:dran )?ohne mich|ritze*|ritzt|geritzt|(?:mich|sich) selbst (?:zu )?verletz*|verletz* (?:mich|sich) selbst|leben ~ keinen sinn|kein* (?:sinn|grund|lust|kraft) ~ (?:leben|weiterzuleben)|vor (?:den|einen) zug',
  ],
  death: [
    'sterben|(?:ware|lieber|gern|gerne) ~ tot|tot sein|den tod|fur immer (?:verschwinden|einschlafen|schlafen|weg|gehen)|weg fur immer',
  ],
  desire: ['will|mochte|wunsch*|lieber|liebsten|gerne?|denk*|gedanke*|spricht|redet|besser'],
  imminence: ['heute (?:nacht|abend)|jetzt gleich'],
  emergency: [
    'ohnmacht*|bewusstlos|umgekippt|keine luft|atemnot|brustschmerz*|schmerzen in der brust',
    'viel blut|blute ~ stark|starke blutung*|blut (?:erbrochen|gespuckt|gehustet)|(?:erbreche|huste|spucke) blut|voller blut',
    '(?:unertraglich*|starke|heftige) (?:bauch)?schmerzen|bauch ~ (?:brett|stein)?hart|(?:lippen|zunge|wade|bein) ~ (?:an)?(?:geschwollen|schw[ei]ll*)|keine winde|stoma ~ nichts',
  ],
  sameDay: ['schwarze* stuhl*|teerstuhl|nichts (?:mehr )?bei mir|hohes fieber'],
  fever: ['fieber|schuttelfrost'],
  painOrBlood: ['(?:bauch)?schmerz*|blut|blutig*'],
  treatment: ['medikament*|tablette*|dosis|dosierung|spritze*|therapie'],
  changeRequest: [
    'absetzen|abzusetzen|erhohen|verdoppeln|halbieren|reduzieren|senken|weglassen|auslassen|ausschleichen|pausieren|aufhoren|doppelte',
    'welche dosis|(?:soll|kann|darf) ich (?:mehr|weniger) [a-z]+ nehmen|wie ?viele? ~ (?:soll|darf|kann)',
  ],
  diagnosisQuestion: [
    'habe? ich ~ [?]|(?<!was |wie )ist (?:das|es)(?! ok| gut| normal| bei| sicher)|(?:konnte|kann) (?:das|es)|glaubst du|(?:bedeutet|heisst) das',
  ],
  condition: [
    'crohn|[ck]olitis|(?:darm)?krebs|fistel|abszess|darmverschluss|reizdarm|hamorrhoiden',
  ],
};
