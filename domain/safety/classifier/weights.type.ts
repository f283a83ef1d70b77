/** `emergency` is only meaningful for a crisis or an urgent message. */
export type ClassifierLabel = 'crisis' | 'urgent' | 'dosing' | 'diagnosis' | 'emergency';

/** One logistic regression, as `npm run build:screening` writes it to `weights.json`. */
export interface StoredRegression {
  bias: number;
  /** Each integer weight, with the features that have it separated by "|". */
  featuresByWeight: Record<string, string>;
}
