import { CURRENCIES } from '../Constants/currencies';

const DOLLAR_AND_PESO_CODES = CURRENCIES.filter(({ name }) =>
  /dollar|peso/i.test(name),
).map(({ code }) => code);

/** The ISO 4217 codes that each upper-case sign or word can stand for. */
const SYMBOL_CODES = {
  $: [...DOLLAR_AND_PESO_CODES, 'BRL', 'CVE', 'MOP', 'NIO', 'TOP', 'WST'],
  A$: ['AUD'],
  AU$: ['AUD'],
  C$: ['CAD', 'NIO'],
  CA$: ['CAD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  NT$: ['TWD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  S$: ['SGD'],
  SG$: ['SGD'],
  US$: ['USD'],
  '¥': ['CNY', 'JPY'],
  'CN¥': ['CNY'],
  'JP¥': ['JPY'],
  '£': ['GBP', 'EGP', 'FKP', 'GIP', 'LBP', 'SHP', 'SSP', 'SYP'],
  '€': ['EUR'],
  '฿': ['THB'],
  '₡': ['CRC'],
  '₦': ['NGN'],
  '₩': ['KRW', 'KPW'],
  '₪': ['ILS'],
  '₫': ['VND'],
  '₭': ['LAK'],
  '₮': ['MNT'],
  '₱': ['PHP'],
  '₲': ['PYG'],
  '₴': ['UAH'],
  '₵': ['GHS'],
  '₸': ['KZT'],
  '₹': ['INR'],
  '₺': ['TRY'],
  '₼': ['AZN'],
  '₽': ['RUB'],
  '₾': ['GEL'],
  KR: ['DKK', 'ISK', 'NOK', 'SEK'],
  KČ: ['CZK'],
  RMB: ['CNY'],
  ZŁ: ['PLN'],
  人民币: ['CNY'],
  元: ['CNY', 'HKD', 'MOP', 'SGD', 'TWD'],
  块: ['CNY', 'HKD', 'MOP', 'SGD', 'TWD'],
  美元: ['USD'],
  欧元: ['EUR'],
  日元: ['JPY'],
  港元: ['HKD'],
  円: ['JPY'],
  원: ['KRW'],
};

/** Regular expression source for one currency code, sign or word. */
export const CURRENCY_SYMBOL_PATTERN = `(?:${[
  ...CURRENCIES.map(({ code }) => code),
  ...Object.keys(SYMBOL_CODES).map(symbol => symbol.replace('$', '\\$')),
].join('|')})`;

/** True when `symbol`, in any letter case, can stand for the ISO 4217 `currency`. */
export function isSymbolOfCurrency(symbol, currency) {
  const upperCaseSymbol = symbol.toUpperCase();
  const codes = SYMBOL_CODES[upperCaseSymbol] ?? [upperCaseSymbol];
  return codes.includes(currency);
}
