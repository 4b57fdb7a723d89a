import { settleRequest } from '../balanceError';
import { summarizeLimits } from './shared/limits';
import {
  hasAnyField,
  parseAmount,
  parseIsoTime,
  subtractAmounts,
} from './shared/values';

function summarizeKeyLimit(key) {
  const budget = key.effective_budget;
  const effectiveLimit = {
    periodName: budget?.reset_interval,
    limit: budget?.limit_usd,
    used: budget?.spend_usd,
    remaining: budget?.remaining_usd,
    resetsAt: budget?.resets_at,
  };
  // key.usage is lifetime spend, so it says nothing of a periodic limit.
  const keyLimit = {
    periodName: key.limit_reset,
    limit: key.limit,
    remaining: key.limit_remaining,
  };
  return summarizeLimits([effectiveLimit]) ?? summarizeLimits([keyLimit]);
}

export const openRouter = {
  id: 'openrouter',
  hostnames: ['openrouter.ai'],
  async read(client) {
    const [keyBody, creditsResult] = await Promise.all([
      client.getJson('/api/v1/key'),
      // A valid organisation key without admin rights gets 403 here.
      settleRequest(client.getJson('/api/v1/credits')),
    ]);
    const key = keyBody?.data;
    if (!hasAnyField(key, ['limit', 'usage', 'effective_budget'])) {
      return null;
    }
    const credits = creditsResult.value?.data;
    const total = subtractAmounts(credits?.total_credits, credits?.total_usage);
    const limitFields = summarizeKeyLimit(key);
    return {
      currency: 'USD',
      total,
      used: parseAmount(key.usage),
      isUnlimited: key.limit === null && !limitFields && total === null,
      expiresAt: parseIsoTime(key.expires_at),
      ...limitFields,
    };
  },
};
