export default [
  { name: 'dashboard', query: 'scenario=populated', isMain: true },
  { name: 'dashboard-empty', query: 'scenario=empty', isMain: true },
  { name: 'dashboard-offline', query: 'scenario=populated&offline=1' },
  { name: 'dashboard-lapsed', query: 'scenario=lapsed' },
  { name: 'dashboard-fixed-rates', query: 'scenario=fixed-rates' },
  { name: 'dashboard-relays', query: 'scenario=relays', isFullLength: true },
  {
    name: 'dashboard-extremes',
    query: 'scenario=extremes',
    isMain: true,
    isFullLength: true,
  },
  { name: 'dashboard-many', query: 'scenario=many', isFullLength: true },
  { name: 'dashboard-corrupt-data', query: 'scenario=corrupt-data' },
  { name: 'launch-read-failure', query: 'scenario=read-failure' },
  { name: 'launch-newer-version', query: 'scenario=newer-version' },
];
