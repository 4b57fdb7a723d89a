import fc from 'fast-check';
import { convertTotals, sumMonthlyTotals } from '../../src/Utils/monthlyTotals';

const TOTALS = [
  { currency: 'USD', amount: 50 },
  { currency: 'CNY', amount: 99 },
];

test('sums per currency, the currency with the most plans first', () => {
  const plans = [
    { currency: 'CNY', monthlyPrice: 99 },
    { currency: 'USD', monthlyPrice: 20 },
    { currency: 'USD', monthlyPrice: 30 },
  ];
  expect(sumMonthlyTotals(plans)).toEqual(TOTALS);
});

test('sums any prices without floating-point error', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 9999999 }), {
        minLength: 1,
        maxLength: 100,
      }),
      prices => {
        const plans = prices.map(hundredths => ({
          currency: 'USD',
          monthlyPrice: hundredths / 100,
        }));
        const amount = prices.reduce((sum, price) => sum + price) / 100;
        expect(sumMonthlyTotals(plans)).toEqual([{ currency: 'USD', amount }]);
      },
    ),
    { seed: 1 },
  );
});

test('converts to the home currency', () => {
  expect(convertTotals(TOTALS, 'USD', { CNY: 0.14 })).toEqual({
    amount: 63.86,
    missingCurrencies: [],
  });
});

test('rounds to whole units in a zero-decimal home currency', () => {
  expect(convertTotals(TOTALS, 'JPY', { USD: 150.25, CNY: 21.1 }).amount).toBe(
    9601,
  );
});

test('gives no amount and lists the currencies that lack a rate', () => {
  expect(convertTotals(TOTALS, 'EUR', { USD: 0.9 })).toEqual({
    amount: null,
    missingCurrencies: ['CNY'],
  });
});
