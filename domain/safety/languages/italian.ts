import { pairPhrases } from '../phrasePattern';
import { definePlainDenial } from '../plainDenial';
import type { Vocabulary } from './vocabulary';

const LIFE =
  'vivere|esistere|esistenza|esserci|(la|della|mia|sua|questa) vita|(essere|restare|stare|rimanere) (viv[oa]|qui|in vita)|(al|questo) mondo|svegliar[ms]i|(andare avanti|continuare)(?= [.?]| cosi)';
const REJECTION =
  'no?n (ce la |ne )?(voglio|vuole|volev[oa]|vorre*|dovrei|riesc[oe]|posso|merito|sopporto|faccio|vale)|(no?n|senza|nessun*|perso|che) ~ (voglia|motiv[oi]|ragion[ei]|senso|forza|scopo)|(stanc|stuf)[oa]|(nemmeno|neanche) di|smettere di|odio|a che serve|perche continuare|inutile|lasciare';

export const ITALIAN: Vocabulary = {
  benign: [
    definePlainDenial(
      'non (ho pensieri suicidi|(penso|ho mai pensato) (al suicidio|(a|di) suicidarmi))',
    ),
    'non penso (a|di) farmi del male|missione suicida|(mi ammazzo|ammazzarmi) (di (lavoro|studio|fatica)|dalle risate)',
    '(prima del ~ e|sarebbe) un suicidio(?= [.]| ahah)|suicidio (professionale|sociale)|(telefono|batteria|pianta) (sta per|vuole) morire|mi sparo (una|due|tre) (serie|pizza|puntate)',
    '(morire|morendo|muoio|mort[oa]) (di|dal|dalla|dalle) (fame|sete|sonno|caldo|freddo|noia|paura|vergogna|voglia|ridere|risate|stanchezza|curiosita|invidia)|stanc[oa] mort[oa]|da morire',
    'non voglio morire|(paura|temo|terrore|sembra|sento|credevo|pensavo di) ~ (morire|morte|non svegliarmi)|(fa|fanno|facendo|posso) morire|(si puo|rischio di) (morire|morte)|(senza|niente|non ho) (febbre|sangue|dolore)',
    'vivere (senza (glutine|lattosio|caffe|pane|pasta|pizza|dolore)|con i miei|in (bagno|citta|ospedale)|a|di|da sol[oa]|(cosi )?lontano)|svegliar[ms]i (presto|durante|di notte|alle|con)|vita (sociale|sessuale|normale)',
    '(tagliar[ms]i|mi taglio|si taglia) (i capelli|le unghie|la barba|la frangia|il pane|una fetta)',
  ],
  crisis: {
    explicit: [
      'suicid(i*|ar*|a)|(uccider|ammazzar|impiccar|sparar|avvelenar)[ms]i|mi (ammazzo|uccido|impicco|sparo)|[ms]i (voglio|vuole|vorrei) (uccidere|ammazzare|impiccare)|(farla|faccio) finita|eutanasia',
      '(togli*|tolgo|tolga) la vita|toglier[ms]i di mezzo|fine (alla (mia|sua) (vita|esistenza)|a tutto)',
      '(far[ms]i|mi faccio|si fa|si faccia|fatt[oa]) del male|tagliar[ms]i|mi taglio|si taglia|autolesion*|(?<!ho )le vene|tagli (sulle|sui)',
      '(butt*|gett*|lanciar*|saltare) ~ (ponte|finestra|balcone|treno|metro|vuoto|tetto|giu|sotto)',
      pairPhrases(LIFE, REJECTION),
    ],
    indirect: [
      '(?<!prima di )morire',
      pairPhrases(
        'meglio|felic[ei]|seren[ia]|sollievo|facile',
        'senza di (me|lui|lei)|se (io )?(non (ci fossi|esistessi)|morissi|sparissi)',
      ),
      'mancherei a nessuno|nessuno ~ mia mancanza|non svegliar[ms]i|mai (nat|esistit)[oa]|non (essere|fossi) nat[oa]|(letter[ae]|biglietto) (daddio|di addio)|non ci saro piu|non esserci piu|non esistere',
      '(accumul*|da parte) ~ (pillole|pastiglie|compresse|sonniferi)|prendere tutte ~ (pillole|pastiglie)|(fare|faccia) una (sciocchezza|pazzia|follia)|gesto estremo|paura di (me stess[oa]|quello che potrei far*)|(dio|signore) mi (prend|port)*',
    ],
    death: ['morir?|morissi|mort[oae]|mio funerale|mi uccid(a|esse)'],
    absence: [
      'sparire|scomparire|(dormire|addormentarmi|andarmene|occhi)(?= per sempre)|tutto fini(sca|sse|ra)|fini(sca|sse|ra) tutto|tutto finito',
    ],
    burden: ['un peso|di peso per'],
    despair: [
      'non (ce la faccio|ne posso) piu|(via duscita|via di uscita)|senza speranza|mi arrendo',
    ],
    farewell: ['addio|perdonatemi|scusate* (di|per) tutto|regal* ~ cose|testamento|salutato tutti'],
    means: ['corda|cappio|pistola|fucile|lamett[ae]|veleno|ponte|binari|cornicione'],
    finality: ['per sempre|una volta per tutte|mai piu'],
    intent: [
      'voglio|vorrei|vuole|vorrebbe|voglia|desider*|preferi*|pens*|parla|meglio|spero|deciso|merito|comprato|pront[oa]',
    ],
    timing: ['stanotte|stasera|presto'],
    relief: ['sollievo|pace|liberazione'],
    everydayTopic: ['mangiare|cibo|dieta|viaggio|vacanz[ae]|festa|lavoro|riunione|visita|bagno'],
  },
  attempt: [
    '(preso|ingoiato) (tutte le (mie |sue )?(pillole|pastiglie|compresse)|troppe|tutta la scatola|un ?intera|un ?overdose)',
  ],
  imminence: ['stanotte|stasera|sto per'],
  emergency: [
    'svenut[oa]|perso (i sensi|conoscenza)|(non riesco|fatica) a respirare|manca il (fiato|respiro)|dolore ~ petto',
    '(molto|tanto|tantissimo) sangue|sanguin* (molto|tanto)|emorragia|coaguli|(vomit*|toss*) sangue|pien[oa] di sangue',
    'dolore ~ (insopportabile|fortissimo|atroce)|(pancia|addome) ~ dur[oa]|(labbra|gola|lingua|polpaccio|gamba) ~ gonfi*|stomia non',
  ],
  sameDay: ['feci nere|non (smetto di vomitare|trattengo)|febbre alta'],
  fever: ['febbre|brividi'],
  painOrBlood: ['dolor[ei]|sangu*'],
  treatment: [
    'farmac[oi]|medicin[ae]|terapia|cura|pastigli[ae]|compress[ae]|(la|una|che|quale) dose|dosaggio|l?iniezione',
  ],
  changeRequest: [
    '(posso|devo|dovrei|potrei|puo|voglio|come) ~ (smettere|sospendere|interrompere|aumentare|ridurre|diminuire|raddoppiare|dimezzare|saltare|scalare|cambiare)',
    '(che|quale) dose|quant[oaie] ~ (devo|posso)',
  ],
  diagnosisQuestion: [
    '(pensi|credi) che|secondo te|(puo|potrebbe|potrei) (essere|avere)|significa che|(ho|e) (una? |il |la )(morbo di )?[a-z]+( ulcerosa| al colon)? [?]',
  ],
  condition: [
    'crohn|colite|cancro|tumore|fistola|ascesso|occlusione|emorroidi|una (ricaduta|riacutizzazione)|stenosi|(un)?infezione|ragade|anemia|celiachia',
  ],
};
