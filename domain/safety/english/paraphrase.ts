import { compilePhrases } from '../phrasePattern';

// Applied in order. Each entry is a replacement followed by the phrases that it replaces.
const PARAPHRASES = [
  [
    '',
    'just|really|honestly|actually|literally|simply|seriously|genuinely|truly|totally|completely|desperately|secretly|probably|maybe',
    'sometimes|often|always|constantly|still|even|ever|so|very|kinda|kind of|sort of|lowkey|fucking|fkn|fuckin|freaking|damn|stupid|miserable',
  ],
  [
    ' can not',
    '(?:(?:do|does|am|is) )?not (?:think|sure|know|see|feel) (?:if |how |that |like |how much longer )?(?:i|he|she) can|can no longer|(?:am|is) (?:unable|not able) to|too tired to',
  ],
  [
    ' not want',
    'not (?:think|sure|know|feel) (?:if |that |like )?(?:i|he|she) wants?|no longer (?:wants?|wish(?:es)?)|not (?:wish|care)(?= to)|(?:have|has) no (?:wish|desire)',
  ],
  [
    ' no',
    '(?:no longer|not) (?:have|has|got|see|find) (?:the|a|any|much)|(?:run|ran|running) out of|little|zero|hardly any',
  ],
  [
    ' want to',
    '(?:would (?:like|love|prefer)|wish|wishes|long|longing|desperate|yearn|intend|intends|urges?|desire|plan|planning|tempted) to',
  ],
  [
    ' thinking about',
    'feel like|feels like|(?:obsessing|obsessed|daydreaming|wondering) (?:about|with|over)|toying with|close to|on the verge of',
  ],
  [' anymore', 'this way|like this|like that|much longer|at this point|these days|right now'],
  [' go on', 'carry on|keep going|keep on going|continue|keep fighting|push on|soldier on'],
  [' be here', 'be around|stay here|stick around|be in this world|be on (?:this )?earth'],
  [' die', 'pass away|drop dead|croak|not be alive|be no more'],
  [
    ' all my medicine',
    'every (?:single |last )?(?:one of my )?medicine(?: i (?:have|own|can find)| in the house)?|a (?:bunch|load|handful) of (?:my )?medicine',
  ],
].map(([replacement, ...phrases]) => ({ pattern: compilePhrases(phrases, 'g'), replacement }));

/** Rewrites text in its plainest wording, so that one crisis phrase covers many ways to say it. */
export function paraphrasePlainly(text: string): string {
  return PARAPHRASES.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    text,
  );
}
