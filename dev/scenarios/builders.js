import { createReading } from '../../src/Api/balanceReading';
import { ProviderKind } from '../../src/Constants/enums';
import {
  DEFAULT_CHECK_CONFIG,
  DEFAULT_CREDENTIAL,
  DEFAULT_SETTINGS,
} from '../../src/Storage/defaultRecords';
import { getCheckEndpointUrl, getKeyOrigin } from '../../src/Utils/baseUrl';
import { isIpAddress } from '../../src/Utils/ipAddress';
import { findProvider } from '../../src/Utils/providerCatalog';
import { getHostname, parseHttpUrl } from '../../src/Utils/url';
import { getBillingStatus } from '../fakes/billing';
import { MOCK_URLS } from '../mockProviders/mockUrls';

let idCount = 0;

function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildResult(cardId, endpointUrl, overrides) {
  const host = getHostname(parseHttpUrl(endpointUrl).url);
  return {
    id: createId(),
    cardId,
    startedAt: new Date().toISOString(),
    durationMs: 100,
    outcome: 'ok',
    httpStatus: 200,
    host,
    ip: isIpAddress(host) ? host : null,
    ...overrides,
  };
}

/**
 * Builds the records of one card. `plan`, `snapshot`, `credential`,
 * `checkConfig` and each of `results` (oldest first) are partial records; any
 * other option is a Card field.
 */
export function buildService({
  providerId = 'deepseek',
  baseUrl = providerId === 'relay' ? MOCK_URLS.newApi : null,
  apiKey,
  plan,
  snapshot,
  spendRecord,
  credential,
  checkConfig,
  results = [],
  ...cardOverrides
} = {}) {
  const provider = findProvider(providerId);
  const now = new Date().toISOString();
  const card = {
    id: createId(),
    providerKind: provider.kind,
    providerId,
    name: provider.name ?? `My ${providerId}`,
    iconKey: provider.iconKey,
    colorHex: provider.colorHex,
    isFavorite: false,
    isVisible: true,
    lowBalanceThreshold: null,
    createdAt: now,
    updatedAt: now,
    ...cardOverrides,
  };
  const cardId = card.id;
  const endpointUrl =
    checkConfig?.endpointUrl ??
    (provider.kind === ProviderKind.RELAY
      ? getCheckEndpointUrl(baseUrl)
      : provider.checkEndpointUrl);

  return {
    card,
    plan: plan && {
      cardId,
      presetId: null,
      monthlyPrice: 10,
      currency: 'USD',
      renewalDay: 5,
      ...plan,
    },
    credential: {
      cardId,
      ...DEFAULT_CREDENTIAL,
      baseUrl,
      hasKey: Boolean(apiKey),
      ...credential,
    },
    checkConfig: {
      cardId,
      ...DEFAULT_CHECK_CONFIG,
      endpointUrl: endpointUrl ?? '',
      ...checkConfig,
    },
    snapshot: snapshot && {
      id: createId(),
      cardId,
      fetchedAt: now,
      failedAt: null,
      rawNote: null,
      ...createReading({ currency: 'USD', ...snapshot }),
    },
    spendRecord: spendRecord && { ...spendRecord, cardId },
    results: results.map(result => buildResult(cardId, endpointUrl, result)),
    apiKey,
  };
}

function buildEntitlement(billingState) {
  return {
    ...getBillingStatus(billingState),
    lastVerifiedAt: new Date().toISOString(),
    wasActive: billingState !== 'none',
  };
}

function partitionResults(results) {
  const partitions = {};
  for (const result of results) {
    const utcDate = result.startedAt.slice(0, 10);
    (partitions[`checkResults.${result.cardId}.${utcDate}`] ??= []).push(
      result,
    );
  }
  return partitions;
}

/**
 * Returns the `storageEntries` and `keychainEntries` Maps for the fakes. The
 * cached entitlement matches `billingState` unless `entitlement` overrides it.
 * `rawEntries` maps storage keys to text that replaces the built text.
 */
export function buildStoredData({
  services = [],
  settings,
  billingState = 'none',
  entitlement,
  rawEntries = {},
} = {}) {
  const collectRecords = name =>
    services.flatMap(service => service[name] ?? []);
  const values = {
    schemaVersion: 1,
    cards: collectRecords('card').map((card, sortIndex) => ({
      sortIndex,
      ...card,
    })),
    plans: collectRecords('plan'),
    credentials: collectRecords('credential'),
    checkConfigs: collectRecords('checkConfig'),
    balanceSnapshots: collectRecords('snapshot'),
    spendRecords: collectRecords('spendRecord'),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    entitlement: { ...buildEntitlement(billingState), ...entitlement },
    ...partitionResults(collectRecords('results')),
  };

  return {
    storageEntries: new Map([
      ...Object.keys(values).map(key => [key, JSON.stringify(values[key])]),
      ...Object.entries(rawEntries),
    ]),
    keychainEntries: new Map(
      services
        .filter(service => service.apiKey)
        .map(({ card, credential, apiKey }) => [
          card.id,
          { origin: getKeyOrigin({ ...card, ...credential }), apiKey },
        ]),
    ),
  };
}
