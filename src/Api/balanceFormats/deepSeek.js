import { summarizeBalances } from './shared/currencyBalances';
import { isObject, parseAmount, parseCurrency } from './shared/values';

function parseBalance(entry) {
  return {
    currency: parseCurrency(entry.currency),
    total: parseAmount(entry.total_balance),
    granted: parseAmount(entry.granted_balance),
    toppedUp: parseAmount(entry.topped_up_balance),
  };
}

export const deepSeek = {
  id: 'deepseek',
  hostnames: ['api.deepseek.com'],
  // A reverse proxy can forward every path to DeepSeek.
  isProbed: true,
  async read(client) {
    const entries = (await client.getJson('/user/balance'))?.balance_infos;
    return Array.isArray(entries)
      ? summarizeBalances(entries.filter(isObject).map(parseBalance))
      : null;
  },
};
