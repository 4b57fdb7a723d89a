import { divideAmount, hasAnyField } from './shared/values';

const UNITS_PER_USD = 10000;

export const novita = {
  id: 'novita',
  hostnames: ['api.novita.ai'],
  async read(client) {
    const body = await client.getJson('/v3/user/balance');
    if (!hasAnyField(body, ['availableBalance'])) {
      return null;
    }
    return {
      currency: 'USD',
      total: divideAmount(body.availableBalance, UNITS_PER_USD),
    };
  },
};
