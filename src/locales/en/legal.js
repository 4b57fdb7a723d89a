export default {
  privacy: {
    title: 'Privacy',
    summary:
      'The developer collects no data. Meterdeck has no account, server, analytics or advertising.',
    sections: {
      storage: {
        title: 'What is stored',
        body: "Your cards, plans, balances, settings and the last {{retentionDays}} days of connection checks are stored on this phone. Deleting a card deletes its key, balance and checks. An iPhone's own backup may include this data, apart from API keys.",
      },
      keys: {
        title: 'API keys',
        body: "Keys are kept in this phone's secure keychain. A key is sent only to the service that you entered it for, to read its balance. Connection checks never send it.",
      },
      network: {
        title: 'Who the app contacts',
        body: 'Meterdeck contacts the addresses on your cards, and DeepSeek if you add it, when you refresh, test a key or run a check. Unless you turn off “Refresh when opened”, it also does so when it opens and when the network returns. It asks your app store about your subscription. It contacts nobody else. Those services see your IP address, and their own privacy policies apply.',
      },
      purchases: {
        title: 'Purchases',
        body: 'Your app store handles payment. Meterdeck keeps the status and dates of your subscription on this phone, and never sees your payment details.',
      },
      device: {
        title: 'Backups, reminders and the clipboard',
        body: 'An exported backup goes where you save it. It leaves out API keys and is not encrypted. Reminders are scheduled on this phone. The clipboard is read only when you tap Paste.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      "By using Meterdeck you accept these terms and your app store's standard terms for apps.",
    sections: {
      independence: {
        title: 'Independent of providers',
        body: "Meterdeck isn't affiliated with or endorsed by the AI providers it lists. Their names and logos belong to their owners. Use only keys and addresses that you're allowed to use.",
      },
      accuracy: {
        title: 'Figures are a guide',
        body: "Prices, renewal dates and exchange rates are what you select or enter. Balances are what the provider reports, and forecasts are estimates. A connection check shows reachability from this phone and network only; it doesn't show model speed or prove account access. Your provider's own bill is what counts.",
      },
      subscription: {
        title: 'Meterdeck Plus',
        body: "Up to {{cardLimit}} cards, with plans, usage and connection checks, are free. Plus adds unlimited cards and latency history. It doesn't include AI subscriptions, API credits or relay fees.",
      },
      billing: {
        title: 'Billing and cancelling',
        body: 'Your app store charges the price shown when you subscribe, or when your free trial ends if you are eligible for one. Plus renews automatically unless you cancel in your store settings at least 24 hours before the period ends. Deleting the app does not cancel it. Refunds follow the rules of the store. When Plus ends, you keep every card and its data.',
      },
      warranty: {
        title: 'No warranty',
        body: 'Meterdeck is provided as is. As far as the law allows, the developer is not liable for charges, missed renewals or other losses that come from relying on it. Your legal rights as a consumer are not affected.',
      },
    },
  },
  licenses: {
    title: 'Open-source licences',
    introduction:
      'Meterdeck is built with the work below. Tap a name to read its licence.',
  },
};
