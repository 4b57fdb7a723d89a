const openRenewals = (page, t) =>
  page.getByRole('button', { name: t('renewals.title'), exact: true }).click();

export default [
  {
    name: 'renewals',
    query: 'scenario=populated',
    steps: openRenewals,
    isMain: true,
  },
  {
    name: 'renewals-by-currency',
    query: 'scenario=extremes',
    steps: openRenewals,
    isMain: true,
    isFullLength: true,
  },
  { name: 'renewals-many', query: 'scenario=many', steps: openRenewals },
  { name: 'renewals-empty', query: 'scenario=empty', steps: openRenewals },
];
