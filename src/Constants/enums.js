export const ProviderKind = {
  DEEPSEEK: 'deepseek',
  RELAY: 'openai_compatible',
  CHECK_ONLY: 'preset_checkonly',
  CUSTOM: 'custom',
};

export const BalanceStatus = {
  OK: 'ok',
  AUTH_ERROR: 'auth_error',
  UNSUPPORTED: 'unsupported',
  NETWORK_ERROR: 'network_error',
};

/** The cause of a BalanceStatus other than OK. */
export const FailureReason = {
  KEY_REJECTED: 'key_rejected',
  KEY_EXPIRED: 'key_expired',
  KEY_EXHAUSTED: 'key_exhausted',
  PAYMENT_REQUIRED: 'payment_required',
  RATE_LIMITED: 'rate_limited',
  SERVER_ERROR: 'server_error',
  BLOCKED: 'blocked',
  MALFORMED_RESPONSE: 'malformed_response',
  RESPONSE_TOO_LARGE: 'response_too_large',
  REDIRECTED: 'redirected',
  TIMEOUT: 'timeout',
  UNREACHABLE: 'unreachable',
  INSECURE_URL: 'insecure_url',
  INVALID_URL: 'invalid_url',
  UNKNOWN_FORMAT: 'unknown_format',
  INTERVAL_SKIPPED: 'interval_skipped',
  OFFLINE: 'offline',
  KEYCHAIN_LOCKED: 'keychain_locked',
};

export const CheckOutcome = {
  OK: 'ok',
  HTTP_ERROR: 'http_error',
  TIMEOUT: 'timeout',
  UNREACHABLE: 'unreachable',
  INVALID_URL: 'invalid_url',
};

export const CHECK_METHODS = ['HEAD', 'GET'];
export const APPEARANCES = ['system', 'light', 'dark'];
export const LANGUAGES = ['system', 'en', 'zh'];
export const REMINDER_LEAD_DAYS = [0, 1, 3, 7];
