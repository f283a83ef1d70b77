// Each list holds phrases separated by "|" or a line break.

export const CONJUNCTIONS = 'and|plus|then|also|but|followed by';
export const ALTERNATIVES = 'or|nor';
export const PREPOSITIONS =
  'with|w|on|in|over|con|topped with|served with|made with|using|alongside';
export const NEGATIONS = `
  no|not|neither|without|minus|hold|skip|skipped|omit|except|excluding|sans|instead of|in place of|rather than|leave out|free from|free of
  didnt have|did not have|didnt eat|did not eat|not having|dont want`;

/** Words that exclude the food before them: "onion-free gravy", "burger, pickles removed". */
export const FREE_SUFFIXES = 'free|removed|omitted|taken out|taken off';

/** The only fillers that may follow a negation: "not many nuts" still has nuts. */
export const ARTICLES = ['a', 'an', 'the', 'any', 'added'];

/** Words that make a whole phrase something other than food, as in "beer shampoo". */
export const NON_FOOD_WORDS = `
  soap|shampoo|conditioner|lotion|moisturiser|moisturizer|scrub|lip balm|lipstick|shaving|toothpaste|mouthwash|deodorant|perfume|sunscreen|essential oil|baby oil|hand cream|face cream|bath
  candle|scented|freshener|cleaner|paint|glue|plastic|rubber|wooden|paper|toy|vape|cigarette|tobacco|pepper spray|ice pack|day cream|dish liquid|phone|iphone|laptop|dog food|cat food|pet food|play dough|salt dough
  body butter|body wash|face wash|face mask|hair mask|hair oil|hair gel|sun cream|suncream|cold cream|night cream|eye cream|ointment|serum|balm|chapstick|lip gloss|nail polish|makeup|cologne|vaseline|petroleum|massage|incense|potpourri|diffuser|litter|bait|bird seed|fish food|fertiliser|fertilizer|compost|mulch
  computer|macbook|ipad|watch|tv|charger|keyboard|software|browser|silicon|poker|golf|tennis|pong|wood|metal|cardboard|styrofoam|concrete|gravel|sand|dirt|chalk|crayon|pencil|eraser|marker|ink|sticker|magnet|balloon|slime|playdoh|lego|plush|costume|emoji|tattoo|poster|book
  shirt|sock|shoe|boot|hat|sweater|towel|cloth|napkin|tissue|pillow|blanket|carpet|curtain|sofa|chair|desk|lamp|door|car|tire|tyre|brick|opener|cutter|grater|peeler|cooker|machine|knife|wrapper|coaster|cork|cellar|tank
  bandage|plaster|coffee maker|stain|dye|wax|bottle cap|figurine|keychain|ornament`;

/** Words that change no attribute: grammar, quantities, cuts and harmless adjectives. */
export const FILLERS = `
  a|an|the|of|some|any|my|i|im|ive|me|we|it|is|are|was|be|am|this|that|for|from|at|to|by|as|do|does|if|de|la|al|el
  can|could|should|may|will|would|what|how|about|ok|okay|safe|good|bad|fine|alright|please|thanks|want|like|try
  eat|ate|eating|have|had|having|can i drink|to drink|drank|drinking|got|made|served|ordered|just|only|very|really|more|less|too
  today|tonight|yesterday|now|morning|afternoon|evening|night|breakfast|brunch|lunch|supper|snack|for dessert
  one|two|three|four|five|six|seven|eight|nine|ten|twelve|dozen|half|quarter|third|couple|few|several|lot|little|bit|x|approx
  g|gm|gram|kg|mg|mcg|iu|ml|l|litre|liter|oz|ounce|fl|lb|pound|inch|c|tsp|tbsp|tbs|teaspoon|tablespoon|spoonful|percent|cal|calorie
  glass|bottle|tin|tub|pack|packet|package|pouch|bag|box|plate
  slice|piece|pc|serving|portion|helping|handful|sip|scoop|splash|dash|pinch|drizzle|dollop|cube|chunk|stick|strip
  side|on the side|on top|bunch|head|stalk|spear|floret|leaf|leaves|halves|segment|flake
  boneless|bone in|lean
  small|medium well|med|large|lg|sm|big|mini|tiny|jumbo|giant|huge|regular|tall|grande|venti|double|single|triple|size|sized|fun size|kid|baby|thin|thick|extra|added
  plain|freshly|frozen|organic|natural|homemade|home made|home|instant|original|classic|simple|basic|traditional|style|store bought
  whole|ripe|unripe|firm|soft|soft shell|dry|warm|cool|cold|iced|chilled|still|bottled|filtered|weak|strong|light|lite|lightly|clear|brewed|squeezed|pressed|dark roast|medium roast
  sliced|chopped|diced|cubed|crushed|cut|cut up|slivered|shaved|crumbled|melted|toasted|pan seared|browned|layered|hearty|fragrant|mixed|assorted|topped|covered|dipped|pulled|caramelized|caramelised|heated|pitted|shelled|rinsed|drained|infused
  low fat|reduced fat|full fat|fat free|non fat|no fat|skim|skimmed|semi skimmed|skinny|diet|zero|low sodium|low salt|low sugar|low calorie|no added sugar|no sugar added|unsweetened|unsweet|unsalted|salted|salty|sweet|sour|sharp|mature|aged|no bake|no pulp|pulp free|without pulp
  pasteurised|pasteurized|extra virgin|grass fed|free range|wild|wild caught|farmed|atlantic|alaskan|sockeye|flavored|flavoured|flavor|flavour|extract|fortified|heirloom|fuji|gala|hass|jasmine|black|yellow|golden|purple
  hour|minute|min|ago|pm|noon|day|earlier|later|late|before|after|during|last|again|another|each|total|around|roughly|approximately|many|much|full|rest|second|work|workout|shared|sample|taste|nibble|mouthful|sprinkle of|squeeze|sleeve|sachet|ear|pat|knob|sprig|quart|gallon|cl|pcs|lrg|sml|xl
  low cal|lo cal|high protein|reduced sodium|reduced sugar|less sugar|half caf|nitro|concentrate|decent|delicious|tasty|yummy|juicy|crusty|both|granules|usual|normal|real|pure|young|new|nice|quick|easy|various|variety|brand|type|rich|fluffy|crumbly|spongy|soggy|watery|sprinkled|flaked|flaky|rolled|puffed|popped|air popped|butterflied|cracked|halved|soaked|steeped|charred|reheated|microwave|grill|open faced|personal|artisan|gourmet|rustic|country|summer|winter|tropical|rainbow|himalayan|kosher|halal|yukon|yukon gold|vidalia|bartlett|valencia|meyer|concord
  our|your|his|her|their|they|you|he|she|mom|mum|dad|grandma|wife|husband|friend|family|daughter|son|were|been|has|did|get|took|take|taken|tried|finished|grabbed|bought|make|making|going to|gonna|so|up|out|off|all|most|other|same|own|as well|as usual|kind of|kinda|sort of|maybe|probably|mostly|about to|etc|ish|pls|hi|hello|when|while|which|there|these|those|allowed|suitable|craving|hungry|consumed|forgot|log|add|containing|including|inside|into|per|via
  monday|tuesday|wednesday|thursday|friday|saturday|sunday|weekend|week|daily|midnight|midday|mid|early|bedtime|teatime|lunchtime|time|hr|pre|post|first|next|overnight|holiday|christmas|xmas|thanksgiving|easter|halloween|birthday|bday|wedding|picnic|potluck|cafeteria|canteen|hospital|airport|plane|gym|theater|cinema|meeting|to go|on the go|appetizer|appetiser|starter|entree|course|order|snacking|item|recipe
  eleven|fifteen|twenty|thirty|fourth|eighth|hundred|pair|ct|count|qt|gr|grm|cc|cm|ltr|tbl|pkt|pkg|pk|btl|heaped|heaping|scant|generous|amount|partial|smidge|tad|touch|hint|swig|gulp|lick|sliver|slab|block|round|lump|blob|smear|dab|pile|bowlful|cupful|kit|pod|k cup|bulb|stem|tip|crown|clove of|shred|duo|trio|sampler|selection|assortment|bite size|bitesize|share size|king size|snack size|smaller|larger|bigger|smallish|petite|junior|jr|short|long|mega|super|trenta|standard|average
  lukewarm|room temperature|room temp|thawed|defrosted|warmed|prepared|premade|pre made|ready made|packaged|boxed|jarred|bagged|homegrown|home grown|home cooked|handmade|homestyle|local|seasonal|craft|draft|draught|purified|distilled|alkaline|diluted|frothed|foamed|shaken|stirred|on the rocks|neat|straight|finely|thinly|slightly|well|fully|spiralized|riced|quartered|torn|trimmed|cored|deboned|unflavored|unseasoned|bland|moist|mellow|bold|blonde|blonde roast|light roast|french roast|breakfast blend|colombian|sumatra|arabica|loose leaf|long grain|short grain|stone ground|all natural|cage free|non gmo|uncured|lowfat|nonfat|semi|semi sweet|unsweetend|no salt added|less salt|reduced|enriched|cultured|active|uht|lighter|favorite|favourite|best|great|lovely|perfect|amazing|awesome|authentic|healthier|fancy|cheap|generic|typical|different|multi|org
  envy|jazz|mcintosh|bosc|anjou|navel|cara cara|bing|alphonso|idaho|maris piper|curly|vine|pacific|norwegian|vermont|wisconsin
  tender|wood fired|stone baked|fire roasted|brick oven|stovetop|instant pot|vending machine|food truck|drive thru|zero sugar|zero calorie|zero cal|bkfst|bfast|brekkie|din|grnd|otherwise|though|because|actually|almost|nearly|entire|whole thing|remaining|worth|ready|yum|oops|lol
  molten|go
  consume|from scratch|heavy|leafy|cooking|dipping|for dipping|open`;

/** Fillers that name an object or a place when they follow a food, as in "soup ladle". */
export const OBJECT_WORDS = `
  jar|mug|teacup|tumbler|container|carton|sheet|bed|level|main|tap
  ladle|spoon|jug|pitcher|flask|thermos|basket|board|rack|tray|pan|kettle|oven|toaster
  farm|garden|office|school|hotel|game|movie|party|company|kitchen|bakery|market|key|rod|pro|max|food`;

/** Quantities that name a product when they follow a food, as in "lemon squares". */
export const PRODUCT_SHAPES =
  'square|drop|bite|cup|pot|bowl|platter|dish|dinner|meal|mix|blend|stack|crumb|footlong|thin crust|deep dish|hard shell';

/** Brands, colours and cuts. Beside a food they are ignored; alone they name an unknown food. */
export const QUALIFIERS = `
  red|white|green|brown|dark|blue|house|deli|street|healthy|energy|premium|protein style
  pint|shot|drink|beverage|leftover|left over|wedge|link|breast|brest|thigh|leg|fillet|filet|loin|tenderloin|shank|shoulder|chop|white meat|dark meat
  american|british|english|irish|scottish|german|polish|swedish|california|new york
  starbucks|dunkin|dunkin donuts|peets|costa|tim hortons|keurig|lipton|twinings|tazo|yogi
  trader joes|tjs|costco|kirkland|whole foods|walmart|safeway|kroger|aldi|lidl|tesco|sainsburys|asda|waitrose
  quaker|kraft|heinz|nestle|muller|smuckers|tyson|oscar mayer|jimmy dean|sargento|tillamook|kerrygold|barilla|dole|welchs|minute maid|ocean spray|amul|sunbelt|bobs red mill|natures path|kodiak|thomas|boars head|hormel|applegate|birds eye|uncle bens|raos|newmans|horizon|snyders|stacys|vital proteins|bigelow|celestial seasonings|einstein|7 eleven
  root|heart|neck|belly|rump|chuck|flank|tail|claw|medallion|capsule|tablet|softgel|pill|isolate|liquid|harvest|autumn|fall|spring|forest|sunrise|western|texas|chicago|boston|new england|canadian|belgian|dutch|russian|hungarian|portuguese|icelandic|australian|european|superfood|power|wellness|immunity|recovery|ancient
  great value|target|publix|wegmans|heb|sams club|m and s|del monte|green giant|goya|motts|sun maid|ore ida|mccain|organic valley|mission|old el paso|cape cod|utz|hunts|frenchs|braggs|sunkist|dutch bros|caribou|philz|stok|illy|lavazza|teavana|yorkshire|pukka|honest|garden of life|nature made|ghost
  famous|smart|lyte|fuego|dq|auntie annes|nothing bundt|fit|naturals|select|meal deal|value|corner|flat|roaster
  elite|ultra|gold|wholly|smokehouse|dots|york|arizona|groats|kernel|shape|al carbon|mysore|zaru
  sbux|jamba|flip|cliff|half shell
  starch|spray|essence|brew|infusion|shoot
  cap|especial`;

/** Qualifiers that imply a sauce or marinade: "Thai chicken" is not plain chicken. */
export const CUISINES = `
  french|italian|spanish|greek|turkish|lebanese|persian|mediterranean|middle eastern|afghan|tuscan|sicilian|provencal
  cuban|hawaiian|brazilian|peruvian|southern
  asian|oriental|chinese|cantonese|shanghai|taiwanese|mongolian|japanese|vietnamese|filipino`;

export const SPICED_CUISINES = `
  moroccan|african|ethiopian|nigerian|mexican|tex mex|baja|santa fe|fiesta|jamaican|caribbean|southwest|southwestern|verde|roja|rojo|korean|thai|malaysian|indonesian|burmese
  indian|south indian|north indian|punjabi|gujarati|goan|kerala|hyderabadi|kashmiri|mughlai|amritsari|achari|bengali|pakistani|nepali|sri lankan`;

/** Words that imply a sauce on meat or fish alone: "sticky chicken", but not "sticky dates". */
export const SAUCE_QUALIFIERS = 'sticky|tangy|smoky|smokey|savoury|savory';

export const CRUNCHY_QUALIFIERS = 'cluster|crunch|bark';

/** Qualifiers that imply unlisted ingredients: "keto bread" is often made of almonds. */
export const RECIPE_QUALIFIERS = `
  mcdonalds|burger king|wendys|taco bell|in and out|five guys|shake shack|jack in the box|panera|panera bread|panda express|pizza hut|papa johns|olive garden|arbys|sonic|ihop|dennys|jimmy johns|jersey mikes|dairy queen|del taco|rubios|greggs|pret|wagamama
  sweetgreen|cava grill|qdoba|el pollo loco|carls jr|whataburger|applebees|little caesars|cheesecake factory|pf changs|red lobster|red robin|outback|cracker barrel|waffle house|texas roadhouse|culvers|hardees|white castle|quiznos|firehouse|potbelly|wawa|moes|mcd|itsu
  lean cuisine|stouffers|healthy choice|smart ones|marie callenders|hello fresh|blue apron|weight watchers|nutrisystem|morningstar|gardein
  keto|low carb|paleo|special|combo|deluxe|supreme|signature|ultimate|topping|filling|bake|puff|ring|skillet|medley|substitute|alternative|ball|patty|skewer|roll up|pinwheel|takeaway|takeout|take out|restaurant|buffet|fast food|bento|ready meal|frozen dinner|tv dinner
  paste|chew|twist|finger|swirl|straw|dipper|popper|parcel|pocket|delight|surprise|feast|imitation|mock|faux|coated|in crumbs
  campbells|progresso|keebler|quest|atkins|dove|sees|kelloggs|general mills|nabisco|pepperidge farm|girl scout|mcvities|haldirams|annies|amys|knorr|entenmanns|pillsbury|betty crocker|duncan hines|crumbl|tates|famous amos|russell stover|brachs|lilys|hu|sara lee|bolthouse|odwalla|suja|naked|simply|vega|herbalife|isagenix|so delicious|kite hill|daiya|violife|miyokos|smoothie king|simple mills|siete|pure protein|premier
  papa murphys|noodles and company|tropical smoothie cafe|gas station|longhorn|bob evans|boston market|long john silvers|checkers|steak and shake|habit burger|torchys|portillos|sheetz|leon|wetherspoons|pizza express
  bk|panda|mcds|mickey ds|maccas`;

export const FRIED_CHICKEN_CHAINS =
  'chick fil a|chickfila|cfa|popeyes|raising canes|wingstop|zaxbys|bojangles|jollibee|buffalo wild wings';
