import { summarizeLimits } from './shared/limits';
import { hasAnyField, parseAmount, parseIsoTime } from './shared/values';

export const liteLlm = {
  id: 'litellm',
  isProbed: true,
  async read(client) {
    const info = (await client.getJson('/key/info'))?.info;
    if (!hasAnyField(info, ['spend', 'max_budget'])) {
      return null;
    }
    const sharedBudget = info.litellm_budget_table;
    // Zero is a real limit.
    const limit = info.max_budget ?? sharedBudget?.max_budget ?? null;
    return {
      currency: 'USD',
      used: parseAmount(info.spend),
      isUnlimited: limit === null,
      expiresAt: parseIsoTime(info.expires),
      ...summarizeLimits([
        {
          periodName: info.budget_duration ?? sharedBudget?.budget_duration,
          limit,
          used: info.spend,
          resetsAt: info.budget_reset_at ?? sharedBudget?.budget_reset_at,
        },
      ]),
    };
  },
};
