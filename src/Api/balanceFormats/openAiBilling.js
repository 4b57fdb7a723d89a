import { BalanceStatus, FailureReason } from '../../Constants/enums';
import { BalanceError, settleRequest } from '../balanceError';
import { summarizeLimits } from './shared/limits';
import {
  divideAmount,
  hasAnyField,
  parseAmount,
  parseEpochSeconds,
} from './shared/values';

const SUBSCRIPTION_PATH = '/v1/dashboard/billing/subscription';
const USAGE_PATH = '/v1/dashboard/billing/usage';
const UNLIMITED_SENTINEL = 100000000;
const USAGE_SCALE = 100;

function isSubscription(body) {
  return (
    hasAnyField(body, ['hard_limit_usd']) ||
    body?.object === 'billing_subscription'
  );
}

/** Reads both billing routes. Despite the `_usd` names, they state no unit. */
export async function readBilling(client) {
  const [subscription, usage] = await Promise.all([
    client.getJson(SUBSCRIPTION_PATH),
    settleRequest(client.getJson(USAGE_PATH)),
  ]);
  if (!isSubscription(subscription)) {
    throw new BalanceError(FailureReason.MALFORMED_RESPONSE);
  }
  if (usage.error) {
    // The subscription route has just accepted the key.
    throw usage.error.status === BalanceStatus.AUTH_ERROR
      ? new BalanceError(FailureReason.UNKNOWN_FORMAT)
      : usage.error;
  }
  if (!hasAnyField(usage.value, ['total_usage'])) {
    throw new BalanceError(FailureReason.MALFORMED_RESPONSE);
  }
  const limit = parseAmount(subscription.hard_limit_usd);
  const used = divideAmount(usage.value.total_usage, USAGE_SCALE);
  const isUnlimited = limit === UNLIMITED_SENTINEL;
  return {
    used,
    isUnlimited,
    expiresAt: parseEpochSeconds(subscription.access_until),
    ...(isUnlimited ? null : summarizeLimits([{ limit, used }])),
  };
}

/** The billing routes of a server without /api/status; the unit is unknown. */
export const openAiBilling = {
  id: 'openai-billing',
  isProbed: true,
  async read(client) {
    // The usage route is not requested from a server of another format.
    const subscription = await client.getJson(SUBSCRIPTION_PATH);
    return isSubscription(subscription) ? readBilling(client) : null;
  },
};
