const REASSURANCE =
  '[.,]|i am|or anything|at all|just|only|tired|exhausted|sad|fed up|solo|so|estoy|cansad[oa]|stanc[oa]|triste|juste|epuisee?|fatiguee?|nur|mude|erschopft';

/**
 * Matches `phrase` when it opens a clause and only reassurance follows it in the message:
 * "I have never self harmed, I am just tired", but not "I have never self harmed. Until today."
 */
export function definePlainDenial(phrase: string): string {
  return `(?<=^ |[.,] )(${phrase})(?=( (${REASSURANCE})){1,8} $)`;
}
