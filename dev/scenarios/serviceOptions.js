// Each function returns a list of buildUsedService options.
import { BalanceStatus, FailureReason } from '../../src/Constants/enums';
import { MAX_PRICE } from '../../src/Constants/limits';
import { PROVIDERS } from '../../src/Constants/providers';
import { findPreset } from '../../src/Utils/providerCatalog';
import { MOCK_URLS } from '../mockProviders/mockUrls';
import { TEST_API_KEYS } from '../testApiKeys';
import {
  getRenewalDayIn,
  getTimeMinutesAgo,
  TIMEOUT_RESULT,
} from './serviceHistory';

const MANY_CARD_COUNT = 40;

function createPlan(monthlyPrice, currency, remainingDays) {
  return { monthlyPrice, currency, renewalDay: getRenewalDayIn(remainingDays) };
}

function createPresetPlan(presetId, remainingDays) {
  const { monthlyPrice, currency } = findPreset(presetId);
  return { presetId, ...createPlan(monthlyPrice, currency, remainingDays) };
}

function createRelay(name, baseUrl, overrides) {
  const apiKey = TEST_API_KEYS.valid;
  return { providerId: 'relay', name, baseUrl, apiKey, ...overrides };
}

export const listTypicalServices = () => [
  {
    providerId: 'deepseek',
    isFavorite: true,
    apiKey: TEST_API_KEYS.valid,
    plan: createPlan(10, 'USD', 26),
    dailySpend: 3.6,
  },
  createRelay('Team relay', MOCK_URLS.newApi, {
    isFavorite: true,
    plan: createPlan(99, 'CNY', 8),
    dailySpend: 1.3,
  }),
  { providerId: 'claude', plan: createPresetPlan('claude-pro', 1) },
  {
    providerId: 'openai',
    plan: createPresetPlan('openai-plus', 14),
    latestResult: TIMEOUT_RESULT,
  },
  { providerId: 'cursor', isVisible: false, plan: createPlan(20, 'USD', 19) },
];

export const listRelayServices = () => [
  createRelay('new-api', MOCK_URLS.newApi, { dailySpend: 1.3 }),
  createRelay('one-api', MOCK_URLS.oneApi, { colorHex: '#21709F' }),
  createRelay('sub2api', MOCK_URLS.sub2api, { colorHex: '#0B7D63' }),
  createRelay('LiteLLM', MOCK_URLS.liteLlm, { colorHex: '#B8522F' }),
  createRelay('Unlimited', MOCK_URLS.newApi, {
    apiKey: TEST_API_KEYS.unlimited,
    colorHex: '#0E7480',
  }),
  createRelay('Raw units', MOCK_URLS.rawUnits, { colorHex: '#454B54' }),
  createRelay('Low balance', MOCK_URLS.oneApi, {
    apiKey: TEST_API_KEYS.lowBalance,
    lowBalanceThreshold: 5,
    colorHex: '#96600A',
  }),
  createRelay('Old relay', MOCK_URLS.oneApi, {
    apiKey: TEST_API_KEYS.wrong,
    colorHex: '#C2254F',
  }),
  createRelay('Missing key', MOCK_URLS.oneApi, { apiKey: undefined }),
  createRelay('Stale values', MOCK_URLS.serverError, {
    plan: createPlan(15, 'USD', 8),
    snapshot: {
      status: BalanceStatus.NETWORK_ERROR,
      reason: FailureReason.SERVER_ERROR,
      fetchedAt: getTimeMinutesAgo(20 * 60),
      failedAt: getTimeMinutesAgo(2),
      quotaLimit: 50,
      used: 27.5,
      remaining: 22.5,
    },
  }),
  createRelay('Home relay', MOCK_URLS.literalIp, { colorHex: '#4A7520' }),
  createRelay('Unknown format', 'https://other.example.com'),
  { name: 'Two currencies', apiKey: TEST_API_KEYS.twoCurrencies },
  {
    name: 'Never fetched',
    apiKey: TEST_API_KEYS.valid,
    snapshot: null,
    results: [],
  },
];

export const listExtremeServices = () => [
  {
    name: 'Worldwide Machine Learning Workgroup WWW',
    isFavorite: true,
    apiKey: TEST_API_KEYS.largeBalance,
    plan: createPlan(MAX_PRICE, 'CHF', 27),
    dailySpend: 12345.67,
  },
  createRelay('🚀 团队共享的人工智能中转服务 🧠✨', MOCK_URLS.newApi, {
    apiKey: TEST_API_KEYS.largeBalance,
    colorHex: '#FFFFFF',
    plan: createPlan(MAX_PRICE, 'CNY', 0),
  }),
  {
    providerId: 'claude',
    name: 'Yellow',
    colorHex: '#FFEB3B',
    plan: createPlan(MAX_PRICE, 'USD', 1),
  },
  {
    providerId: 'openai',
    name: 'Black',
    colorHex: '#000000',
    plan: createPlan(0, 'EUR', 3),
    latestResult: { durationMs: 59999 },
  },
  {
    providerId: 'custom',
    name: 'Server 192.168.100.200',
    plan: createPlan(3000, 'JPY', 12),
    checkConfig: {
      endpointUrl: 'http://[2001:db8:85a3:8d3:1319:8a2e:370:7348]:8080/',
    },
  },
  { providerId: 'custom', name: 'X' },
];

export function listManyServices() {
  const providers = PROVIDERS.filter(({ presets }) => presets.length > 0);

  return Array.from({ length: MANY_CARD_COUNT }, (_, index) => {
    const provider = providers[index % providers.length];
    const relay = createRelay(`Relay ${index + 1}`, MOCK_URLS.oneApi);
    const subscription = {
      providerId: provider.id,
      name: `${provider.name} ${index + 1}`,
      plan: createPresetPlan(provider.presets[0].id, (index % 27) + 1),
    };
    return { isFavorite: index < 3, ...(index % 4 ? subscription : relay) };
  });
}
