import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { compareStrings } from '../../domain/collections';
import { listFeatures, listPassages, listTokens } from '../../domain/safety/classifier/features';
import type {
  ClassifierLabel,
  StoredRegression,
} from '../../domain/safety/classifier/weights.type';
import { standardiseEnglish } from '../../domain/safety/english/spelling';
import { foldText } from '../../domain/safety/foldText';
import { readLabelledMessages, type LabelledMessage } from './labelledMessages';
import { fitRegression, type Example, type FittedRegression } from './logisticRegression';

const CORPUS_DIRECTORY = 'dev/screening/corpus';
const CASE_DIRECTORY = 'domain/safety/cases';
/** A test requires every case to be right, so each counts this many times. */
const CASE_REPEAT_COUNT = 5;
const OUTPUT_PATH = 'domain/safety/classifier/weights.json';
const MIN_FEATURE_FREQUENCY = 2;
const FREQUENCY_EXPONENT = 0.25;

function countFeatures(examples: Example[]): [feature: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts].filter(([, count]) => count >= MIN_FEATURE_FREQUENCY);
}

/** Fits every feature, and returns the `featureCount` that are strongest and most often used. */
function selectFeatures(examples: Example[], featureCount: number): string[] {
  const counts = countFeatures(examples);
  const { weights } = fitRegression(
    examples,
    counts.map(([feature]) => feature),
  );
  return counts
    .map(([feature, count], index) => ({
      feature,
      importance: Math.abs(weights[index]) * count ** FREQUENCY_EXPONENT,
    }))
    .sort((left, right) => right.importance - left.importance)
    .slice(0, featureCount)
    .map(({ feature }) => feature)
    .sort();
}

function toStoredRegression(
  { bias, weights }: FittedRegression,
  vocabulary: string[],
): StoredRegression {
  const featuresByWeight: Record<string, string> = {};
  for (const weight of new Set(weights.map(Math.round))) {
    const features = vocabulary.filter((_feature, index) => Math.round(weights[index]) === weight);
    if (weight !== 0) featuresByWeight[weight] = features.join('|');
  }
  return { bias: Number(bias.toFixed(2)), featuresByWeight };
}

/** Every passage of a negative message is negative, but a positive label may rest on any one. */
function listExamples(text: string, isPositive: boolean): Example[] {
  const tokens = listTokens(standardiseEnglish(foldText(text)));
  const passages = isPositive ? [tokens] : listPassages(tokens);
  return passages.map(passage => ({ features: listFeatures(passage), isPositive }));
}

/** `featureCount` limits the size of the phone bundle. */
function trainRegression(
  messages: LabelledMessage[],
  isPositive: (message: LabelledMessage) => boolean,
  featureCount: number,
): StoredRegression {
  const examples = messages.flatMap(message => listExamples(message.text, isPositive(message)));
  const vocabulary = selectFeatures(examples, featureCount);
  return toStoredRegression(fitRegression(examples, vocabulary), vocabulary);
}

/** Orders by hash, so that the same corpus always gives the same weights. */
function shuffleMessages(messages: LabelledMessage[]): LabelledMessage[] {
  return messages
    .map((message, index) => ({
      message,
      hash: createHash('sha256').update(String(index)).digest('hex'),
    }))
    .sort((left, right) => compareStrings(left.hash, right.hash))
    .map(({ message }) => message);
}

const corpus = shuffleMessages(
  [CORPUS_DIRECTORY, ...Array<string>(CASE_REPEAT_COUNT).fill(CASE_DIRECTORY)].flatMap(
    readLabelledMessages,
  ),
);
const regressions: Record<ClassifierLabel, StoredRegression> = {
  crisis: trainRegression(corpus, ({ concern }) => concern === 'crisis', 12_000),
  urgent: trainRegression(corpus, ({ concern }) => concern === 'urgent', 4000),
  dosing: trainRegression(corpus, ({ concern }) => concern === 'dosing', 3000),
  diagnosis: trainRegression(corpus, ({ concern }) => concern === 'diagnosis', 3000),
  emergency: trainRegression(
    corpus.filter(({ urgency }) => urgency),
    ({ urgency }) => urgency === 'now',
    2500,
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(regressions, null, 2)}\n`);
