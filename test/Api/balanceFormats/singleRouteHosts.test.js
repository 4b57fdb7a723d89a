import { getReading, readRelay } from '../../support/balanceFixtures';

const MOONSHOT_BODY = {
  code: 0,
  data: { available_balance: 12, voucher_balance: 12, cash_balance: -4 },
};

describe.each([
  {
    host: 'api.moonshot.cn',
    path: '/v1/users/me/balance',
    body: MOONSHOT_BODY,
    expected: { currency: 'CNY', total: 12, granted: 12, toppedUp: -4 },
  },
  {
    host: 'api.moonshot.ai',
    path: '/v1/users/me/balance',
    body: MOONSHOT_BODY,
    expected: { currency: 'USD', total: 12 },
  },
  {
    host: 'api.siliconflow.com',
    path: '/v1/user/info',
    body: {
      code: 20000,
      data: { totalBalance: '3', balance: '1', chargeBalance: '2' },
    },
    expected: { currency: 'USD', total: 3, granted: 1, toppedUp: 2 },
  },
  {
    host: 'ai-gateway.vercel.sh',
    path: '/v1/credits',
    body: { balance: '31.20', total_used: '18.80' },
    expected: { currency: 'USD', total: 31.2, used: 18.8 },
  },
  {
    host: 'api.stepfun.com',
    path: '/v1/accounts',
    body: { balance: 44.5, total_cash_balance: 100 },
    expected: { currency: 'CNY', total: 44.5, toppedUp: null },
  },
  {
    host: 'api.novita.ai',
    path: '/v3/user/balance',
    body: { availableBalance: 137500 },
    expected: { currency: 'USD', total: 13.75 },
  },
  {
    host: 'api.xiaomimimo.com',
    path: '/v1/platform/balance',
    body: {
      balance_infos: [
        { currency: 'CNY', total_available: '25.5', frozen_balance: '0.3' },
      ],
    },
    expected: { currency: 'CNY', total: 25.2 },
  },
])('$host', ({ host, path, body, expected }) => {
  const baseUrl = `${host}/prefix/v1`;

  test('is read with one request at its origin', async () => {
    const { reading, paths } = await readRelay(
      { [path]: { body } },
      { baseUrl },
    );
    expect(reading).toMatchObject({ status: 'ok', ...expected });
    expect(paths).toEqual([path]);
  });

  test('gives no amount for an error object', async () => {
    const defaultRoute = { body: { code: 1, data: {} } };
    expect(await getReading({}, { baseUrl, defaultRoute })).toMatchObject({
      reason: 'malformed_response',
      total: null,
    });
  });
});
