import type { Contract, ContractRequest, ContractResponse } from '../../domain/contracts/contract';
import type { HealthContext } from '../../domain/contracts/food';
import { runAiTask, type AiTask } from '../../functions/src/ai/aiTask';
import type { ModelEndpoint } from '../../functions/src/ai/modelClient';
import { analyseMenuTask } from '../../functions/src/aiModules/analyseMenuTask';
import { createMealPlanTask } from '../../functions/src/aiModules/createMealPlanTask';
import { createTravelGuideTask } from '../../functions/src/aiModules/createTravelGuideTask';
import { explainReportTask } from '../../functions/src/aiModules/explainReportTask';
import { suggestRestaurantsTask } from '../../functions/src/aiModules/suggestRestaurantsTask';
import { assistantTask } from '../../functions/src/assistant/assistantTask';
import { suggestReframesTask } from '../../functions/src/assistant/suggestReframesTask';
import { caregiverAssistantTask } from '../../functions/src/caregiving/caregiverAssistantTask';
import { rateFoodTask } from '../../functions/src/food/rateFoodTask';
import { suggestMedicinesTask } from '../../functions/src/medicines/suggestMedicinesTask';

export interface SampleCall {
  contract: Contract;
  request: unknown;
  /** Rejects when the reply fails the function's checks, and resolves to whether it is useful. */
  run(endpoint: ModelEndpoint): Promise<boolean>;
}

const CONTEXT: HealthContext = {
  diagnosis: 'crohns',
  flareStatus: 'mild',
  dietType: 'none',
  allergies: ['Peanuts'],
  gutFactors: [],
  medications: ['Azathioprine'],
};

const CAREGIVER_CHAT = { question: 'How can I help on a tiring day?', history: [] };

/** `modelInput` replaces a `buildModelInput` that would read the database. */
function defineSampleCall<Definition extends Contract, Reply>(
  task: AiTask<Definition, Reply>,
  request: ContractRequest<Definition>,
  isUseful: (response: ContractResponse<Definition>) => boolean,
  modelInput?: object,
): SampleCall {
  return {
    contract: task.contract,
    request,
    async run(endpoint) {
      const input = modelInput ?? (await task.buildModelInput?.(request, 'sample-uid'));
      return isUseful(await runAiTask(endpoint, task, request, input));
    },
  };
}

/** One fictional request for each AI function. */
export const SAMPLE_CALLS = [
  defineSampleCall(
    assistantTask,
    { mode: 'general', question: 'How can I cope with fatigue?', history: [], context: CONTEXT },
    ({ screening }) => screening.concern === 'none',
  ),
  defineSampleCall(
    suggestReframesTask,
    {
      situation: 'I cancelled dinner because of cramps',
      feeling: 'guilty',
      thought: 'My friends must be fed up with me',
      traps: [],
      evidenceFor: '',
      evidenceAgainst: 'They suggested another date',
    },
    ({ reframes }) => reframes.length > 0,
  ),
  defineSampleCall(
    rateFoodTask,
    { query: 'chicken korma', context: CONTEXT },
    ({ opinion }) => opinion !== undefined,
  ),
  defineSampleCall(
    createMealPlanTask,
    { likedFoods: ['Salmon', 'Rice', 'Peanut butter'], days: 7, context: CONTEXT },
    ({ content }) => /salmon/i.test(JSON.stringify(content)),
  ),
  defineSampleCall(
    explainReportTask,
    {
      text: 'Haemoglobin 98 g/L 115-165\nAlbumin 41 g/L 35-50\nCRP 24 mg/L <5',
      diagnosis: 'crohns',
    },
    ({ meanings }) => meanings.length === 2,
  ),
  defineSampleCall(
    createTravelGuideTask,
    {
      trip: { destination: 'Tokyo', startDate: '2030-04-01', endDate: '2030-04-14' },
      context: CONTEXT,
    },
    guide => /tokyo|japan/i.test(JSON.stringify(guide)),
  ),
  defineSampleCall(suggestRestaurantsTask, { location: 'London', context: CONTEXT }, ({ city }) =>
    city.includes('London'),
  ),
  defineSampleCall(
    analyseMenuTask,
    { text: 'Chicken satay £7\nGrilled salmon - with rice £16\nLemon sorbet £5' },
    ({ dishes }) => dishes.length === 3,
  ),
  defineSampleCall(suggestMedicinesTask, { query: 'ondans' }, ({ suggestions }) =>
    suggestions.some(({ name }) => /ondansetron/i.test(name)),
  ),
  defineSampleCall(
    caregiverAssistantTask,
    { ...CAREGIVER_CHAT, patientId: '00000000-0000-4000-8000-000000000000' },
    ({ screening }) => screening.concern === 'none',
    { ...CAREGIVER_CHAT, mode: 'caregiver', patient: { diagnosis: 'crohns' } },
  ),
];
