export default {
  title: 'Latency',
  locked: 'See 24-hour and 7-day history with Meterdeck Plus.',
  unlock: 'Unlock',
  rangeLabel: 'Time range',
  range: { day: '24 h', week: '7 days' },
  period: { day: '24 hours', week: '7 days' },
  now: 'Now',
  loading: 'Loading history…',
  empty: 'No checks in the last {{period}}.\nRun a check to start the chart.',
  readFailed: "The history couldn't be read. Tap to try again.",
  statistic: { median: 'Median', p95: '95th pct', reachable: 'Reachable' },
  readout: {
    median: 'Median {{durationMs}} ms',
    noResponse: 'No response',
    failures: '{{failureCount}}/{{resultCount}} failed',
  },
  summary:
    'Latency over the last {{period}}. Median {{median}}, 95th percentile {{p95}}, {{reachable}} reachable. Checks: {{resultCount}}. Without a response: {{failureCount}}.',
  summary_noResponse:
    'Latency over the last {{period}}. No check got a response. Checks: {{resultCount}}.',
};
