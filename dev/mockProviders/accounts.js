import { TEST_API_KEYS } from '../testApiKeys';

function createBalanceInfo(currency, granted, toppedUp) {
  return {
    currency,
    total_balance: (granted + toppedUp).toFixed(2),
    granted_balance: granted.toFixed(2),
    topped_up_balance: toppedUp.toFixed(2),
  };
}

const STANDARD_ACCOUNT = {
  balanceInfos: [createBalanceInfo('CNY', 6.4, 80)],
  limit: 50,
  used: 18.8,
};

/** By API key. DeepSeek reports balanceInfos; relays report limit and used. */
export const ACCOUNTS = new Map([
  [TEST_API_KEYS.valid, STANDARD_ACCOUNT],
  [
    TEST_API_KEYS.lowBalance,
    { balanceInfos: [createBalanceInfo('CNY', 0, 3.2)], limit: 50, used: 45.9 },
  ],
  [
    TEST_API_KEYS.largeBalance,
    {
      balanceInfos: [createBalanceInfo('CNY', 234567.89, 1000000)],
      limit: 9999999,
      used: 1234567.89,
    },
  ],
  [
    TEST_API_KEYS.twoCurrencies,
    {
      ...STANDARD_ACCOUNT,
      balanceInfos: [
        createBalanceInfo('CNY', 6.4, 80),
        createBalanceInfo('USD', 0, 12.5),
      ],
    },
  ],
  [TEST_API_KEYS.unlimited, { ...STANDARD_ACCOUNT, limit: null }],
]);
