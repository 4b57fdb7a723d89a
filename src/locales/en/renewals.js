export default {
  title: 'Renewals',
  perMonth: 'Per month',
  perYear: 'Per year',
  ratesFrom: 'Converted with rates from {{date}}',
  nextDays: 'Next {{days}} days',
  showAll: 'Show all {{cardCount}}',
  later: 'Later',
  hidden: 'Hidden',
  empty: {
    title: 'No renewals yet',
    message:
      'Give a card a price and a renewal day, and its next charge appears here.',
    action: 'Back to my cards',
  },
};
