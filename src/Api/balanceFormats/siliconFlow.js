import { isObject, parseAmount } from './shared/values';

const SUCCESS_CODE = 20000;

const CURRENCY_BY_HOSTNAME = {
  'api.siliconflow.com': 'USD',
  // This host has retired the route and answers 410.
  'api.siliconflow.cn': 'CNY',
};

export const siliconFlow = {
  id: 'siliconflow',
  hostnames: Object.keys(CURRENCY_BY_HOSTNAME),
  async read(client, { hostname }) {
    const body = await client.getJson('/v1/user/info');
    if (body?.code !== SUCCESS_CODE || !isObject(body.data)) {
      return null;
    }
    return {
      currency: CURRENCY_BY_HOSTNAME[hostname],
      total: parseAmount(body.data.totalBalance),
      granted: parseAmount(body.data.balance),
      toppedUp: parseAmount(body.data.chargeBalance),
    };
  },
};
