import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import type { AiScript } from '../controlApi';

const MAX_RECORDED_REQUESTS = 500;

interface CompletionRequest {
  response_format: { json_schema: { name: string } };
  messages: { content: string }[];
}

/** Each function's canned reply is the `createReply` export of `replies/<function name>.ts`. */
async function createDefaultReply({
  response_format,
  messages,
}: CompletionRequest): Promise<unknown> {
  const { name } = response_format.json_schema;
  if (!/^\w+$/.test(name)) throw new Error(`json_schema.name "${name}" is not a function name`);
  const { createReply } = await import(`./replies/${name}.ts`);
  return createReply(JSON.parse(messages[messages.length - 1].content));
}

/** A chat-completions endpoint with canned replies, which tests can override one at a time. */
export function createAiRouter(): Router {
  const scripts: AiScript[] = [];
  let requestBodies: string[] = [];
  const router = Router();

  router.post('/scripts', (request, response) => response.json(scripts.push(request.body)));
  router.post('/requests', (request, response) =>
    response.json(requestBodies.filter(body => body.includes(request.body.match))),
  );
  router.post('/v1/chat/completions', async (request, response) => {
    const body = JSON.stringify(request.body);
    requestBodies = [...requestBodies, body].slice(-MAX_RECORDED_REQUESTS);
    const scriptIndex = scripts.findIndex(({ match }) => body.includes(match));
    const script: Partial<AiScript> = scriptIndex === -1 ? {} : scripts.splice(scriptIndex, 1)[0];

    await sleep(script.delayMs ?? 0);
    if (script.httpStatus)
      return response.status(script.httpStatus).json({ error: { message: 'Scripted failure' } });
    const reply = script.content ?? (await createDefaultReply(request.body));
    const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
    return response.json({
      object: 'chat.completion',
      choices: [
        {
          index: 0,
          finish_reason: script.finishReason ?? 'stop',
          message: { role: 'assistant', content, refusal: script.refusal ?? null },
        },
      ],
    });
  });
  return router;
}
