import { isPast } from 'date-fns/isPast';
import { FailureReason } from '../../Constants/enums';
import { BalanceError, settleRequest } from '../balanceError';
import { summarizeLimits } from './shared/limits';
import { divideAmount, parseEpochSeconds } from './shared/values';

// Without the trailing slash the server redirects.
const TOKEN_PATH = '/api/usage/token/';

/** Resolves to fields of a reading, or null when the route fails. */
async function readToken(client, { quotaPerUnit }) {
  const { value: body } = await settleRequest(client.getJson(TOKEN_PATH));
  if (body?.code !== true || body.data?.object !== 'token_usage') {
    return null;
  }
  const token = body.data;
  const convertQuota = quota => divideAmount(quota, quotaPerUnit);
  const limit = {
    limit: convertQuota(token.total_granted),
    used: convertQuota(token.total_used),
    remaining: convertQuota(token.total_available),
  };
  return {
    total: convertQuota(token.user_quota?.total_available),
    expiresAt: parseEpochSeconds(token.expires_at),
    // The totals of an unlimited key are meaningless, and often negative.
    ...(token.unlimited_quota === false ? summarizeLimits([limit]) : null),
  };
}

/**
 * Completes billing fields that hold the unlimited sentinel: the account balance
 * may be readable, and in raw units the sentinel may be a real limit.
 */
export async function refineUnlimitedKey(client, unit, billingFields) {
  const token = await readToken(client, unit);
  if (!token) {
    return billingFields;
  }
  const isUnlimited = token.total === null && !('quotaLimit' in token);
  const expiresAt = token.expiresAt ?? billingFields.expiresAt;
  return { ...billingFields, ...token, isUnlimited, expiresAt };
}

/**
 * The billing routes answer 401 for an exhausted key too. Resolves to its
 * fields; for any other key, throws.
 */
export async function readExhaustedKey(client, unit, billingError) {
  const token = await readToken(client, unit);
  if (token?.expiresAt && isPast(token.expiresAt)) {
    throw new BalanceError(FailureReason.KEY_EXPIRED);
  }
  if (token?.remaining !== 0) {
    throw billingError;
  }
  return token;
}
