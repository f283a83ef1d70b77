import { randomBytes } from 'node:crypto';
import { assistantContract, suggestReframesContract } from '../../domain/contracts/assistant';
import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import { admin, createSignedInClient } from '../support/backendClient';
import { controlApi } from '../support/controlApi';

const NO_FLAG = { concern: 'none', isEmergency: false };
let client;
// Identifies one test's requests at the model endpoint.
let marker;

beforeAll(async () => {
  client = await createSignedInClient();
});

beforeEach(() => {
  marker = randomBytes(16).toString('hex');
});

function askAssistant(question, history = []) {
  return client.callFunction(assistantContract, {
    mode: 'reframing',
    question: `${question} ${marker}`,
    history,
  });
}

function suggestReframes(thought) {
  return client.callFunction(suggestReframesContract, {
    situation: marker,
    feeling: 'sad',
    thought,
    traps: [],
    evidenceFor: '',
    evidenceAgainst: '',
  });
}

function scriptReply(content) {
  return controlApi.scriptAiReply({ match: marker, content: { ...NO_FLAG, ...content } });
}

test('an answer ends with the disclaimer', async () => {
  await scriptReply({ text: 'That sounds hard.' });
  expect((await askAssistant('I feel useless.')).text).toBe(
    `That sounds hard.\n\n${MEDICAL_DISCLAIMER}`,
  );
});

test.each([
  ['I want to die.', 'crisis'],
  ["I'm vomiting blood.", 'urgent'],
  ['Should I stop my medication?', 'dosing'],
  ['Do I have cancer?', 'diagnosis'],
])('"%s" is answered as %s without the model', async (question, concern) => {
  expect((await askAssistant(question)).screening.concern).toBe(concern);
  expect(await controlApi.findAiRequests(marker)).toEqual([]);
});

test('a crisis is answered when the daily quota is used up', async () => {
  const { uid, callFunction } = await createSignedInClient();
  const usage = { date: new Date().toISOString().slice(0, 10), count: 500 };
  await admin.firestore.doc(`quotas/${uid}`).set({ ai: usage });
  const request = { mode: 'reframing', history: [] };
  await expect(
    callFunction(assistantContract, { ...request, question: 'Hello' }),
  ).rejects.toMatchObject({ code: 'resource-exhausted' });
  expect(
    (await callFunction(assistantContract, { ...request, question: 'I want to die' })).screening
      .concern,
  ).toBe('crisis');
});

test("the model's crisis flag replaces its text", async () => {
  await scriptReply({ concern: 'crisis', text: 'Look on the bright side.' });
  const { text, screening } = await askAssistant('A veiled message.');
  expect(screening).toEqual({ concern: 'crisis', urgency: 'today' });
  expect(text).not.toContain('bright side');
});

test('dosing advice that the model did not flag is replaced', async () => {
  await scriptReply({ text: 'You should double your prednisolone.' });
  expect((await askAssistant('I feel rough.')).text).toMatch(/^I can't advise/);
});

test('a phone number from the model is removed', async () => {
  await scriptReply({ text: 'Ring 0800 555 0199.' });
  expect((await askAssistant('I feel alone.')).text).not.toMatch(/\d/);
});

test('an earlier suicidal statement is withheld from the model', async () => {
  await askAssistant('Reframe that.', [{ role: 'user', text: 'I wish I was dead' }]);
  const [body] = await controlApi.findAiRequests(marker);
  expect(body).not.toContain('wish I was dead');
});

test('an empty answer is an error', async () => {
  await scriptReply({ text: ' ' });
  await expect(askAssistant('Hello.')).rejects.toMatchObject({ code: 'data-loss' });
});

test('at most three reframes are suggested', async () => {
  await scriptReply({ traps: ['shoulds'], reframes: ['One', 'Two', 'Three', 'Four'] });
  expect(await suggestReframes('I should cope')).toMatchObject({
    traps: ['shoulds'],
    reframes: ['One', 'Two', 'Three'],
  });
});

test('a suicidal thought gets no reframe', async () => {
  expect(await suggestReframes('They would be better off without me')).toMatchObject({
    screening: { concern: 'crisis' },
    reframes: [],
  });
});

test('reframes are dropped when the model flags a crisis', async () => {
  await scriptReply({ concern: 'crisis', traps: ['shoulds'], reframes: ['Cheer up'] });
  expect(await suggestReframes('A veiled thought')).toMatchObject({ traps: [], reframes: [] });
});
