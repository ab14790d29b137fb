import type { IncomingMessage, ServerResponse } from 'node:http';

export interface ProviderCall {
  /** The request path after the provider's name. */
  path: string;
  query: URLSearchParams;
  request: IncomingMessage;
  response: ServerResponse;
}

export type ProviderHandler = (call: ProviderCall) => void | Promise<void>;

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}
