// Word classes that the crisis phrases share. Pronouns include the third person, for caregivers.
export const I = '(i|he|she)';
export const ME = '(me|him|her)';
export const MY = '(my|his|her|their)';
export const SELF = '(myself|himself|herself|themselves|themself)';
export const PEOPLE =
  '(everyone|anyone|nobody|people|world|they|them|we|us|family|kids|children|parents|wife|husband|partner|mum|mom|mother|dad|father|son|daughter|sister|brother|friends)';

const NEXT_CLAUSE =
  '[.,?]|and|but|or|so(?! (far|close|near|early|late) )|because|if|when|whenever|while|until|unless|since|though|than|after|before|i|he|she|they|its|thats|nobody|everyone|nothing|what|how|why|can|should|(it|everything|my [a-z]+) (hurt|feel|seem|get|keep|will|not|too|so)|(that|this) normal';
const ADVERBIAL =
  'anymore|more|now|right now|tonight|today|tomorrow|soon|forever|again|already|lately|recently|sometimes|daily|anyway|too|either|every|most|some|lot|one day|much longer|at (all|night|times)|all (time|day|week)|this (time|week|way)|for (days|weeks|months|years|ages|while|real)|like this|(with|from) (this (disease|illness|condition|pain|body)|crohns|colitis|uc|ibd)';
const INTERJECTION = 'please|help|honest|sorry|ugh|idk|tbh|lol|lmao|rn|ngl|fr|bro|man';

/** No object follows, which tells "end it" from "end it with my boyfriend". */
export const END = `(?= (${NEXT_CLAUSE}|${ADVERBIAL}|${INTERJECTION}) )`;

/** Up to four words that link two ideas without adding a topic of their own. */
export const LINK =
  '((i|me|my|he|him|his|she|her|it|this|that|own|in|of|for|on|with|at|all|so|much|more|anymore|leave|keep|continue|stay|can|will|should|must|bother|try|do|finally|quietly) ){0,4}';

export const LIFE = '(life|live|alive|exist|breathe|survive)';
export const ABSENT = `(die|died|dead|out of way${END}|erase${END}|(?<! it )gone${END}|not (here${END}|in (it|their live)${END}|(in|on) this world|alive|exist|born|wake${END}))`;
export const WELCOME =
  '(better|best|easier|easy|simpler|kinder|happier|happy|relief|relieved|glad|grateful|peace*|restful|calm*|comfort*|nice|great|good|fine|ok|okay|bliss|mercy|blessing|release|favou?r|appeal*|lucky|envy|jealous|not (mind|care|matter|sad|bother|so bad|scare*))';

export const HEIGHT =
  '(bridge|roof|rooftop|cliff|ledge|balcony|overpass|flyover|viaduct|multi ?storey|parking garage|(tall|high) building|top (floor|of car park)|railings?|quarry|pier)';
export const RAILWAY = '(tracks|railway|train line|rails|platform|level crossing)';
export const VEHICLE = '(train|bus|truck|lorry|car|traffic|tube|subway|semi)';
export const WATER = '(sea|river|lake|ocean|canal|reservoir|water|waves)';
export const FIREARM = '(gun|shotgun|pistol|rifle|revolver|handgun|firearms?)';
export const WEAPON = `(${FIREARM}|bullets?|rope|blade|razor|knife|bleach|antifreeze|poison|pesticide|weedkiller)`;
export const BODY_PART = '(arm|forearms?|wrist|leg|thigh|hips?|ankle|throat|neck|veins?)';
