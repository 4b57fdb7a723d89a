export default {
  duration: '{{durationMs}} ms',
  outcome: {
    ok: 'Reachable',
    http_error: 'Server error',
    timeout: 'Timed out',
    unreachable: 'Unreachable',
    invalid_url: 'Invalid URL',
  },
};
