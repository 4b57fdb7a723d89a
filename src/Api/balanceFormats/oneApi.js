import { FailureReason } from '../../Constants/enums';
import { BalanceError, settleRequest } from '../balanceError';
import { readExhaustedKey, refineUnlimitedKey } from './newApiToken';
import { readBilling } from './openAiBilling';
import { parseAmount } from './shared/values';

const TRANSIENT_REASONS = [
  FailureReason.RATE_LIMITED,
  FailureReason.SERVER_ERROR,
  FailureReason.TIMEOUT,
  FailureReason.UNREACHABLE,
];

/** Resolves to {settings, error}; settings is null for another kind of server. */
async function readSettings(client) {
  const { value, error } = await settleRequest(
    client.getJsonWithoutKey('/api/status'),
  );
  const isMatch = parseAmount(value?.data?.quota_per_unit) > 0;
  return { settings: isMatch ? value.data : null, error };
}

export async function isOneApiServer(client) {
  return (await readSettings(client)).settings !== null;
}

/**
 * Returns the currency of the billing routes and the raw quota in one unit of
 * it. quotaPerUnit is NaN when it is unknown, which makes conversions null.
 */
function getUnit(settings) {
  const quotaPerUsd = parseAmount(settings.quota_per_unit);
  const legacyType = settings.display_in_currency === true ? 'USD' : 'TOKENS';
  switch (settings.quota_display_type ?? legacyType) {
    case 'USD':
    case 'CUSTOM':
      return { currency: 'USD', quotaPerUnit: quotaPerUsd };
    case 'CNY': {
      const rate = parseAmount(settings.usd_exchange_rate);
      return {
        currency: 'CNY',
        quotaPerUnit: rate > 0 ? quotaPerUsd / rate : NaN,
      };
    }
    case 'TOKENS':
      return { currency: null, quotaPerUnit: 1 };
    default:
      return { currency: null, quotaPerUnit: NaN };
  }
}

/** Resolves a sentinel or a 401 through new-api's token route. */
async function readWithTokenRoute(client, unit, billing) {
  const fields = billing.error
    ? await readExhaustedKey(client, unit, billing.error)
    : await refineUnlimitedKey(client, unit, billing.value);
  return { ...fields, currency: unit.currency };
}

/** one-api and its forks: new-api, one-hub, done-hub and Veloera. */
export const oneApi = {
  id: 'one-api',
  async read(client, { acquireTokenRoute }) {
    // The operator can change the unit, so every refresh reads the settings.
    const [{ settings, error: settingsError }, billing] = await Promise.all([
      readSettings(client),
      settleRequest(readBilling(client)),
    ]);
    if (TRANSIENT_REASONS.includes(settingsError?.reason)) {
      throw settingsError;
    }
    if (!settings) {
      return null;
    }

    const unit = getUnit(settings);
    const isNewApi = 'quota_display_type' in settings;
    const needsTokenRoute =
      isNewApi &&
      (billing.value?.isUnlimited || billing.error?.httpStatus === 401);
    if (needsTokenRoute && acquireTokenRoute()) {
      return readWithTokenRoute(client, unit, billing);
    }

    // The result is partial: the key may be exhausted rather than rejected, or
    // have an account balance.
    const reason = needsTokenRoute ? FailureReason.INTERVAL_SKIPPED : null;
    if (billing.error) {
      throw reason ? new BalanceError(reason) : billing.error;
    }
    return { ...billing.value, currency: unit.currency, reason };
  },
};
