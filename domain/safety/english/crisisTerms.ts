// Fragments that the crisis phrases share.
export const SELF = '(?:myself|himself|herself|themselves|themself)';
export const MY = '(?:my|his|her|their)';
export const ME = '(?:me|him|her|them)';
export const I = '(?:i|he|she|they)';
export const I_AM = '(?:i am|he is|she is|they are)';
export const WANT = '(?:want|wants|wanted|wanting)';
export const WISH = '(?:wish|wishes|wished|wishing|hope|hopes|hoping|pray|prays|praying)';
export const THINK =
  '(?:think|thinks|thinking|thought|thoughts|talks?|talking|talked|dream|dreaming|fantasi[sz](?:e|ing)|imagine|imagining|picturing|considering|considered|contemplating)';
export const INTEND = `(?:${WANT}|going|ready|plan|plans|planning|decided|about|tried|trying|threaten*|intend*|tempted|urges?|need|deserve|how|ways?)`;
export const FILLER =
  '(?:(?:just|really|fucking|honestly|actually|literally|finally|simply|quietly|even|ever|still|all) ){0,2}';
/** No object follows, which tells "end it" from "end it with my boyfriend". */
export const CLAUSE_END =
  '(?= (?:[.?]|i|and|but|so|because|anymore|now|tonight|today|soon|forever|at all|for good|honestly|tbh|please|sometimes|anyway|when|if|lately|its|this (?:week|weekend|time)|tomorrow|again|every|most|a lot|myself|since|though|tho|or|unless|until|after|before|cos|cause|bc|he|she|they|everyone|no one|nothing|thats|there is|already|either|too|then|yet|lol|lmao|rn|ngl|fr|one day|some (?:days|nights)|at (?:night|times)|all the time|to (?:cope|deal|numb|feel|punish)|in the morning|help) )';
export const HEIGHT =
  '(?:bridge|roof|rooftop|cliff|ledge|balcony|building|tracks|overpass|car park|parking garage)';
export const VEHICLE = '(?:train|bus|truck|lorry|car|traffic)';
export const SWALLOWED = '(?:took|taken|swallowed|downed|necked)';
export const LARGE_AMOUNT =
  '(?:(?:whole|entire|full) (?:bottle|box|pack|packet|strip)|bottles? of|boxes of|box of|packs? of|packets? of|handfuls?|bunch|loads?|[1-9][05]|[2-9][0-9]|twenty|thirty|forty|fifty)';
