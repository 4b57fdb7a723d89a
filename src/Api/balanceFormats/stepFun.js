import { hasAnyField, parseAmount } from './shared/values';

export const stepFun = {
  id: 'stepfun',
  hostnames: ['api.stepfun.com'],
  async read(client) {
    const body = await client.getJson('/v1/accounts');
    // The cash and voucher fields are cumulative, not parts of the balance.
    return hasAnyField(body, ['balance'])
      ? { currency: 'CNY', total: parseAmount(body.balance) }
      : null;
  },
};
