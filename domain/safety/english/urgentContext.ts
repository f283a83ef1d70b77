import { compilePhrases, defineSign } from '../phrasePattern';

/** Signs that the writer denies or uses as a figure of speech. */
export const DENIED_SIGNS = compilePhrases(
  [
    '(no|without|not (have|got|had|seen))( a| any)? (fever|temperature|blood|bleeding|vomiting|chest pain|pain|chills|swelling)( or (a )?[a-z]+)?',
    '(am|is|was|are) not (bleeding|vomiting|swollen|painful|dizzy|red|hard|fever)',
    '(nearly|almost) (fainted|passed out|collapsed) (when i saw|at the (price|bill|cost)|laughing)',
    '(passed out|collapsed) (on|onto|in|into|in front of) (the |my )?(sofa|couch|bed|telly|tv)',
    'pass(ed|ing) out (the |some )?(?!twice|times|hours|minutes|this|yesterdays)[a-z]{4,12}s',
    '(plans?|world|life|marriage|relationship|career|veins?) (has |have )?collapsed',
    '(fever|temperature|bleeding|vomiting|pain) (has |is |have )?(now |finally )?(gone|stopped|better|normal|settled|cleared)(?! up| on)',
    '(take|taking|draw|drawing|give|giving|sight of) (my )?blood|hay fever|cabin fever|blood (tests?|work|results?|pressure|draws?|taken|sugar)|bloody (hell|tired|annoying|awful|disease)',
  ],
  'g',
);

/** A sentence about the past, or a question about signs in general. */
export const NOT_CURRENT_PHRASES = defineSign(
  '(?<=^ )(is|are) ~ (a |common ){1,2}(side effects?|symptoms?|signs?)',
  '(years?|months) ago|last (year|month|summer|winter)|in (19|20)[0-9]{2}|as a (child|kid|teen*|girl|boy)|used to|when i was (first )?(diagnosed|younger|a)',
  'what (are|is) (the |some )?(warning |early )?(signs|symptoms|red flags)',
  '(what|when|who) ~ if (i|he|she|they|you|someone|my [a-z]+) (ever|gets?|develops?|starts?)|if (i|he|she) ever|in case',
  '(can|does|do) (medicine|crohns|colitis|uc|ibd|anaemia|anemia) cause|how (do i|can i|to) (prevent|avoid|recogni[sz]e|spot|say)',
  '(scared|afraid|worried|terrified|worry) (that )?(one day|i will|ill|i might|of getting|about getting)',
);

export const CURRENT_PHRASES = defineSign(
  'now|today|tonight|again|since|this (morning|evening)|currently',
);
