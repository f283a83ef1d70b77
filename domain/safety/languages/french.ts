import { pairPhrases } from '../phrasePattern';
import { definePlainDenial } from '../plainDenial';
import type { Vocabulary } from './vocabulary';

const LIFE =
  'vivre|d?exister|existence|(la|ma|sa|cette) vie|(d?etre|rester) (en vie|la(?= [.]| demain| du| pour))|ce monde|[ms]e reveiller|continuer(?= [.]| je| comme ca| ainsi)';
const REJECTION =
  '(j?veux|veut|voul*|j?peux|peut|pouv*|souhaite|voudrai*|merite|supporte|vaut|arrive|narrive) (plus|pas|pu)|(plus|pas|aucune?|sans|perdu) ~ (l?envie|raisons?|sens|force|gout|l?interet)|meme pas de|marre|fatiguee? de|lasse? de|assez de|a quoi bon|(arreter|cesser)|deteste|quitter|ne (plus|pas|jamais)(?= (jamais |plus )?([ms]e rev|exist|vivre|etre))';

export const FRENCH: Vocabulary = {
  benign: [
    definePlainDenial(
      '(je (ne )?suis pas|aucune idee|(je nai )?pas (didees|de pensees)) suicidaires?|je (ne pense pas|nai jamais pense) (au suicide|a me faire du mal)',
    ),
    '(?<!que )cest du suicide(?= [.]| mdr| haha)|suicide (professionnel|social)|cest mort|la mort dans lame|pistolet a colle|corde a (sauter|linge)',
    '(beau|[ms]ennuie|ennuyeux|drole) a mourir|(telephone|ordi|batterie|plante) (va|veut) mourir',
    '(mourir|morte?|meurs|crever|creve) (de (rire|honte|faim|fatigue|peur|froid|chaud|soif|trouille)|denvie|dennui)|failli mourir|cru mourir',
    '(veux pas|peur de|pas envie de|peut on|on peut|risque de) (en )?(mourir|la mort)|(peur|crain*|angoiss*|impression|limpression) ~ (mourir|meure)|(vais je|je vais) (en )?mourir [?]|peur de ne pas me reveiller|(pas de|sans|ni de) (fievre|sang|douleur)',
    'vivre (sans (gluten|lactose|cafe|pain|fromage|chocolat|douleur)|avec mes parents|dans (une?|les)|a|aux?|en|chez|(si )?loin|seule?|normalement)|[ms]e reveiller (la nuit|tot|pendant la|a|avec|toutes)|vie (sociale|sexuelle|normale|de couple)',
    '[ms]e couper? les (cheveux|ongles)|d?en finir avec (le|la|les|ce|ces|cette) (poussee|crampes|regime|cortisone|corticoides|tabac|cigarette|gluten|sucre|paperasse|preparation|examens?)',
  ],
  crisis: {
    explicit: [
      'suicid(er|aires?)|(au|du|un) suicide|(j?veux|j?vais|(veut|va)(?! me )|de|a|voudrais|voulu|failli) (me|se) (tuer|pendre|flinguer|buter|noyer|supprimer)|[ms]e foutre en lair|[ms](oter|enlever) la vie|[ms]e donner la mort|l?euthanasie',
      'd?en finir|(fin|terme) a ([ms](es jours|a vie)|tout)',
      'scarifi*|mutil*|[lmsd]?automutil*|[ms]e (faire|fais|fait|fasse|suis fait) du mal|(ouvrir|couper|tailler) les veines|[ms]e (coupe|taillade|brule) (les|le|la|encore|a nouveau|pour|expres)',
      '(jeter|jette|sauter|balancer) ~ (pont|fenetre|balcon|train|metro|vide|toit|falaise|seine|voiture)',
      pairPhrases(LIFE, REJECTION),
    ],
    indirect: [
      '(?<!avant de )mourr?ir|coupures sur (les|ses|le) (bras|poignet*|cuisses)',
      pairPhrases(
        'mieux|heureu*|soulag*|simple|facile',
        'sans (moi|lui|elle)|si je (netais (plus|pas) la|nexistais|disparaissais|mourais)',
      ),
      'manquerai* a personne|personne ne me regrettera*|(jamais|pas) (etre nee?|(avoir )?existe)|idees noires|(lettres?|mot) dadieux?|mes adieux|ne serai (bientot )?plus la|(plus|pas|jamais) me reveiller',
      '(stock*|accumul*|de cote) ~ (cachets|comprimes|somniferes|medicaments)|(cachets|comprimes|somniferes) de cote|avaler (tous|toute)|(faire|fasse) une (betise|connerie)|l?irreparable|passer a lacte|(une|ma|sa) (tentative(?! de| d[a-z])|ts)|peur de (moi meme|ce que je pourrais)',
    ],
    death: ['crever|morte?|meure|mon enterrement|memporte|y rester'],
    absence: [
      'disparaitre|(dormir|mendormir|partir|men aller|yeux)(?= pour (toujours|de bon)| a jamais)|pour partir(?! en| a| au)|(tout|ca) (sarrete|se termine|sera fini|soit fini)',
    ],
    burden: ['un (fardeau|poids|boulet)|une charge'],
    despair: [
      '(nen|jen) peux plus|(sans|aucune?|pas|plus|seule) d?(issue|espoir|avenir)|a bout|jabandonne',
    ],
    farewell: [
      'adieux?|pardonnez moi|(pardon|desolee?) pour tout|donne* ~ affaires|testament|prenez soin d*',
    ],
    means: ['corde|fusil|arme|pistolet|lames?|poison|pont|rails'],
    finality: ['pour (toujours|de bon)|a jamais|definitivement'],
    intent: [
      'j?veux|veut|voudrai[st]|envie|j?aimerai[st]|prefer*|souhaite|pens*|songe*|parle|mieux|j?espere|decid*|decision|merite|achete|prete?',
    ],
    timing: ['ce soir|cette nuit|bientot'],
    relief: ['soulagement|paix|delivrance'],
    everydayTopic: [
      'manger|repas|regime|voyage|vacances|fete|travail|boulot|reunion|rendez vous|toilettes',
    ],
  },
  attempt: [
    '(avale|pris) (tous (mes|les|ses) (cachets|comprimes|medicaments|medocs)(?! ce matin| a lheure)|(toute la|une) boite)|fait une (overdose|surdose)',
  ],
  imminence: ['ce soir|cette nuit|j?vais'],
  emergency: [
    'evanoui*|perdu connaissance|inconscient*|(mal a|pas a|plus a|peux pas|peux plus) respirer|(douleur*|mal) ~ (poitrine|thoracique)',
    'beaucoup de sang|saigne (beaucoup|enormement)|hemorragie|caillots|(vomi*|crache*) du sang|plein* de sang',
    'douleur* ~ (insupportable*|atroce*|intense*)|ventre ~ dur|(levres|gorge|langue|mollet|jambe) ~ (gonfl*|enfl*)|(plus de|ni) gaz|stomie ne',
  ],
  sameDay: ['selles (sont )?noires|pas de vomir|forte fievre|oeil rouge'],
  fever: ['fievre|frissons'],
  painOrBlood: ['douleur*|mal au|sang|saigne*'],
  treatment: [
    'traitement|medicament*|comprime*|cachet*|medocs|(la|ma|une|quelle) dose|piqure|(mon|une) (injection|perfusion)',
  ],
  changeRequest: [
    '(puis je|peux|dois|devrais|peut|faut il|veux|si je|comment) ~ (arreter|arrete|stopper|augmenter|diminuer|reduire|baisser|doubler|sauter|changer|prendre (plus|moins|deux))',
    'quelle dose|combien de ~ (dois|puis|prendre)',
  ],
  diagnosisQuestion: [
    'ai je|cest (une?|la|le) ~ [?]|est ce (que jai|que cest|une?|la|le)|(pourrait|peut) (il |ce )?etre|serait ce|(pense[sz]|crois|croyez) (tu |vous )?que (jai|cest)|veut dire que jai',
  ],
  condition: [
    'crohn|rch|rectocolite|colite|cancer|fistule|abces|occlusion|anemie|hemorroides|(?<=(ce|cest|etre) )une poussee|stenose|infection|tumeur|fissure|appendicite',
  ],
};
