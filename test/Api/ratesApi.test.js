import { typedExchangeRates } from '../../src/Api/ratesApi';

const settings = {
  lastRatesJson: '{"base":"USD","rates":{"CNY":0.14}}',
  ratesFetchedAt: '2027-01-10T00:00:00.000Z',
};

test('returns the typed rates with their date', () => {
  expect(typedExchangeRates.getRates('USD', settings)).toEqual({
    rates: { CNY: 0.14 },
    fetchedAt: settings.ratesFetchedAt,
  });
});

test('returns null for another base currency', () => {
  expect(typedExchangeRates.getRates('EUR', settings)).toBeNull();
});

test('returns null when no rate was typed', () => {
  expect(
    typedExchangeRates.getRates('USD', { lastRatesJson: null }),
  ).toBeNull();
});
