import { isPast } from 'date-fns/isPast';
import { FailureReason } from '../Constants/enums';
import { parseApiKey } from '../Utils/apiKey';
import {
  getBalanceUrl,
  getCandidateRoots,
  isInsecureBaseUrl,
  supportsBalance,
} from '../Utils/baseUrl';
import { detectAndRead } from './balanceDetection';
import { createFailedReading, createReading } from './balanceReading';
import { openSession } from './balanceSession';

function convertToReading({ fields, error, format = null }) {
  if (error) {
    return createFailedReading(error.reason, format);
  }
  // Several servers still answer 200 for an expired key.
  if (fields.expiresAt && isPast(fields.expiresAt)) {
    return createFailedReading(FailureReason.KEY_EXPIRED, format);
  }
  return createReading({ ...fields, format });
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
 *
 * acquireTokenRoute() returns whether new-api's rate-limited token route may be
 * requested now. After false, the reading is partial: its reason is
 * INTERVAL_SKIPPED, and its status is OK unless the billing routes gave 401.
 */
export async function fetchBalance(
  request,
  { fetch, signal, acquireTokenRoute = () => true },
) {
  const url = getBalanceUrl(request);
  const { apiKey, error: keyError } = parseApiKey(request.apiKey);
  const refusalReason = getRefusalReason(request, url, keyError);
  if (refusalReason) {
    return createFailedReading(refusalReason);
  }

  const session = openSession({ fetch, signal, apiKey });
  try {
    const result = await detectAndRead({
      clients: getCandidateRoots(url).map(session.createClient),
      rememberedFormat: request.format,
      context: { hostname: url.hostname, acquireTokenRoute },
    });
    return convertToReading(result);
  } finally {
    session.close();
  }
}
