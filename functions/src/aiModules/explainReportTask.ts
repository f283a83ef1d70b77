import { z } from 'zod';
import { explainReportContract } from '../../../domain/contracts/aiModules';
import { findLabValues, isOutOfRange } from '../../../domain/labs/findLabValues';
import { defineAiTask } from '../ai/aiTask';
import { isDisplayableText, requireParagraphs } from './textChecks';

// There is no `screenRequest`: a report describes bleeding or a dose without asking about either.
export const explainReportTask = defineAiTask({
  contract: explainReportContract,
  prompt: [
    'Explain the medical report in `text` to the patient in plain English. It was read from a photo or PDF and may contain recognition errors.',
    '`tested`: one to five sentences on what was tested or examined, and what that is for.',
    '`meanings`: for each entry of `outOfRange`, its exact `name` and at most 30 words on what such a result can mean in general. Never judge any other number yourself.',
    '`findings`: up to eight abnormal findings that the report states in words, as in a colonoscopy, scan or biopsy, each with its terms explained. Add none of your own, and leave it empty if there are none.',
    '`questions`: two to five questions to ask the doctor.',
  ].join('\n'),
  replySchema: z.object({
    tested: z.array(z.string()),
    meanings: z.array(z.object({ name: z.string(), meaning: z.string() })),
    findings: z.array(z.string()),
    questions: z.array(z.string()),
  }),
  buildModelInput: request => ({
    ...request,
    outOfRange: findLabValues(request.text)
      .filter(isOutOfRange)
      .map(({ name, status }) => ({ name, status })),
  }),
  buildResponse(reply, { text }) {
    const outOfRangeNames = findLabValues(text)
      .filter(isOutOfRange)
      .map(({ name }) => name);
    return {
      tested: requireParagraphs(reply.tested, text),
      meanings: reply.meanings.filter(
        ({ name, meaning }) => outOfRangeNames.includes(name) && isDisplayableText(meaning, text),
      ),
      findings: reply.findings.filter(finding => isDisplayableText(finding, text)),
      questions: requireParagraphs(reply.questions, text),
    };
  },
});
