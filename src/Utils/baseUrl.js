import { ProviderKind } from '../Constants/enums';
import { isLocalHost } from './ipAddress';
import { getHostname, parseHttpUrl } from './url';

const DEEPSEEK_BASE_URL = 'https://api.deepseek.com';

// Removed from the end of the path, in this order.
const PATH_SUFFIXES = [
  /\/+$/,
  /\/(chat\/completions|completions|responses|messages|models|embeddings)$/i,
  /(\/v1(beta)?)+$/i,
  /\/(anthropic|claude|openai|gemini|antigravity)$/i,
];

function getPrefixUrl(url) {
  const prefix = PATH_SUFFIXES.reduce(
    (path, suffix) => path.replace(suffix, ''),
    url.pathname.replace(/\/{2,}/g, '/'),
  );
  return url.origin + prefix;
}

export function supportsBalance(providerKind) {
  return [ProviderKind.DEEPSEEK, ProviderKind.RELAY].includes(providerKind);
}

/** Returns the parsed URL that a card's balance is read from, or null. */
export function getBalanceUrl({ providerKind, baseUrl }) {
  if (!supportsBalance(providerKind)) {
    return null;
  }
  const isDeepSeek = providerKind === ProviderKind.DEEPSEEK;
  return parseHttpUrl(isDeepSeek ? DEEPSEEK_BASE_URL : baseUrl).url ?? null;
}

/** Returns the only origin that a card's key may be sent to, or null. */
export function getKeyOrigin({ providerKind, baseUrl }) {
  return getBalanceUrl({ providerKind, baseUrl })?.origin ?? null;
}

/** Returns the URLs that a relay may be mounted at, most specific first. */
export function getCandidateRoots(url) {
  return [...new Set([getPrefixUrl(url), url.origin])];
}

/** Returns true for http:// on a public host, where a key would be exposed. */
export function isInsecureBaseUrl(baseUrl) {
  const { url } = parseHttpUrl(baseUrl);
  return url?.protocol === 'http:' && !isLocalHost(getHostname(url));
}

/** Returns a relay's default check endpoint, or '' when baseUrl is invalid. */
export function getCheckEndpointUrl(baseUrl) {
  const { url } = parseHttpUrl(baseUrl);
  return url ? `${getPrefixUrl(url)}/v1/models` : '';
}
