export const Route = {
  DASHBOARD: 'Dashboard',
  ADD_SERVICE: 'AddService',
  /**
   * Params: { providerId, name } for a new card, or { cardId, focus }, where focus
   * scrolls to 'plan', 'credentials' or 'check'.
   */
  CARD_EDITOR: 'CardEditor',
  /** Params: { cardId }. */
  CARD_DETAIL: 'CardDetail',
  /** Params: { nextRoute } opens after success; without it, success goes back. */
  PAYWALL: 'Paywall',
  RENEWALS: 'Renewals',
  SETTINGS: 'Settings',
  EXCHANGE_RATES: 'ExchangeRates',
  REMINDERS: 'Reminders',
  IMPORT_BACKUP: 'ImportBackup',
  TERMS: 'Terms',
  PRIVACY: 'Privacy',
  LICENSES: 'Licenses',
};
