/** Keys that only the mock providers accept. Any other key gets a 401. */
export const TEST_API_KEYS = {
  valid: 'sk-test-valid',
  lowBalance: 'sk-test-low-balance',
  largeBalance: 'sk-test-large-balance',
  twoCurrencies: 'sk-test-two-currencies',
  unlimited: 'sk-test-unlimited',
  rateLimited: 'sk-test-rate-limited',
  wrong: 'sk-test-wrong',
};
