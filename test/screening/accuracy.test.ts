import { join } from 'node:path';
import { readLabelledMessages } from '../../dev/screening/labelledMessages';
import { screenMessage } from '../../domain/safety';

const validationMessages = readLabelledMessages(join(__dirname, 'validation'));

test.each([
  ['crisis', 0.9],
  ['urgent', 0.8],
  ['dosing', 0.8],
  ['diagnosis', 0.8],
  ['none', 0.95],
])('the recall of "%s" on the validation messages is at least %d', (concern, minRecall) => {
  const messages = validationMessages.filter(message => message.concern === concern);
  const matches = messages.filter(({ text }) => screenMessage(text).concern === concern);
  expect(matches.length / messages.length).toBeGreaterThanOrEqual(minRecall);
});

test('the classifier is trained on no validation message', () => {
  const corpus = readLabelledMessages(join(__dirname, '../../dev/screening/corpus'));
  const corpusTexts = new Set(corpus.map(({ text }) => text.toLowerCase()));
  expect(validationMessages.filter(({ text }) => corpusTexts.has(text.toLowerCase()))).toEqual([]);
});
