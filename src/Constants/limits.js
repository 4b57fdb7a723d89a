export const FREE_CARD_LIMIT = 3;

export const MAX_NAME_LENGTH = 40;
export const MAX_PRICE = 99999.99;
export const MAX_RENEWAL_DAY = 31;
export const MAX_URL_LENGTH = 2048;
export const MAX_HOST_LENGTH = 253;
export const MAX_API_KEY_LENGTH = 4096;

export const MIN_CHECK_TIMEOUT_MS = 1000;
export const MAX_CHECK_TIMEOUT_MS = 60000;
export const DEFAULT_CHECK_TIMEOUT_MS = 10000;

export const RECENT_RESULT_COUNT = 10;
export const RESULT_RETENTION_DAYS = 30;
