import { pressControl } from '../steps.mjs';

const openRenewals = pressControl('button', 'renewals.title');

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
