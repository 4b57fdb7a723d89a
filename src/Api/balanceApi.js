import { isPast } from 'date-fns/isPast';
import { BalanceStatus, FailureReason } from '../Constants/enums';
import { parseApiKey } from '../Utils/apiKey';
import {
  getBalanceUrl,
  getCandidateRoots,
  isInsecureBaseUrl,
  supportsBalance,
} from '../Utils/baseUrl';
import { detectAndRead } from './balanceDetection';
import { BalanceError } from './balanceError';
import { createTokenRouteLimiter } from './balanceFormats/newApiToken';
import { openSession } from './balanceSession';

function createReading(fields) {
  return {
    status: BalanceStatus.OK,
    reason: null,
    currency: null,
    total: null,
    granted: null,
    toppedUp: null,
    quotaLimit: null,
    used: null,
    remaining: null,
    isUnlimited: false,
    limitPeriod: null,
    windows: [],
    otherBalances: [],
    expiresAt: null,
    format: null,
    tokenRouteRequestedAt: null,
    ...fields,
  };
}

function getOutcomeFields({ fields, error }) {
  if (error) {
    return { status: error.status, reason: error.reason };
  }
  // Several servers still answer 200 for an expired key.
  if (fields.expiresAt && isPast(fields.expiresAt)) {
    return getOutcomeFields({
      error: new BalanceError(FailureReason.KEY_EXPIRED),
    });
  }
  return fields;
}

/** Returns the reason that no request may be sent, or null. */
function getRefusalReason({ providerKind, allowsInsecureHttp }, url, keyError) {
  if (!supportsBalance(providerKind) || keyError === 'empty') {
    return FailureReason.UNKNOWN_FORMAT;
  }
  if (!url) {
    return FailureReason.INVALID_URL;
  }
  if (isInsecureBaseUrl(url.origin) && !allowsInsecureHttp) {
    return FailureReason.INSECURE_URL;
  }
  return keyError ? FailureReason.KEY_REJECTED : null;
}

/**
 * Reads a card's balance or quota. Resolves to a reading for every provider or
 * network failure; an aborted signal gives the reason TIMEOUT.
 *
 * request is {providerKind, baseUrl, apiKey} and, optionally:
 * - allowsInsecureHttp: permits http:// on a public host
 * - format: the format of the card's previous reading, which skips detection
 * - tokenRouteRequestedAt: the latest such time of any reading from this host
 *
 * The reason INTERVAL_SKIPPED marks a partial reading, whose status can be OK.
 */
export async function fetchBalance(request, { fetch, signal }) {
  const url = getBalanceUrl(request);
  const { apiKey, error: keyError } = parseApiKey(request.apiKey);
  const refusalReason = getRefusalReason(request, url, keyError);
  if (refusalReason) {
    const error = new BalanceError(refusalReason);
    return createReading(getOutcomeFields({ error }));
  }

  const tokenRouteLimiter = createTokenRouteLimiter(
    request.tokenRouteRequestedAt,
  );
  const session = openSession({ fetch, signal, apiKey });
  try {
    const result = await detectAndRead({
      clients: getCandidateRoots(url).map(session.createClient),
      rememberedFormat: request.format,
      context: { hostname: url.hostname, tokenRouteLimiter },
    });
    return createReading({
      ...getOutcomeFields(result),
      format: result.format ?? null,
      tokenRouteRequestedAt: tokenRouteLimiter.getRequestedAt(),
    });
  } finally {
    session.close();
  }
}
