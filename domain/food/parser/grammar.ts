// Each list holds phrases separated by "|" or a line break.

export const CONJUNCTIONS = 'and|plus|then|also|but|followed by';
export const ALTERNATIVES = 'or|nor';
export const PREPOSITIONS = 'with|w|on|in|over|con|topped with|served with|made with|alongside';
export const NEGATIONS =
  'no|not|without|minus|hold|skip|except|sans|instead of|leave out|free from|free of';

/** The only fillers that may follow a negation: "not many nuts" still has nuts. */
export const ARTICLES = ['a', 'an', 'the', 'any', 'added'];

/** Words that make a whole phrase something other than food, as in "beer shampoo". */
export const NON_FOOD_WORDS = `
soap|shampoo|conditioner|lotion|moisturiser|moisturizer|scrub|lip balm|lipstick|shaving|toothpaste|mouthwash|deodorant|perfume|sunscreen|essential oil|baby oil|hand cream|face cream|bath
candle|scented|freshener|cleaner|paint|glue|plastic|rubber|wooden|paper|toy|vape|cigarette|phone|iphone|laptop|dog food|cat food|pet food|play dough`;

/** Common words that are one typo away from a food. They are never corrected. */
export const ORDINARY_WORDS = `
apply|area|banner|beach|better|bitter|cape|card|care|carry|chat|chill|claim|come|cook|crude|current|floor|lint|live|match|model|module
padding|place|preserved|rather|routine|space|stay|streak|swollen|thing|trip|waiting|writing`;

/** Words that change no attribute: grammar, quantities, cuts and harmless adjectives. */
export const FILLERS = `
a|an|the|of|some|any|my|i|im|ive|me|we|it|is|are|was|be|am|this|that|for|from|at|to|by|as|do|does|if|de|la|al|el
can|could|should|may|will|would|what|how|about|ok|okay|safe|good|bad|fine|alright|please|thanks|want|like|try
eat|ate|eating|have|had|having|can i drink|to drink|drank|drinking|got|made|served|ordered|just|only|very|really|more|less|too
today|tonight|yesterday|now|morning|afternoon|evening|night|breakfast|brunch|lunch|dinner|supper|snack|meal|for dessert
one|two|three|four|five|six|seven|eight|nine|ten|twelve|dozen|half|quarter|third|couple|few|several|lot|little|bit|x|approx
g|gm|gram|kg|mg|ml|l|litre|liter|oz|ounce|fl|lb|pound|inch|c|tsp|tbsp|tbs|teaspoon|tablespoon|spoon|spoonful|percent|cal|calorie
cup|mug|glass|bottle|carton|jar|tin|tub|pot|pack|packet|package|pouch|bag|box|bowl|plate|platter|dish|container
slice|piece|pc|serving|portion|helping|handful|bite|sip|scoop|splash|dash|pinch|drizzle|dollop|square|cube|chunk|stick|strip
side|on the side|on top|bunch|head|stalk|spear|floret|leaf|leaves|halves|segment|flake|sheet
boneless|bone in|lean
small|medium|med|large|lg|sm|big|mini|tiny|jumbo|giant|huge|regular|tall|grande|venti|double|single|triple|size|sized|fun size|footlong|kid|baby|thin|thick|extra|added
plain|freshly|frozen|organic|natural|homemade|home made|home|instant|original|classic|simple|basic|traditional|style|store bought
whole|ripe|unripe|firm|soft|hard|soft shell|hard shell|dry|warm|cool|cold|iced|chilled|still|bottled|filtered|weak|strong|light|lite|lightly|clear|brewed|squeezed|pressed|dark roast|medium roast
sliced|chopped|diced|cubed|crushed|cut|cut up|slivered|shaved|crumbled|melted|toasted|seared|pan seared|whipped|mixed|mix|blend|assorted|topped|covered|coated|dipped|pulled|caramelized|caramelised|heated|pitted|shelled|seedless|deseeded|rinsed|drained|infused
low fat|reduced fat|full fat|fat free|non fat|no fat|skim|skimmed|semi skimmed|skinny|diet|zero|low sodium|low salt|low sugar|low calorie|no added sugar|no sugar added|unsweetened|unsweet|unsalted|salted|salty|seasoned|sweet|sour|savory|savoury|sharp|mature|aged|no bake|no pulp|pulp free|without pulp
pasteurised|pasteurized|extra virgin|grass fed|free range|wild|wild caught|farmed|atlantic|alaskan|sockeye|flavored|flavoured|flavor|flavour|extract|fortified|heirloom|fuji|gala|hass|jasmine|black|yellow|golden|purple
hour|minute|min|ago|pm|noon|day|earlier|later|late|before|after|during|last|again|another|each|total|around|roughly|approximately|many|much|full|rest|second|work|bed|workout|shared|sample|taste|nibble|mouthful|sprinkle of|squeeze|drop|stack|sleeve|sachet|tray|rack|ear|pat|knob|sprig|quart|gallon|cl|pcs|lrg|sml|xl
low cal|lo cal|high protein|reduced sodium|reduced sugar|less sugar|half caf|nitro|concentrate|decent|delicious|tasty|yummy|juicy|crusty|both|granules|usual|normal|real|pure|young|new|nice|quick|easy|various|variety|brand|type|rich|fluffy|flaked|flaky|rolled|puffed|popped|cracked|halved|soaked|steeped|charred|reheated|microwave|oven|pan|grill|kettle|open faced|deep dish|personal|artisan|gourmet|rustic|country|farm|garden|summer|winter|tropical|rainbow|himalayan|kosher|halal|yukon|yukon gold|vidalia|bartlett|valencia|meyer|concord`;

/** Brands, cuisines, colours and cuts. Beside a food they are ignored; alone they name an unknown food. */
export const QUALIFIERS = `
red|white|green|brown|dark|blue|special|combo|deluxe|supreme|house|deli|street|keto|low carb|paleo|healthy|energy|topping|filling|paste|bake|cluster|crunch|verde|roja|rojo|ultimate|signature|premium|protein style|puff|ring|skillet|medley|substitute
pint|shot|drink|beverage|leftover|left over|wedge|ball|link|patty|skewer|breast|thigh|leg|fillet|filet|loin|tenderloin|shank|shoulder|chop|white meat|dark meat
takeaway|takeout|take out|restaurant|buffet|fast food|bento
american|british|english|irish|scottish|french|italian|spanish|greek|german|polish|swedish|turkish|lebanese|persian|moroccan|mediterranean|mexican|cuban|hawaiian|southern|southwest|california|new york|tuscan
indian|south indian|punjabi|goan|kerala|hyderabadi|bengali|pakistani|asian|chinese|cantonese|taiwanese|japanese|korean|thai|vietnamese|filipino|malaysian|ethiopian|jamaican
mcdonalds|burger king|wendys|taco bell|chick fil a|popeyes|in and out|five guys|shake shack|jack in the box|panera|panera bread|panda express|pizza hut|papa johns|olive garden|arbys|sonic|ihop|dennys|jimmy johns|jersey mikes|dairy queen|del taco|rubios|greggs|pret|wagamama
starbucks|dunkin|dunkin donuts|peets|costa|tim hortons|krispy kreme|keurig|lipton|twinings|tazo|yogi
trader joes|tjs|costco|kirkland|whole foods|walmart|safeway|kroger|aldi|lidl|tesco|sainsburys|asda|waitrose
kelloggs|quaker|general mills|nabisco|kraft|heinz|campbells|progresso|nestle|dannon|danone|muller|alpro|silk|jif|skippy|justins|smuckers|hellmanns|annies|amys|lean cuisine|stouffers|healthy choice|digiorno|tyson|oscar mayer|jimmy dean|sargento|tillamook|kerrygold|sabra|barilla|dole|welchs|minute maid|ocean spray|pepperidge farm|girl scout|mcvities|amul|haldirams|sees|dove|sunbelt|blue diamond|planters|bobs red mill|natures path|kodiak|thomas|sara lee|boars head|hormel|applegate|morningstar|gardein|birds eye|uncle bens|knorr|prego|raos|bushs|hidden valley|newmans|califia|so delicious|horizon|stonyfield|breyers|dreyers|talenti|keebler|entenmanns|snyders|stacys|orville|bolthouse|odwalla|suja|gts|vega|optimum nutrition|vital proteins|folgers|bigelow|celestial seasonings|sweetgreen|cava grill|qdoba|el pollo loco|carls jr|whataburger|raising canes|wingstop|applebees|little caesars|einstein|7 eleven`;
