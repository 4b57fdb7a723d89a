import { parseRate } from './money';

/** Maps each of `currencies` to its rate as text, or to '' when it has none. */
export function formatRateTexts(currencies, rates) {
  return Object.fromEntries(
    currencies.map(currency => [currency, String(rates[currency] ?? '')]),
  );
}

/** The inverse of formatRateTexts. A currency without a valid rate is omitted. */
export function parseRateTexts(rateTexts) {
  return Object.fromEntries(
    Object.entries(rateTexts)
      .map(([currency, text]) => [currency, parseRate(text)])
      .filter(([, rate]) => rate !== null),
  );
}
