import {
  createLiteLlmRoutes,
  createNewApiRoutes,
  createOneApiRoutes,
  createSub2apiRoutes,
  getReading,
  HTML_PAGE,
  readRelay,
  RELAY_URL,
  STATUS_PATH,
  UNAUTHORIZED,
} from '../support/balanceFixtures';

const createFormat = id => ({ id, root: RELAY_URL });
const BILLING_ONLY_ROUTES = {
  ...createOneApiRoutes(),
  [STATUS_PATH]: { status: 404 },
};
const PASS_THROUGH_ROUTES = {
  '/user/balance': { body: { balance_infos: [] } },
};

describe.each([
  ['one-api', createOneApiRoutes(), 3, 3],
  ['sub2api', createSub2apiRoutes(), 2, 1],
  ['openai-billing', BILLING_ONLY_ROUTES, 4, 3],
  ['litellm', createLiteLlmRoutes(), 4, 1],
  ['deepseek', PASS_THROUGH_ROUTES, 5, 1],
])('%s', (id, routes, detectionCount, refreshCount) => {
  test(`is detected in ${detectionCount} requests`, async () => {
    const { reading, paths } = await readRelay(routes, {
      defaultRoute: HTML_PAGE,
    });
    expect(reading.format).toEqual(createFormat(id));
    expect(paths).toHaveLength(detectionCount);
  });

  test(`is refreshed in ${refreshCount} once remembered`, async () => {
    const { reading, paths } = await readRelay(routes, {
      format: createFormat(id),
    });
    expect(reading.status).toBe('ok');
    expect(paths).toHaveLength(refreshCount);
  });

  test('stays remembered when the server answers only HTML', async () => {
    const format = createFormat(id);
    expect(
      await getReading({}, { format, defaultRoute: HTML_PAGE }),
    ).toMatchObject({
      status: 'network_error',
      reason: 'malformed_response',
      format,
    });
  });
});

describe('roots', () => {
  test('a base URL that ends in /v1 never requests /v1/v1', async () => {
    const { paths } = await readRelay({}, { baseUrl: `${RELAY_URL}/v1/` });
    expect(paths).toContain('/v1/usage');
    expect(paths.join()).not.toContain('/v1/v1');
  });

  test('a path prefix is tried first', async () => {
    const routes = {
      '/team/v1/usage': createSub2apiRoutes({ balance: 1 })['/v1/usage'],
      ...createSub2apiRoutes(),
    };
    expect(
      (await getReading(routes, { baseUrl: `${RELAY_URL}/team/v1` })).total,
    ).toBe(1);
  });

  test.each([
    ['serves', HTML_PAGE],
    ['redirects', { ...HTML_PAGE, url: 'https://primary.test/' }],
  ])(
    'a console page that the relay %s falls back to the origin',
    async (_name, defaultRoute) => {
      const reading = await getReading(createNewApiRoutes(), {
        baseUrl: `${RELAY_URL}/console/token?tab=1`,
        defaultRoute,
      });
      expect(reading.format).toEqual(createFormat('one-api'));
    },
  );
});

describe('a remembered format', () => {
  test('is detected again when the server changes', async () => {
    const { reading, paths } = await readRelay(createLiteLlmRoutes(), {
      format: createFormat('sub2api'),
    });
    expect(reading.format.id).toBe('litellm');
    expect(paths).toEqual([...new Set(paths)]);
  });

  test('is forgotten when its route is gone', async () => {
    expect(
      await getReading({}, { format: createFormat('sub2api') }),
    ).toMatchObject({ status: 'unsupported', format: null });
  });

  test('does not retry a rejected key', async () => {
    const { reading, paths } = await readRelay(
      {},
      { format: createFormat('sub2api'), defaultRoute: UNAUTHORIZED },
    );
    expect(reading.status).toBe('auth_error');
    expect(paths).toEqual(['/v1/usage']);
  });

  test('gains a currency when the status route appears', async () => {
    expect(
      await getReading(createOneApiRoutes(), {
        format: createFormat('openai-billing'),
      }),
    ).toMatchObject({ currency: 'USD', format: { id: 'one-api' } });
  });

  test('does not lose its currency to an outage of the status route', async () => {
    const routes = { ...createOneApiRoutes(), [STATUS_PATH]: { status: 502 } };
    expect(
      await getReading(routes, { format: createFormat('one-api') }),
    ).toMatchObject({ reason: 'server_error', used: null });
  });
});

describe('without a match', () => {
  test.each([
    [{ body: { data: [] } }, 'unsupported'],
    [UNAUTHORIZED, 'auth_error'],
    [{ status: 404 }, 'auth_error'],
  ])('a 401 and the model list %j give %s', async (models, status) => {
    const reading = await getReading(
      { '/v1/models': models },
      { defaultRoute: UNAUTHORIZED },
    );
    expect(reading.status).toBe(status);
  });

  test.each([
    HTML_PAGE,
    { status: 404 },
    { status: 405 },
    { body: { balance: 1 } },
  ])('%j on every path is unsupported', async defaultRoute => {
    expect(await getReading({}, { defaultRoute })).toMatchObject({
      status: 'unsupported',
      reason: 'unknown_format',
    });
  });

  test('a network error stops detection', async () => {
    const { paths } = await readRelay({}, { defaultRoute: { status: 502 } });
    expect(paths).toEqual([STATUS_PATH, '/v1/usage']);
  });
});
