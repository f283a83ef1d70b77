import type { HttpsError } from 'firebase-functions/https';
import OpenAI, { RateLimitError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { z } from 'zod';
import { createCallableError } from '../callable';

const MODEL_TIMEOUT_MS = 25_000;

export interface ModelEndpoint {
  baseUrl: string;
  model: string;
  apiKey: string;
  timeoutMs?: number;
}

export interface ModelRequest<Reply> {
  name: string;
  systemPrompt: string;
  /** Sent as JSON in the user message, so that user text is data and never part of the prompt. */
  input: unknown;
  /** Must suit strict structured output: an object root with every field required or nullable. */
  replySchema: z.ZodType<Reply>;
}

export function createUnusableReplyError(cause: string): HttpsError {
  return createCallableError(
    'data-loss',
    `The model reply is unusable: ${cause}`,
    "Couldn't make sense of the answer. Please try again.",
  );
}

function toRequestError(error: unknown, signal: AbortSignal): HttpsError {
  if (signal.aborted) {
    return createCallableError(
      'deadline-exceeded',
      'The model request timed out',
      'That took too long. Please try again.',
    );
  }
  if (error instanceof RateLimitError) {
    return createCallableError(
      'resource-exhausted',
      'The model endpoint returned HTTP 429',
      'The assistant is busy. Please try again in a minute.',
    );
  }
  return createCallableError(
    'unavailable',
    'The model request failed',
    "The assistant isn't available right now. Please try again.",
  );
}

export async function requestModelReply<Reply>(
  endpoint: ModelEndpoint,
  request: ModelRequest<Reply>,
): Promise<Reply> {
  // The client would fall back to its vendor's host, sending health data to an unchosen provider.
  if (!endpoint.baseUrl) throw new Error('AI_BASE_URL is empty');
  const client = new OpenAI({
    baseURL: endpoint.baseUrl,
    apiKey: endpoint.apiKey,
    maxRetries: 0,
    logLevel: 'off',
  });
  // The client's own timeout stops at the response headers; a signal also covers the body.
  const signal = AbortSignal.timeout(endpoint.timeoutMs ?? MODEL_TIMEOUT_MS);
  const completion = await client.chat.completions
    .create(
      {
        model: endpoint.model,
        store: false,
        response_format: zodResponseFormat(request.replySchema, request.name),
        messages: [
          { role: 'system', content: request.systemPrompt },
          { role: 'user', content: JSON.stringify(request.input) },
        ],
      },
      { signal },
    )
    .catch(error => {
      throw toRequestError(error, signal);
    });

  const choice = completion.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw createCallableError(
      'failed-precondition',
      'The model refused the request',
      "The assistant can't help with that. Try putting it another way.",
    );
  }
  if (choice?.finish_reason === 'length') throw createUnusableReplyError('finish_reason is length');
  try {
    return request.replySchema.parse(JSON.parse(choice.message.content ?? ''));
  } catch {
    throw createUnusableReplyError('the content does not match replySchema');
  }
}
