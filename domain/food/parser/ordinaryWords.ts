import { toStem } from './words';

/** English words that are one typo away from a food, such as "insulin". They are never corrected. */
export const ORDINARY_WORDS = `
  absentee|ajar|amenities|anchor|apply|area|avail|avowing|bagging|bail|baiting|balmier|bandana
  bandies|bank|banner|barbell|barely|barf|bartenders|barter|beach|bead|beard|belting|better|bezel
  bistro|bitter|blitz|boast|bolting|bond|bore|bountiful|bracket|brainy|brandishing|brave|brawny|bray
  breed|brim|brisk|brisker|briskest|brittler|brooch|bugled|bugler|bulge|bungle|burgle|buries|butte
  cackle|cackling|calm|camel|camp|camper|candidate|canker|cannula|cape|card|care|caress|caret|caring
  caroling|carry|cascade|chafe|chalky|champion|chariot|chat|cheaper|cheat|cheery|cheetah|chill|chimp
  choke|chord|chuckle|cinch|cinder|claim|clamors|climate|cloven|coal|cobble|cocky|coffer|collage
  collar|collared|collie|come|comet|compare|compete|complain|compute|conserved|cook|coolant|county
  cove|cracking|cram|crane|crap|crass|crasser|crazier|creakier|creep|cremating|crest|crime|croquet
  crosser|crowded|crude|crueler|crueller|culturally|curling|current|dahlia|daub|daubed|delicate
  dimpling|donor|douche|draping|drooping|dropping|drum|dryer|dumpier|dumping|endure|ensue|ensured
  falcon|faster|fattier|feat|fitter|flatted|floor|floral|founder|franchise|frankly|frisbee|frost
  fruitful|fruitier|fudged|gain|gaze|geniuses|goblet|goon|goosed|gosh|grander|grandeur|granite
  grating|grave|grin|gripe|gritting|groin|groused|gullies|hallway|happier|hare|harrying|hearing
  hipper|hokey|hone|hurrying|insulate|insulin|jeer|juicer|karma|kayak|khaki|kill|lake|lass|lasso
  lathe|latter|lattice|leach|leech|lever|limo|limper|limpest|liner|lingo|linker|lint|live|lung|lunge
  maladies|male|mallet|manga|mangy|maniac|manic|march|martin|match|matte|matter|maze|measly|meet
  mentor|meth|mice|militia|mincer|mine|miring|misty|model|module|mooing|moral|morsel|muffing|muggy
  murmur|muss|muter|name|nettled|noodled|noose|nutcracker|ochre|organ|ouster|padding|paining|palette
  pall|pancaked|panning|parch|parking|pastier|patina|patrol|paunch|pawn|peasant|penned|pennies
  peonies|percolating|peril|perilous|perter|pest|picky|pioneer|pistol|piston|place|planer|plot
  pluses|poach|podding|poising|polio|pond|poop|poor|poorly|porch|posh|potter|pram|preach|preserved
  presto|prickle|prone|pruned|pruner|puddling|pulsed|pummel|putt|quirk|quiver|racket|radiator|raffle
  rainy|rather|rending|reuse|reusing|roam|rocker|roman|rosy|roulette|rouse|rousing|routine|ruffled
  rusty|sabre|saga|sail|sale|saline|salon|sandal|sari|saucer|savvies|scandal|scene|sconce|scorch
  scruple|scuffle|scuttle|seek|selfish|shady|shaker|shaky|shire|shirk|shisha|shone|shuffle|shuttle
  sicker|silo|sincere|skated|skater|slide|slier|slog|smartly|smoothly|snappier|sneaker|snooker|sore
  space|spat|speak|spec|spike|spilt|spite|splice|spliced|sponged|spreed|sprinkler|squad|staffing
  starkest|status|stay|steeled|stellar|stiffing|stocky|stolen|streak|sublime|sultan|sundial|suntan
  surreal|swish|swollen|syllabus|tacky|talent|tauter|theme|thing|thorn|tiffing|till|tilting|tinge
  toot|tore|torture|tote|totter|totting|trellis|trifled|trip|tripos|trivia|troll|trolley|trot|tryout
  tunic|tying|typhoon|unicorn|uniting|waffled|waiter|waiting|weather|wetting|whetting|whine|whisk
  winner|wispy|witting|worthier|writing`;

/** Food names that more often mean an object, unless another word says otherwise: "lemon sponge". */
// prettier-ignore
const AMBIGUOUS_STEMS = [
  'blizzard', 'bowtie', 'cone', 'flora', 'foam', 'hall', 'hopper', 'hostess', 'orbit', 'planter', 'silk',
  'sponge', 'steamboat', 'trident', 'wellington', 'whip', 'whitener',
].map(toStem);

export function isAmbiguousName(name: string): boolean {
  return AMBIGUOUS_STEMS.includes(toStem(name.toLowerCase()));
}
