export default {
  title: 'Meterdeck Plus',
  subtitles: {
    atLimit: "You're using all {{cardLimit}} free cards.",
    overLimit: 'You keep all {{cardCount}} cards. Subscribe to add more.',
    general: 'Keep track of every service you use.',
  },
  benefits: {
    cards: {
      title: 'Unlimited cards',
      detail: 'Every plan, key and relay in one place',
    },
    latency: {
      title: 'Latency history',
      detail: '24-hour and 7-day charts for each card',
    },
    retention: {
      title: 'Your cards stay yours',
      detail: 'Nothing is removed if you cancel',
    },
  },
  durations: {
    day_one: '1 day',
    day_other: '{{count}} days',
    week_one: '1 week',
    week_other: '{{count}} weeks',
    month_one: '1 month',
    month_other: '{{count}} months',
    year_one: '1 year',
    year_other: '{{count}} years',
  },
  // A billing period of one unit, as it reads after "every" or "/".
  units: {
    day: 'day',
    week: 'week',
    month: 'month',
    year: 'year',
  },
  trialOffer: {
    title: '{{trial}} free',
    detail: 'Then renews every {{period}}',
    terms:
      'Free for {{trial}}, then {{price}} every {{period}}. Renews automatically until you cancel in your store settings, at least 24 hours before the trial or period ends.',
  },
  paidOffer: {
    title: 'Starts today',
    detail: 'Renews every {{period}}',
    terms:
      '{{price}} today and then every {{period}}. Renews automatically until you cancel in your store settings, at least 24 hours before the period ends.',
  },
  renewalTerms:
    'The store sets the price for your region. Renews automatically until you cancel in your store settings, at least 24 hours before the period ends.',
  scope:
    "Doesn't include AI subscriptions, API credits or relay fees. Meterdeck works without Plus for up to {{cardLimit}} cards.",
  loadingPrice: 'Loading the price…',
  storeUnreachable: "Couldn't reach the store. Check your connection.",
  subscribe: 'Subscribe',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  activated: 'Meterdeck Plus is active.',
  outcomes: {
    purchased:
      "The store hasn't confirmed your purchase yet. Tap Restore in a moment.",
    pending:
      'Waiting for approval. Plus starts as soon as the store confirms the purchase.',
    restored: 'Your subscription is restored.',
    nothing_to_restore: 'This store account has no subscription to restore.',
    purchase_failed:
      "The purchase didn't finish. Try again, or tap Restore if you were charged.",
    restore_failed:
      "Purchases couldn't be restored. Check your connection and store account, then try again.",
    manage_failed:
      "The store didn't answer. Try again, or open Subscriptions in your store account.",
  },
};
