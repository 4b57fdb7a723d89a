/** The exchange rates that the user typed in Settings. */
export const typedExchangeRates = {
  getRates(base, { lastRatesJson, ratesFetchedAt }) {
    if (lastRatesJson === null) {
      return null;
    }
    const table = JSON.parse(lastRatesJson);
    return table.base === base
      ? { rates: table.rates, fetchedAt: ratesFetchedAt }
      : null;
  },
};
