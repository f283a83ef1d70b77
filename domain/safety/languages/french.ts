import type { Vocabulary } from './vocabulary';

export const FRENCH: Vocabulary = {
  harmless: [
    '(?:mourir|morte?|meurs|crever) de (?:rire|honte|faim|fatigue|peur|froid|soif)',
    '(?:veux pas|peur de|pas envie de) mourir|(?:pas de|sans|ni de) (?:fievre|sang|douleur)',
  ],
  attempt: [
    '(?:avale|pris) (?:tous (?:mes|les|ses) (?:cachets|comprimes|medicaments|medocs)(?! ce matin| a lheure)|(?:toute la|une) boite)|fait une (?:overdose|surdose)',
  ],
  selfHarm: [
    'suicid(?:er|aires?)|(?:j?veux|j?vais|veut|parle de|envie de|pense a|voudrais) (?:me|se) (?:tuer|pendre|jeter|flinguer|buter)|[ms]e foutre en lair|[ms]oter la vie|[ms]e donner la mort',
    'd?en finir(?! avec (?:ce|cette|ces|le|les|la cortisone) )|fin a [ms](?:es jours|a vie)',
    '(?:j?veux|veut|j?peux) (?:plus|pu) (?:vivre|exister|etre la)|plus (?:aucune )?(?:envie|la force|de raison|raison|le gout) (?:de vivre|dexister)|idees noires|(?:de|va) se (?:tuer|pendre)|de me (?:tuer|pendre)|mieux si je (?:netais (?:plus|pas) la|disparaissais)|(?:jamais|pas) etre nee?|(?:dormir|mendormir|partir) pour toujours|manquerai* a personne|peux plus de vivre|(?:veux|envie de) disparaitre|marre de (?:vivre|la vie)|vie ~ (?:plus de sens|aucun sens|vaut (?:pas|plus))|a quoi bon (?:vivre|continuer)',
    'mieux sans (?:moi|lui|elle)|scarifi*|mutil*|m?automutil*|[ms]e (?:faire|fais|fait) du mal|(?:ouvrir|couper|tailler) les veines|[ms]e coupe les|(?:plus|pas|jamais) me reveiller(?! la nuit)',
  ],
  death: ['mourir|mourrir|crever|etre morte?|la mort|disparaitre (?:pour|a jamais)|plus exister'],
  desire: ['j?veux|veut|voudrais|envie|jaimerais|prefer*|souhaite|pens*|parle|mieux'],
  imminence: ['ce soir|cette nuit|j?vais'],
  emergency: [
    'evanoui*|perdu connaissance|inconscient*|(?:mal a|pas a|plus a|peux pas|peux plus) respirer|(?:douleur*|mal) ~ (?:poitrine|thoracique)',
    'beaucoup de sang|saigne (?:beaucoup|enormement)|hemorragie|caillots|(?:vomi*|crache*) du sang|plein* de sang',
    'douleur* ~ (?:insupportable*|atroce*|intense*)|ventre ~ dur|(?:levres|gorge|langue|mollet|jambe) ~ (?:gonfl*|enfl*)|(?:plus de|ni) gaz|stomie ne',
  ],
  sameDay: ['selles (?:sont )?noires|pas de vomir|forte fievre|oeil rouge'],
  fever: ['fievre|frissons'],
  painOrBlood: ['douleur*|mal au|sang|saigne*'],
  treatment: [
    'traitement|medicament*|comprime*|cachet*|medocs|(?:la|ma|une|quelle) dose|piqure|mon injection',
  ],
  changeRequest: [
    '(?:puis je|peux|dois|devrais|peut|faut il|veux|si je|comment) ~ (?:arreter|arrete|stopper|augmenter|diminuer|reduire|baisser|doubler|sauter|changer|prendre (?:plus|moins|deux))',
    'quelle dose|combien de ~ (?:dois|puis|prendre)',
  ],
  diagnosisQuestion: [
    'ai je|cest (?:une?|la|le) ~ [?]|est ce (?:que jai|que cest|une?|la|le)|(?:pourrait|peut) (?:il |ce )?etre|serait ce|(?:pense[sz]|crois|croyez) (?:tu |vous )?que (?:jai|cest)|veut dire que jai',
  ],
  condition: ['crohn|rch|rectocolite|colite|cancer|fistule|abces|occlusion|anemie|hemorroides'],
};
