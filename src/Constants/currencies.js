import currencyCodes from 'currency-codes';

// ISO 4217 also lists funds, metals, units of account and test codes.
const NON_CURRENCY_CODES = new Set(
  `BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU
   XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX`.split(/\s+/),
);

// Introduced after the list in currency-codes was published.
const CARIBBEAN_GUILDER = { code: 'XCG', currency: 'Caribbean Guilder' };

/** ISO 4217 currencies as `{ code, name }`, sorted by code. */
export const CURRENCIES = [...currencyCodes.data, CARIBBEAN_GUILDER]
  .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((first, second) => (first.code < second.code ? -1 : 1));
