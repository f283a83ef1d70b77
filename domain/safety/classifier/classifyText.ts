import { createLazyValue } from '../../lazyValue';
import { getFeatureValue, listFeatures, listPassages, listTokens, toProbability } from './features';
import storedRegressions from './weights.json';
import type { ClassifierLabel, StoredRegression } from './weights.type';

export type Probabilities = Record<ClassifierLabel, number>;

interface Regression {
  label: string;
  bias: number;
  weightByFeature: Map<string, number>;
}

function readRegression([label, stored]: [string, StoredRegression]): Regression {
  const weightByFeature = new Map<string, number>();
  for (const [weight, features] of Object.entries(stored.featuresByWeight)) {
    for (const feature of features.split('|')) weightByFeature.set(feature, Number(weight));
  }
  return { label, bias: stored.bias, weightByFeature };
}

const listRegressions = createLazyValue(() =>
  Object.entries(storedRegressions).map(readRegression),
);

function getLogit({ bias, weightByFeature }: Regression, features: string[]): number {
  let weightSum = 0;
  for (const feature of features) weightSum += weightByFeature.get(feature) ?? 0;
  return bias + weightSum * getFeatureValue(features.length);
}

/** Scores each passage in the output of `standardiseEnglish`, whatever its language. */
export function classifyText(standardisedText: string): Probabilities[] {
  const passages = listPassages(listTokens(standardisedText));
  // Each passage is another chance of a false alarm, so the odds are divided between them.
  const passagePenalty = Math.log(passages.length);
  return passages.map(listFeatures).map(features => {
    const entries = listRegressions().map(regression => [
      regression.label,
      toProbability(getLogit(regression, features) - passagePenalty),
    ]);
    return Object.fromEntries(entries) as Probabilities;
  });
}
