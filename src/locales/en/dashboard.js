export default {
  addService: 'Add a service',
  monthlyTotal: 'Monthly total',
  includesHidden: 'includes {{hiddenPlanCount}} hidden',
  convertedTotal: '≈ {{amount}} in {{currency}}',
  ratesFrom: 'rates from {{date}}',
  addRates: 'Add a rate for {{currencies}}',
  monthlyPlan: 'Monthly plan',
  apiCredit: 'API credit',
  noPlan: 'No plan',
  noEndpoint: 'No endpoint to check',
  renewsTomorrow: 'Renews tomorrow',
  renewsInDays: 'Renews in {{days}} days',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Position {{position}} of {{total}}',
  reorderFailed: "The new order wasn't saved",
  alert: {
    offlineTitle: 'No network.',
    offline: 'Showing saved data.',
    keyRejected: 'rejected its API key',
    lowBalance: 'is running low · {{amount}} left',
    renewsTomorrow: 'renews tomorrow · {{price}}',
    renewsInDays: 'renews in {{days}} days · {{price}}',
  },
  storage: {
    corrupt_data: {
      title: 'Some saved data was damaged.',
      message:
        'Everything readable is shown, and a copy of the rest is kept on this phone.',
    },
    write_failed: {
      title: "The latest readings aren't saved yet.",
      message: 'Free up some space on this phone. Meterdeck will try again.',
    },
  },
  empty: {
    title: 'Add your first service',
    message:
      'See what your AI plans cost, when they renew, how much credit is left and whether you can reach them.',
    privacyNote: "No account. Keys stay in this phone's keychain.",
  },
  allHidden: {
    title: 'All your services are hidden',
    message: 'They still count toward your monthly total.',
    action: 'Show them in Settings',
  },
};
