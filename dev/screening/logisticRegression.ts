import { getFeatureValue, toProbability } from '../../domain/safety/classifier/features';

const EPOCH_COUNT = 60;
const L2_PENALTY = 0.008;
/** The largest step that is stable for a bias and a feature vector of length 1 each. */
const STEP_SIZE = L2_PENALTY / (L2_PENALTY + 0.5);

export interface Example {
  features: string[];
  isPositive: boolean;
}

export interface FittedRegression {
  bias: number;
  /** In the order of the vocabulary. */
  weights: Float64Array;
}

/**
 * Fits a weight to each feature of `vocabulary` by dual coordinate ascent, which stores each
 * example's residual and moves it towards the current error. `examples` must be shuffled.
 */
export function fitRegression(examples: Example[], vocabulary: string[]): FittedRegression {
  const indexByFeature = new Map(vocabulary.map((feature, index) => [feature, index]));
  const rows = examples.map(({ features, isPositive }) => ({
    indexes: features.flatMap(feature => indexByFeature.get(feature) ?? []),
    featureValue: getFeatureValue(features.length),
    target: isPositive ? 1 : 0,
    residual: 0,
  }));
  const weights = new Float64Array(vocabulary.length);
  let bias = 0;

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const stepSize = STEP_SIZE * (1 - epoch / EPOCH_COUNT);
    for (const row of rows) {
      let logit = bias;
      for (const index of row.indexes) logit += weights[index] * row.featureValue;
      const step = stepSize * (row.target - toProbability(logit) - row.residual);
      row.residual += step;
      bias += step / L2_PENALTY;
      for (const index of row.indexes) weights[index] += (step * row.featureValue) / L2_PENALTY;
    }
  }
  return { bias, weights };
}
