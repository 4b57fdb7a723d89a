export default {
  subscription: {
    free: { badge: 'Free', detail: 'Get unlimited cards' },
    trial: {
      badge: 'Trial',
      detail: 'Unlimited cards and charts',
      datedDetail: 'Free until {{date}}',
    },
    active: {
      badge: 'Active',
      detail: 'Unlimited cards and charts',
      datedDetail: 'This period ends {{date}}',
    },
    expired: { badge: 'Expired', detail: 'Your cards are kept' },
  },
  restorePurchases: 'Restore purchases',
  manageSubscription: 'Manage subscription',
  display: 'Display',
  hideIps: 'Hide IP addresses',
  hideIpsDetail: 'On every screen',
  homeCurrency: 'Home currency',
  homeCurrencyDetail: 'Adds a converted total',
  off: 'Off',
  clearRates: {
    title: 'Change home currency?',
    message:
      'Your exchange rates convert into {{homeCurrency}}. Choosing another currency, or Off, clears them.',
    confirm: 'Continue',
  },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', en: 'English', zh: '简体中文' },
  hidden: {
    title: 'Hidden services',
    show: 'Show on dashboard',
    shown: 'Back on the dashboard',
    openLabel: 'Open {{name}}',
    switchLabel: 'Show {{name}} on dashboard',
    emptyTitle: 'No hidden services',
    emptyDetail: 'Cards that you hide in Edit appear here',
  },
  about: 'About',
  version: 'Version',
  disclaimer:
    'Meterdeck is independent of the AI providers it lists. Your cards and keys stay on this phone, and the developer collects no data.',
};
