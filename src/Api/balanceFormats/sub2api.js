import { FailureReason } from '../../Constants/enums';
import { BalanceError } from '../balanceError';
import { summarizeLimits } from './shared/limits';
import {
  hasAnyField,
  isObject,
  parseAmount,
  parseIsoTime,
} from './shared/values';

const SUBSCRIPTION_PERIODS = ['daily', 'weekly', 'monthly'];
// Only beside a subscription: in a wallet, -1 is a debt of one dollar.
const UNLIMITED_REMAINING = -1;

function listLimits({ quota, rate_limits: rateLimits, subscription }) {
  const totalLimit = {
    limit: quota?.limit,
    used: quota?.used,
    remaining: quota?.remaining,
  };
  const keyWindows = (Array.isArray(rateLimits) ? rateLimits : [])
    .filter(isObject)
    .map(entry => ({
      periodName: entry.window,
      limit: entry.limit,
      used: entry.used,
      remaining: entry.remaining,
      resetsAt: entry.reset_at,
    }));
  const subscriptionWindows = SUBSCRIPTION_PERIODS.map(periodName => ({
    periodName,
    limit: subscription?.[`${periodName}_limit_usd`],
    used: subscription?.[`${periodName}_usage_usd`],
  }));
  // A null or zero limit means none.
  return [totalLimit, ...keyWindows, ...subscriptionWindows].filter(
    ({ limit }) => parseAmount(limit) > 0,
  );
}

export const sub2api = {
  id: 'sub2api',
  isProbed: true,
  async read(client) {
    const body = await client.getJson('/v1/usage');
    if (
      typeof body?.isValid !== 'boolean' ||
      !hasAnyField(body, ['mode', 'planName'])
    ) {
      return null;
    }
    if (body.status === 'expired') {
      throw new BalanceError(FailureReason.KEY_EXPIRED);
    }
    if (!body.isValid) {
      throw new BalanceError(FailureReason.KEY_REJECTED);
    }
    const total = parseAmount(body.balance);
    const limitFields = summarizeLimits(listLimits(body));
    const hasUnlimitedSubscription =
      isObject(body.subscription) && body.remaining === UNLIMITED_REMAINING;
    return {
      currency: 'USD',
      total,
      used: parseAmount(body.usage?.total?.actual_cost),
      isUnlimited: hasUnlimitedSubscription && !limitFields && total === null,
      expiresAt: parseIsoTime(body.expires_at),
      ...limitFields,
    };
  },
};
