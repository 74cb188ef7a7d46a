import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { LanguageModelSettings } from '../src/summaries/languageModel/languageModelSettings.ts';

export const DEFAULT_COMPLETION_TEXT =
  '## What stands out\n\nThis text is from the language model.';

export interface ChatRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { role: string; content: string }[] };
}

type ResponseHandler = (response: ServerResponse) => void | Promise<void>;

export interface LanguageModelServer {
  settings: LanguageModelSettings;
  /** Every request received, oldest first. */
  requests: ChatRequest[];
  /** Queues the answer to one request. Without one, a request gets `DEFAULT_COMPLETION_TEXT`. */
  respondWith: (handler: ResponseHandler) => void;
  close: () => Promise<void>;
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Sends a `chat.completion` object. */
export function sendCompletion(
  response: ServerResponse,
  content: string | null,
  { finishReason = 'stop', refusal }: { finishReason?: string; refusal?: string } = {},
): void {
  const message = { role: 'assistant', content, refusal: refusal ?? null };
  sendJson(response, 200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'test-model',
    choices: [{ index: 0, message, logprobs: null, finish_reason: finishReason }],
  });
}

/** Serves `POST /v1/chat/completions` of the OpenAI protocol on loopback. It runs no model. */
export async function startLanguageModelServer(): Promise<LanguageModelServer> {
  const requests: ChatRequest[] = [];
  const handlers: ResponseHandler[] = [];

  const server = createServer((request, response) => {
    const { method, url: path = '', headers } = request;
    if (method !== 'POST' || path !== '/v1/chat/completions') {
      sendJson(response, 404, { error: { message: 'Not found', type: 'invalid_request_error' } });
      return;
    }
    void json(request).then(async (body) => {
      requests.push({ path, headers, body: body as ChatRequest['body'] });
      const handler = handlers.shift();
      if (handler === undefined) sendCompletion(response, DEFAULT_COMPLETION_TEXT);
      else await handler(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    settings: { baseUrl: `http://127.0.0.1:${port}/v1`, model: 'test-model' },
    requests,
    respondWith: (handler) => void handlers.push(handler),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
