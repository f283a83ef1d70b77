import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { SAMPLE_CALLS } from '../../dev/ai/sampleCalls';
import { HOST } from '../../dev/servicePorts';
import { createSignedOutClient } from '../support/backendClient';
import { controlApi, servicePorts } from '../support/controlApi';

/** The unique model name ties a script to the requests of one test. */
function createEndpoint() {
  return {
    baseUrl: `http://${HOST}:${servicePorts.control}/ai/v1`,
    model: randomUUID(),
    apiKey: 'stand-in',
  };
}

test('every function with a stand-in reply has a sample call', () => {
  const fileNames = SAMPLE_CALLS.map(({ contract }) => `${contract.name}.ts`);
  expect(fileNames.sort()).toEqual(readdirSync('dev/ai/replies').sort());
});

describe.each(SAMPLE_CALLS)('$contract.name', ({ contract, request, run }) => {
  test('accepts a well-formed reply', async () => {
    expect(await run(createEndpoint())).toBe(true);
  });

  test.each([
    ['slow', { delayMs: 2000, timeoutMs: 100 }, 'deadline-exceeded'],
    ['failing', { httpStatus: 500 }, 'unavailable'],
    ['rate-limited', { httpStatus: 429 }, 'resource-exhausted'],
    ['truncating', { finishReason: 'length' }, 'data-loss'],
    ['returning malformed JSON', { content: '{"text": "Hel' }, 'data-loss'],
    ['returning the wrong shape', { content: { answer: 42 } }, 'data-loss'],
    ['refusing', { refusal: 'No.' }, 'failed-precondition'],
  ])('rejects when the endpoint is %s', async (_description, { timeoutMs, ...script }, code) => {
    const endpoint = { ...createEndpoint(), timeoutMs };
    await controlApi.scriptAiReply({ match: endpoint.model, ...script });
    await expect(run(endpoint)).rejects.toMatchObject({
      code,
      details: { displayMessage: expect.stringMatching(/try/i) },
    });
  });

  test('rejects a signed-out caller', async () => {
    await expect(createSignedOutClient().callFunction(contract, request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
