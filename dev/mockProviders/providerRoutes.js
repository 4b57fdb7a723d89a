// A route table maps a path to a function from the account to the JSON body.

const HOUR_MS = 3600000;
const QUOTA_PER_UNIT = 500000;
const UNLIMITED_SENTINEL = 100000000;

const roundAmount = amount => Number(amount.toFixed(2));

function getResetTime(hourCount) {
  const hourStartMs = Date.now() - (Date.now() % HOUR_MS);
  return new Date(hourStartMs + hourCount * HOUR_MS).toISOString();
}

function createQuota(limit, used) {
  return { limit, used, remaining: roundAmount(limit - used) };
}

function createOneApiRoutes(displaySettings) {
  const scale = displaySettings.display_in_currency ? 1 : QUOTA_PER_UNIT;
  return {
    '/api/status': () => ({
      success: true,
      data: { quota_per_unit: QUOTA_PER_UNIT, ...displaySettings },
    }),
    '/v1/dashboard/billing/subscription': ({ limit }) => ({
      object: 'billing_subscription',
      hard_limit_usd: limit === null ? UNLIMITED_SENTINEL : limit * scale,
      access_until: 0,
    }),
    '/v1/dashboard/billing/usage': ({ used }) => ({
      object: 'list',
      total_usage: Math.round(used * scale * 100),
    }),
  };
}

export const deepSeekRoutes = {
  '/user/balance': ({ balanceInfos }) => ({
    is_available: true,
    balance_infos: balanceInfos,
  }),
};

export const oneApiRoutes = createOneApiRoutes({ display_in_currency: true });

export const rawUnitRoutes = createOneApiRoutes({ display_in_currency: false });

export const newApiRoutes = {
  ...createOneApiRoutes({
    display_in_currency: true,
    quota_display_type: 'USD',
    usd_exchange_rate: 7.3,
  }),
  '/api/usage/token/': ({ limit, used }) => ({
    code: true,
    data: {
      object: 'token_usage',
      total_granted: (limit ?? 0) * QUOTA_PER_UNIT,
      total_used: Math.round(used * QUOTA_PER_UNIT),
      total_available: Math.round(((limit ?? 0) - used) * QUOTA_PER_UNIT),
      unlimited_quota: limit === null,
      expires_at: 0,
    },
  }),
};

export const sub2ApiRoutes = {
  '/v1/usage': ({ limit, used }) => ({
    isValid: true,
    unit: 'USD',
    usage: { total: { actual_cost: used } },
    ...(limit === null
      ? { mode: 'unrestricted', remaining: -1, subscription: {} }
      : {
          mode: 'quota_limited',
          status: 'active',
          quota: createQuota(limit, used),
          rate_limits: [
            {
              window: '5h',
              ...createQuota(10, 2.8),
              reset_at: getResetTime(2),
            },
            {
              window: '1d',
              ...createQuota(20, 9.5),
              reset_at: getResetTime(9),
            },
            {
              window: '7d',
              ...createQuota(40, 16.4),
              reset_at: getResetTime(80),
            },
          ],
        }),
  }),
};

export const liteLlmRoutes = {
  '/key/info': ({ limit, used }) => ({
    info: {
      spend: used,
      max_budget: limit,
      budget_duration: '30d',
      budget_reset_at: getResetTime(12 * 24),
      expires: null,
      litellm_budget_table: null,
    },
  }),
};
