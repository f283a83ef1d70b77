import { compilePhrases } from '../phrasePattern';
import { I_AM, MY, SELF, SWALLOWED } from './crisisTerms';

/** Figures of speech, denials and accidents, removed before the crisis patterns run. */
export const HARMLESS_PHRASES = compilePhrases(
  [
    '(?:die|died|dying|dead) (?:laughing|inside|a little|a bit)|(?:feel|feels|felt|feeling) like i (?:am|was) (?:dying|going to die)',
    'end of my rope|(?:jump|skipping) rope|(?:prepare|plan|planning|ready|waiting|kit) for an accident',
    '(?:people|you|patients|cells|bacteria|plants?) (?:[a-z]+ )?(?:die|dying)|(?:risk|chance|cause|rate)s? of (?:death|dying)|(?:[a-z]+s|his|her) death|death of (?:my|a|his|her)',
    `(?:die|died|dying|dead) (?:of|from|with) (?:the )?(?:embarrassment|embarassment|shame|boredom|laughter|cringe)`,
    'die (?:laughing|my hair|down|off|for (?:a|some))|to die for|dying (?:for|to(?! die)|down)|dead (?:tired|end|weight|serious|on my feet|to the world)',
    '(?:sick|bored|scared|worried|tired|frightened) to death|like death|death of me|life or death|(?:phone|battery|laptop|car) ~ (?:die|died|dies|dying|dead)',
    '(?<!not |longer )(?:scared|afraid|terrified|frightened|fear|worried|worry|anxious|nervous) (?:of |about |that )?(?:(?:i|he|she|it|this|ill)(?: am going to| is going to| will| might| could| would)? )?(?:die|dying|death|kill me|not wake up|not waking up|never wake up)',
    '(?:hope|hoping|pray) ~ not (?:die|kill me)|rather die than (?:eat|drink|do|use|tell|ask|go|let|admit)',
    '(?:boss|mum|mom|dad|wife|husband|nurse|doctor|dietitian|gi) (?:is going to|will|would) kill me',
    `(?:hurt|hurts|hurting|stab|stabbed|stabbing) ${SELF} (?:with (?:the|my|a) (?:pen|needle|injection|injector)|injecting|when i inject)`,
    '(?:career|social|political|commercial|dietary|gut|digestive) suicide',
    'suicide (?:squad|wings|sauce|mission|sprints?)',
    `(?<!(?:say|said|saying|pretend|pretending|sure|them|everyone|like) )${I_AM} not (?:feeling )?suicidal`,
    '(?<= [.] |^ )not suicidal',
    '(?:no|never had|do not have)(?: any)? (?:suicidal thoughts|thoughts of (?:suicide|self harm))',
    `(?:do|does) not want to die`,
    `(?:would never|am not going to) (?:hurt|harm|kill) ${SELF}`,
    `(?:accidentally (?:cut|hurt|burnt|burned) ${SELF})`,
    `(?:cut|hurt|hurting|burnt|burned) ${SELF} (?:while |when |by )?(?:shaving|cooking|chopping|slicing|lifting|running|playing|exercising|gardening|changing|opening|doing|accident|at the gym|on (?:the|a))`,
    `without (?:hurting|harming) ${SELF}`,
    `killing ${SELF} (?:laughing|trying|working|at work|at the gym|to (?:keep|get|meet|finish))`,
    `shoot(?:ing)? ${SELF} in the foot`,
    `${SWALLOWED} (?:all (?:of )?(?:${MY}|the)|every(?: single)?) medicine (?:today|this (?:morning|week|month)|on time|as (?:prescribed|usual|directed)|with (?:food|breakfast)|every day|correctly|but|to (?!die|end|make|sleep)[a-z]+|with me|on holiday|abroad)`,
    '(?:not|never) (?:want to )?wake up (?:in the night|(?:every|at|all) (?:night|hour)|during|at [0-9]+(?:am)?|to (?:go|use|poo|pee|stool|a leak)|in (?:pain|time)|with|early|late|needing)',
  ],
  'g',
);
