export default {
  locale: 'en-US',
  appName: 'Meterdeck',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  settings: 'Settings',
  favorite: 'Favourite',
  noNetwork: 'No network',
  saveFailed:
    "This phone's storage couldn't be written, so nothing was changed. Free up some space and try again.",
  discardDialog: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  clearSearch: 'Clear search',
  noMatches: 'Nothing matches that search.',
  perMonth: '/ month',
  tomorrow: 'Tomorrow',
  inDays: 'In {{days}} days',
  dateTime: {
    today: '{{time}}',
    yesterday: 'yesterday {{time}}',
    tomorrow: 'tomorrow {{time}}',
    other: '{{date}}, {{time}}',
  },
  searchCurrencies: 'Search currencies',
  // The currency picker lists these first, in this order.
  currencyNames: {
    USD: 'US dollar',
    CNY: 'Chinese yuan',
    EUR: 'Euro',
    GBP: 'British pound',
    JPY: 'Japanese yen',
    HKD: 'Hong Kong dollar',
    TWD: 'New Taiwan dollar',
    SGD: 'Singapore dollar',
    KRW: 'South Korean won',
    INR: 'Indian rupee',
    CAD: 'Canadian dollar',
    AUD: 'Australian dollar',
  },
  recovery: {
    read_failed: {
      title: "Your cards couldn't be opened",
      message:
        "This phone's storage didn't answer. Nothing has been changed or deleted.",
    },
    newer_version: {
      title: 'Update Meterdeck',
      message:
        'Your cards were saved by a newer version. They are untouched and will open after you update the app.',
    },
    render_failed: {
      title: 'Something went wrong',
      message:
        "This screen couldn't be shown. Your cards and keys are safe on this phone.",
    },
  },
};
