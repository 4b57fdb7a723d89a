const USD_VALUES = { USD: 1, CNY: 0.14, EUR: 1.1, GBP: 1.25, JPY: 0.007 };

/** Fixed rates between the currencies of USD_VALUES, whatever the settings. */
export function createFakeExchangeRates() {
  const fetchedAt = new Date().toISOString();
  return {
    getRates(base) {
      if (!(base in USD_VALUES)) {
        return null;
      }
      const rates = Object.entries(USD_VALUES)
        .filter(([currency]) => currency !== base)
        .map(([currency, value]) => [currency, value / USD_VALUES[base]]);
      return { rates: Object.fromEntries(rates), fetchedAt };
    },
  };
}
