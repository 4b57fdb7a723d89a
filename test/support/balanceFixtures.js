import { fetchBalance } from '../../src/Api/balanceApi';
import { ProviderKind } from '../../src/Constants/enums';
import { createFakeFetch } from './fakeFetch';

export const API_KEY = 'inert-key';
export const RELAY_URL = 'https://relay.test';

export const STATUS_PATH = '/api/status';
export const SUBSCRIPTION_PATH = '/v1/dashboard/billing/subscription';
export const USAGE_PATH = '/v1/dashboard/billing/usage';
export const TOKEN_PATH = '/api/usage/token/';
export const UNLIMITED_SENTINEL = 100000000;

export const HTML_PAGE = {
  headers: { 'Content-Type': 'text/html' },
  body: '<!doctype html><title>Relay</title>',
};
export const UNAUTHORIZED = { status: 401, body: { error: { message: 'No' } } };

export function createOneApiRoutes({
  limit = 50,
  usage = 1250,
  settings,
} = {}) {
  const data = {
    quota_per_unit: 500000,
    display_in_currency: true,
    ...settings,
  };
  return {
    [STATUS_PATH]: { body: { data } },
    [SUBSCRIPTION_PATH]: { body: { hard_limit_usd: limit, access_until: 0 } },
    [USAGE_PATH]: { body: { total_usage: usage } },
  };
}

export function createNewApiRoutes({
  displayType = 'USD',
  token,
  ...billing
} = {}) {
  const settings = { quota_display_type: displayType, usd_exchange_rate: 7.2 };
  const data = {
    object: 'token_usage',
    unlimited_quota: true,
    expires_at: 0,
    ...token,
  };
  return {
    ...createOneApiRoutes({ ...billing, settings }),
    [TOKEN_PATH]: { body: { code: true, data } },
  };
}

export function createUnlimitedRoutes(options) {
  return createNewApiRoutes({ limit: UNLIMITED_SENTINEL, ...options });
}

export function createSub2apiRoutes(fields = { balance: 28.4 }) {
  return {
    '/v1/usage': { body: { isValid: true, mode: 'unrestricted', ...fields } },
  };
}

export function createLiteLlmRoutes(info = { spend: 2, max_budget: 10 }) {
  return { '/key/info': { body: { info } } };
}

/** Calls fetchBalance for a relay card; resolves to {reading, requests, paths}. */
export async function readRelay(
  routes,
  { defaultRoute, signal, acquireTokenRoute, ...request } = {},
) {
  const fetch = createFakeFetch(routes, defaultRoute);
  const reading = await fetchBalance(
    {
      providerKind: ProviderKind.RELAY,
      baseUrl: RELAY_URL,
      apiKey: API_KEY,
      ...request,
    },
    { fetch, signal, acquireTokenRoute },
  );
  const { requests } = fetch;
  return { reading, requests, paths: requests.map(({ pathname }) => pathname) };
}

export async function getReading(routes, options) {
  return (await readRelay(routes, options)).reading;
}
