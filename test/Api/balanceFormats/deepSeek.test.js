import { ProviderKind } from '../../../src/Constants/enums';
import { getReading } from '../../support/balanceFixtures';

function readBalances(entries) {
  return getReading(
    { '/user/balance': { body: { balance_infos: entries } } },
    { providerKind: ProviderKind.DEEPSEEK, baseUrl: null },
  );
}

const createCnyEntry = total => ({ currency: 'CNY', total_balance: total });
const createUsdEntry = total => ({ currency: 'USD', total_balance: total });

test('reads total, granted and topped-up amounts', async () => {
  const entry = {
    ...createCnyEntry('64.35'),
    granted_balance: '4.10',
    topped_up_balance: '60.25',
  };
  expect(await readBalances([entry])).toMatchObject({
    status: 'ok',
    currency: 'CNY',
    total: 64.35,
    granted: 4.1,
    toppedUp: 60.25,
  });
});

test.each([
  ['first', [createUsdEntry('0.00'), createCnyEntry('64.35')]],
  ['last', [createCnyEntry('64.35'), createUsdEntry('0.00')]],
])('ignores a zero USD entry listed %s', async (_position, entries) => {
  expect(await readBalances(entries)).toMatchObject({
    currency: 'CNY',
    total: 64.35,
    otherBalances: [],
  });
});

test('keeps two positive currencies apart, USD first', async () => {
  expect(
    await readBalances([createCnyEntry('64.35'), createUsdEntry('12')]),
  ).toMatchObject({
    currency: 'USD',
    total: 12,
    otherBalances: [{ currency: 'CNY', total: 64.35 }],
  });
});

test('keeps the sign of a negative balance, with a valid key', async () => {
  expect(
    await readBalances([createUsdEntry('0'), createCnyEntry('-3.18')]),
  ).toMatchObject({
    status: 'ok',
    total: -3.18,
  });
});

test.each([[[]], [[createCnyEntry(' ')]], [[createCnyEntry('0x10')]]])(
  'reads %j as null, not zero',
  async entries => {
    expect(await readBalances(entries)).toMatchObject({
      status: 'ok',
      total: null,
    });
  },
);

test('drops a currency that is not a code', async () => {
  const reading = await readBalances([
    { ...createCnyEntry('1'), currency: 'your key' },
  ]);
  expect(reading.currency).toBeNull();
});
