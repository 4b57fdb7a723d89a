import { hasAnyField, parseAmount } from './shared/values';

export const vercel = {
  id: 'vercel',
  hostnames: ['ai-gateway.vercel.sh'],
  async read(client) {
    const body = await client.getJson('/v1/credits');
    if (!hasAnyField(body, ['balance', 'total_used'])) {
      return null;
    }
    return {
      currency: 'USD',
      total: parseAmount(body.balance),
      used: parseAmount(body.total_used),
    };
  },
};
