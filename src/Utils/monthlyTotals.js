import currencyCodes from 'currency-codes';
import { toHundredths } from './money';

/** Returns `[{ currency, amount }]`, the currency with the most plans first. */
export function sumMonthlyTotals(plans) {
  const sums = new Map();
  for (const { currency, monthlyPrice } of plans) {
    const sum = sums.get(currency) ?? { currency, hundredths: 0, planCount: 0 };
    sum.hundredths += toHundredths(monthlyPrice);
    sum.planCount += 1;
    sums.set(currency, sum);
  }
  return [...sums.values()]
    .sort((first, second) => second.planCount - first.planCount)
    .map(({ currency, hundredths }) => ({
      currency,
      amount: hundredths / 100,
    }));
}

function roundToMinorUnit(hundredths, currency) {
  return currencyCodes.code(currency)?.digits === 0
    ? Math.round(hundredths / 100)
    : Math.round(hundredths) / 100;
}

/**
 * Sums `totals` in `homeCurrency`. `rates` maps a currency to the value of one
 * unit in `homeCurrency`. The amount is null while any rate is missing.
 */
export function convertTotals(totals, homeCurrency, rates) {
  const allRates = { ...rates, [homeCurrency]: 1 };
  const missingCurrencies = totals
    .map(({ currency }) => currency)
    .filter(currency => !allRates[currency]);
  if (missingCurrencies.length > 0) {
    return { amount: null, missingCurrencies };
  }
  const hundredths = totals.reduce(
    (sum, { currency, amount }) =>
      sum + toHundredths(amount) * allRates[currency],
    0,
  );
  return {
    amount: roundToMinorUnit(hundredths, homeCurrency),
    missingCurrencies,
  };
}
