import { TEST_API_KEYS } from '../testApiKeys';
import { ACCOUNTS } from './accounts';
import { MOCK_URLS } from './mockUrls';
import {
  deepSeekRoutes,
  liteLlmRoutes,
  newApiRoutes,
  oneApiRoutes,
  rawUnitRoutes,
  sub2ApiRoutes,
} from './providerRoutes';

const getHostname = url => new URL(url).hostname;

const SERVERS = new Map(
  [
    ['https://api.deepseek.com', 142, deepSeekRoutes],
    ['https://api.anthropic.com', 96, {}],
    [MOCK_URLS.newApi, 318, newApiRoutes],
    [MOCK_URLS.oneApi, 226, oneApiRoutes],
    [MOCK_URLS.rawUnits, 264, rawUnitRoutes],
    [MOCK_URLS.sub2api, 187, sub2ApiRoutes],
    [MOCK_URLS.liteLlm, 121, liteLlmRoutes],
    [MOCK_URLS.literalIp, 12, oneApiRoutes],
    [MOCK_URLS.serverError, 38, {}],
  ].map(([url, latencyMs, routes]) => [
    getHostname(url),
    { latencyMs, routes },
  ]),
);
const DEFAULT_SERVER = { latencyMs: 174, routes: {} };
const COMMON_ROUTES = {
  '/': () => ({ status: 'ok' }),
  '/models': () => ({ object: 'list', data: [] }),
  '/v1/models': () => ({ object: 'list', data: [] }),
};
const PUBLIC_PATHS = ['/', '/api/status'];

const createError = (status, message) => ({
  status,
  body: { error: { message } },
});

function routeRequest(routes, pathname, apiKey) {
  const getBody = routes[pathname] ?? COMMON_ROUTES[pathname];
  if (!getBody) {
    return createError(404, 'No such route');
  }
  if (PUBLIC_PATHS.includes(pathname)) {
    return { status: 200, body: getBody() };
  }
  if (apiKey === TEST_API_KEYS.rateLimited) {
    return createError(429, 'Too many requests');
  }
  return ACCOUNTS.has(apiKey)
    ? { status: 200, body: getBody(ACCOUNTS.get(apiKey)) }
    : createError(401, 'Invalid API key');
}

/**
 * Returns `{ status, text, latencyMs }` for a request to `url`, with status 0
 * for an unreachable host, or `{ isUnresponsive: true }`.
 */
export function getMockReply(url, authorization) {
  const { hostname, pathname } = new URL(url);
  if (hostname === getHostname(MOCK_URLS.unresponsive)) {
    return { isUnresponsive: true };
  }
  if (hostname.endsWith('.invalid')) {
    return { status: 0, text: '', latencyMs: 30 };
  }

  const { latencyMs, routes } = SERVERS.get(hostname) ?? DEFAULT_SERVER;
  const { status, body } =
    hostname === getHostname(MOCK_URLS.serverError)
      ? createError(502, 'Bad gateway')
      : routeRequest(routes, pathname, authorization?.replace('Bearer ', ''));
  return { status, text: JSON.stringify(body), latencyMs };
}
