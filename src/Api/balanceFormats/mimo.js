import { summarizeBalances } from './shared/currencyBalances';
import {
  isObject,
  parseAmount,
  parseCurrency,
  subtractAmounts,
} from './shared/values';

function parseBalance(entry) {
  const frozen = parseAmount(entry.frozen_balance) ?? 0;
  return {
    currency: parseCurrency(entry.currency),
    total: subtractAmounts(entry.total_available, frozen),
    granted: parseAmount(entry.gift_balance),
    toppedUp: parseAmount(entry.cash_balance),
  };
}

export const mimo = {
  id: 'mimo',
  hostnames: ['api.xiaomimimo.com'],
  async read(client) {
    const body = await client.getJson('/v1/platform/balance');
    const entries = body?.balance_infos;
    return Array.isArray(entries)
      ? summarizeBalances(entries.filter(isObject).map(parseBalance))
      : null;
  },
};
