import { DEFAULT_CHECK_TIMEOUT_MS } from '../Constants/limits';

export const DEFAULT_SETTINGS = {
  hideIps: false,
  homeCurrency: null,
  lastRatesJson: null,
  ratesFetchedAt: null,
  appearance: 'system',
  language: 'system',
  reminderLeadDays: null,
  refreshOnOpen: true,
};

export const DEFAULT_ENTITLEMENT = {
  active: false,
  inTrial: false,
  expiresAt: null,
  lastVerifiedAt: null,
  wasActive: false,
};

export const DEFAULT_CREDENTIAL = {
  baseUrl: null,
  hasKey: false,
  allowsInsecureHttp: false,
};

export const DEFAULT_CHECK_CONFIG = {
  endpointUrl: '',
  method: 'HEAD',
  timeoutMs: DEFAULT_CHECK_TIMEOUT_MS,
};
