// Sends each AI function's prompt to the configured model and reports which replies pass.
import type { ModelEndpoint } from '../../functions/src/ai/modelClient';
import { readAiSettings } from '../backend/emulatorConfig';
import { SAMPLE_CALLS, type SampleCall } from './sampleCalls';

function readEndpoint(): ModelEndpoint | undefined {
  const settings = process.env.AI_BASE_URL ? process.env : readAiSettings();
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = settings ?? {};
  return baseUrl && model && apiKey ? { baseUrl, model, apiKey } : undefined;
}

async function findFailure(call: SampleCall, endpoint: ModelEndpoint): Promise<string | undefined> {
  try {
    return (await call.run(endpoint))
      ? undefined
      : 'The reply is valid but does not answer the request';
  } catch (error) {
    return (error as Error).message;
  }
}

/** Returns the exit code. */
async function checkModel(): Promise<number> {
  const endpoint = readEndpoint();
  if (!endpoint) {
    console.error(
      'Set AI_BASE_URL, AI_MODEL and AI_API_KEY in the environment or in dev/.env.local.',
    );
    return 2;
  }
  let passCount = 0;
  for (const call of SAMPLE_CALLS) {
    const startMs = performance.now();
    const failure = await findFailure(call, endpoint);
    const seconds = ((performance.now() - startMs) / 1000).toFixed(1);
    console.log(
      `${failure ? 'FAIL' : 'pass'}  ${call.contract.name.padEnd(20)}${seconds.padStart(5)} s  ${failure ?? ''}`,
    );
    if (!failure) passCount += 1;
  }
  console.log(`${endpoint.model} passed ${passCount} of ${SAMPLE_CALLS.length} functions.`);
  return passCount === SAMPLE_CALLS.length ? 0 : 1;
}

checkModel().then(exitCode => (process.exitCode = exitCode));
