import { ProviderKind } from '../../src/Constants/enums';
import { createI18n } from '../../src/locales/i18n';
import { cardFormSchema } from '../../src/Utils/cardFormSchema';
import {
  createBlankService,
  toCardDraft,
  toFormValues,
} from '../../src/Utils/cardFormValues';
import { findProvider } from '../../src/Utils/providerCatalog';

const ORIGIN = 'https://relay.example.com';
const context = { providerKind: ProviderKind.RELAY, savedKeyOrigin: ORIGIN };
const validValues = {
  ...toFormValues(createBlankService(findProvider('relay'), 'Relay'), 'USD'),
  baseUrl: ORIGIN,
  renewalDay: 5,
};
const translations = ['en', 'zh'].map(createI18n);

const validateValues = changes =>
  cardFormSchema.validate({ ...validValues, ...changes }, { context });

describe('an invalid value has a translated message that names the cause', () => {
  test.each([
    ['name.empty', { name: ' \u200B ' }],
    ['name.too_long', { name: 'x'.repeat(41) }],
    ['price.negative', { price: '-5' }],
    ['price.format', { price: '1e3' }],
    ['price.currency', { price: '€20' }],
    ['price.period', { price: '$200/year' }],
    ['price.decimals', { price: '1.299' }],
    ['price.too_large', { price: '100000' }],
    ['renewalDay.empty', { price: '0', renewalDay: null }],
    ['url.empty', { baseUrl: '', keyAction: 'remove' }],
    ['url.too_long', { endpointUrl: `${ORIGIN}/${'x'.repeat(2048)}` }],
    ['url.whitespace', { endpointUrl: 'example .com' }],
    ['url.scheme', { endpointUrl: 'ftp://example.com' }],
    ['url.credentials', { endpointUrl: 'https://me:secret@example.com' }],
    ['url.host', { endpointUrl: 'https://' }],
    ['url.host_too_long', { endpointUrl: `${'x'.repeat(64)}.com` }],
    ['url.non_ascii_host', { endpointUrl: '例子.com' }],
    ['apiKey.required', { baseUrl: `${ORIGIN}:8443` }],
    ['apiKey.characters', { apiKey: 'two words' }],
    ['apiKey.too_long', { apiKey: 'x'.repeat(4097) }],
    ['threshold.negative', { threshold: '-1' }],
    ['threshold.format', { threshold: 'low' }],
    ['threshold.currency', { threshold: '$5' }],
    ['threshold.decimals', { threshold: '0.001' }],
    ['threshold.too_large', { threshold: '1000000000' }],
    ['timeout.range', { timeout: '' }],
    ['timeout.range', { timeout: '0' }],
    ['timeout.range', { timeout: '61' }],
  ])('%s, case %#', async (message, changes) => {
    await expect(validateValues(changes)).rejects.toMatchObject({ message });
    translations.forEach(i18n =>
      expect(
        i18n.exists(`editor.errors.${message}`, { fallbackLng: false }),
      ).toBe(true),
    );
  });
});

test.each([
  [{ name: '  My \n relay ' }, { card: { name: 'My relay' } }],
  [{ name: '🚀'.repeat(40) }, { card: { name: '🚀'.repeat(40) } }],
  [{ price: ' ' }, { plan: null }],
  [{ price: '0' }, { plan: { monthlyPrice: 0 } }],
  [{ price: '19,99' }, { plan: { monthlyPrice: 19.99 } }],
  [{ price: '１,２９９' }, { plan: { monthlyPrice: 1299 } }],
  [{ threshold: '500,000' }, { card: { lowBalanceThreshold: 500000 } }],
  [{ timeout: '６０ s' }, { checkConfig: { timeoutMs: 60000 } }],
  [{ timeout: '1' }, { checkConfig: { timeoutMs: 1000 } }],
  [{ endpointUrl: ' ' }, { checkConfig: { endpointUrl: '' } }],
  [
    { endpointUrl: 'Example.COM/ping' },
    { checkConfig: { endpointUrl: 'https://example.com/ping' } },
  ],
  [
    { baseUrl: ' RELAY.example.com/v1/?key=secret ' },
    { credential: { baseUrl: `${ORIGIN}/v1` }, apiKey: undefined },
  ],
  [{ allowsInsecureHttp: true }, { credential: { allowsInsecureHttp: false } }],
  [{ apiKey: ' Bearer inert-key\n' }, { apiKey: 'inert-key' }],
  [{ keyAction: 'replace' }, { apiKey: undefined }],
  [{ keyAction: 'remove' }, { apiKey: null }],
])('%j is valid and maps to %j', async (changes, expectedDraft) => {
  const values = await validateValues(changes);

  expect(toCardDraft(values, context)).toMatchObject(expectedDraft);
});
