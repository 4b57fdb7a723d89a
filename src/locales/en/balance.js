export default {
  low: 'Low balance',
  asOf: 'As of {{dateTime}}',
  caption: {
    balance: 'left',
    balance_units: 'units left',
    limit: 'left of {{limit}}',
    limit_units: 'of {{limit}} units left',
    unlimited: 'used · No limit on this key',
    unlimited_units: 'units used · No limit on this key',
    usage: 'used',
    usage_units: 'units used',
  },
  status: {
    no_key: 'Add API key',
    never_fetched: 'Balance not loaded yet',
    auth_error: 'Key rejected',
    unsupported: 'Balance not available',
    network_error: "Couldn't refresh",
  },
  reason: {
    key_rejected: 'Key rejected – check it in Edit',
    key_expired: 'This key has expired.',
    key_exhausted: 'This key has used up its quota.',
    payment_required: 'The provider asks for payment before it will answer.',
    rate_limited: 'Too many requests. Try again in a few minutes.',
    server_error: 'The server had an error. Try again later.',
    blocked: "The server's firewall blocked the request.",
    malformed_response: "The server's reply couldn't be understood.",
    response_too_large: "The server's reply was too large to read.",
    redirected:
      'The server redirects to another address. Use that address as the base URL.',
    timeout: "The server didn't answer within 15 seconds.",
    unreachable: "The server couldn't be reached.",
    insecure_url:
      'The key was not sent, because this address is unencrypted (http).',
    invalid_url: "The base URL isn't a valid address.",
    unknown_format: "This server doesn't report a balance in a known format.",
    interval_skipped:
      'This relay limits balance requests. Try again in five minutes.',
    offline: 'No network.',
    keychain_locked:
      "The keychain couldn't be read. Unlock this phone and try again.",
  },
};
