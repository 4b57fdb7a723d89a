import { isObject, parseAmount } from './shared/values';

const CURRENCY_BY_HOSTNAME = {
  'api.moonshot.ai': 'USD',
  'api.moonshot.cn': 'CNY',
};

export const moonshot = {
  id: 'moonshot',
  hostnames: Object.keys(CURRENCY_BY_HOSTNAME),
  async read(client, { hostname }) {
    const body = await client.getJson('/v1/users/me/balance');
    if (body?.code !== 0 || !isObject(body.data)) {
      return null;
    }
    return {
      currency: CURRENCY_BY_HOSTNAME[hostname],
      total: parseAmount(body.data.available_balance),
      granted: parseAmount(body.data.voucher_balance),
      toppedUp: parseAmount(body.data.cash_balance),
    };
  },
};
