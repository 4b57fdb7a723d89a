export default {
  title: 'Exchange rates',
  summary: {
    noHomeCurrency: 'Needs a home currency',
    rateCount: '{{rateCount}} rates',
  },
  introduction:
    "Enter what each currency is worth in {{homeCurrency}}. Meterdeck doesn't download rates.",
  savedAt: 'Rates from {{date}}. Save to mark them as current.',
  fieldLabel: '1 {{currency}} in {{homeCurrency}}',
  example: 'Your {{amount}} a month ≈ {{convertedAmount}}',
  missingRate: 'Needed to convert your {{amount}} a month',
  errors: {
    negative: "A rate can't be negative.",
    format: 'Enter a plain number, such as 0.14.',
    decimals: 'Use at most 6 decimal places.',
    too_large: "A rate can't be above 99,999,999.",
    zero: 'A rate must be more than zero.',
    ambiguous:
      'That comma could mean thousands or decimals. Remove it (1350) or add a final zero (1,3500).',
  },
  noHomeCurrency: {
    title: 'Choose a home currency',
    message:
      'Meterdeck then adds up your plans in that currency, with the rates that you enter here.',
    action: 'Choose currency',
  },
  nothingToConvert: {
    title: 'Nothing to convert',
    message:
      'When a plan is priced in a currency other than {{homeCurrency}}, enter its rate here.',
  },
};
