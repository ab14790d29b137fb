import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { HOST, PORTS, PROVIDERS_URL } from '../settings';
import { handleAiRequest } from './ai/aiProvider';
import { type ProviderHandler, sendJson } from './http';
import { handleQuotesRequest } from './quotes';
import { handleRatesRequest } from './rates';
import { handleStoresRequest } from './stores';

/** The handler of each provider, by the first segment of the request path. */
const HANDLERS: Record<string, ProviderHandler> = {
  quotes: handleQuotesRequest,
  rates: handleRatesRequest,
  ai: handleAiRequest,
  stores: handleStoresRequest,
};

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const url = new URL(request.url ?? '/', PROVIDERS_URL);
  const [, providerName = '', ...pathSegments] = url.pathname.split('/');
  const handler = HANDLERS[providerName];
  if (!handler) {
    return sendJson(response, 404, { message: `No provider named ${providerName}` });
  }
  try {
    await handler({
      path: `/${pathSegments.join('/')}`,
      query: url.searchParams,
      request,
      response,
    });
  } catch (error) {
    console.error(error);
    response.destroy();
  }
}

/** Starts the server that speaks the wire formats of the outside providers. */
export async function startProviderServer(): Promise<Server> {
  const server = createServer(handleRequest).listen(PORTS.providers, HOST);
  await once(server, 'listening');
  return server;
}
