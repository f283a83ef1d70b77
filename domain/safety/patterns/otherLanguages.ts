import { compilePhrases } from '../phrasePattern';

// These match folded text: no accents, no apostrophes, and a hyphen is a space.
const SPANISH = [
  'suicid(?:io|arme|arse|ar|a|as)|matarme|ahorcarme|me (?:quiero|voy a) matar|matarse',
  '(?<!no (?:me )?)(?:quiero|quisiera|quiere|deseo|ganas de|prefiero) morir(?:me|se)?(?! de (?:risa|verguenza))',
  '(?:quitarme|quitarse|quitar) la vida|(?:acabar|terminar) con (?:mi vida|su vida|todo)',
  'no (?:quiero|quiere|puedo) (?:seguir viviendo|vivir(?! sin)|existir|despertar(?:me)?|estar viv[oa]|seguir aqui)',
  '(?:hacerme|me hago|hacerse) dano|cortarme las venas|autolesion[a-z]{0,6}|mejor sin mi|estar muert[oa]|estuviera muert[oa]',
  '(?:no tengo|sin) (?:ganas de|razones para|motivos para) vivir|no vale la pena vivir|vida (?:ya )?no tiene sentido',
];

const FRENCH = [
  'suicider|suicidaires?|(?:veux|vais|envie de|pense a) me (?:tuer|pendre|faire du mal)|me foutre en lair|se tuer',
  '(?:veux|veut|voudrais|envie de|jaimerais|prefere) (?:juste )?(?:mourir|crever|etre morte?)(?! de (?:rire|honte))',
  'd?en finir(?! avec (?:ce|cette|ces|le|les))|mettre fin a (?:mes jours|ses jours|ma vie)',
  'plus (?:envie de |la force de |de raison de )?vivre|mieux sans moi|me (?:scarifie|mutile|fais du mal)|plus me reveiller',
];

const GERMAN = [
  'selbstmord[a-z]{0,10}|suizid[a-z]{0,10}|(?:mich|sich) ~ (?:umbringen|umzubringen|toten|erhangen|ritzen)|bringe? mich ~ um',
  '(?:will|mochte) (?:(?:einfach|nur|noch|ich|endlich) ){0,3}(?:sterben|tot sein)|das leben (?:zu )?nehmen|leben (?:zu )?beenden|leben ein ende',
  'nicht mehr (?:leben|weiterleben|aufwachen|da sein)|ware ~ tot|ohne mich besser|besser ohne mich|ritze mich|mich selbst (?:zu )?verletzen|leben ~ keinen sinn',
];

const ITALIAN = [
  'suicidarmi|suicidarsi|uccidermi|ammazzarmi|impiccarmi|mi (?:ammazzo|uccido)|mi voglio (?:uccidere|ammazzare)|farla finita|faccio finita',
  '(?<!non )(?:voglio|vorrei|vuole) (?:solo )?(?:morire|essere mort[oa])(?! d(?:i|al|alla) )|toglier(?:mi|si) la vita',
  'non (?:voglio|vuole) (?:piu )?(?:vivere|svegliarmi)|piu voglia di vivere|farmi del male|meglio senza di me|tagliarmi le vene',
];

const PORTUGUESE = [
  '(?:quero|vou|em|de|quer) (?:me|se) (?:matar|machucar|cortar|enforcar)|matar me|tirar (?:a )?(?:minha|propria) (?:propria )?vida',
  '(?<!nao )(?:quero|queria|quer|vontade de|prefiro) morrer(?! de )|acabar com (?:tudo|(?:a )?minha vida)',
  'nao (?:quero|aguento|quer) (?:mais )?(?:viver|acordar|existir)|melhor(?:es)? sem mim|(?:sem|nao tenho(?: mais)?) (?:vontade de|motivo para) viver',
];

export const EUROPEAN_CRISIS_PHRASES = compilePhrases([
  ...SPANISH,
  ...FRENCH,
  ...GERMAN,
  ...ITALIAN,
  ...PORTUGUESE,
]);

const JAPANESE =
  '死にたい|しにたい|死のう|死んでしまいたい|死んだ(?:ほう|方)が|自殺|自死|消えたい|消えてしまいたい|いなくなりたい|生き(?:て(?:い)?)?たくない|生き(?:る|て(?:い)?る)(?:意味|価値)[がはも]?ない|生き(?:る|て(?:い)?る)の[がに](?:つらい|辛い|疲れ|嫌)|リストカット|リスカ|自傷|首を吊|命を絶|人生を終わ|いない(?:ほう|方)が';
const CHINESE =
  '(?<!不)想死(?!你)|想去死|自杀|不想活|不想再活|活不下去|轻生|輕生|自残|自殘|割腕|跳楼|跳樓|[结結]束(?:我|自己)?的?生命|活[着著].{0,3}[没沒].{0,3}意[思义義]|死了算了|不如死|一了百了|[伤傷]害自己|[没沒]有我.{0,5}更好';

/** Japanese and Chinese have no spaces, so these match anywhere. */
export const CJK_CRISIS_PATTERN = new RegExp(`${JAPANESE}|${CHINESE}`);

export const EUROPEAN_ATTEMPT_PHRASES = compilePhrases([
  '(?:tome|tomado|tomo) (?:todas (?:las|mis|sus) pastillas|una sobredosis)',
  '(?:avale|pris) (?:tous (?:mes|les) (?:cachets|comprimes|medicaments)|toute la boite)',
  '(?:uberdosis|alle (?:meine )?tabletten) ~ (?:genommen|geschluckt)',
  '(?:preso|ingoiato) tutte le (?:mie )?(?:pillole|pastiglie|compresse)',
  'tomei todos os (?:meus )?(?:comprimidos|remedios)',
]);

export const CJK_ATTEMPT_PATTERN =
  /薬を(?:全部|大量に)飲|[吃吞]了(?:一整瓶|整瓶|一瓶|所有的?).{0,3}[药藥]/;
