export function createSnapshot(overrides) {
  return {
    cardId: 'card-1',
    fetchedAt: '2027-01-10T00:00:00.000Z',
    status: 'ok',
    currency: 'USD',
    total: null,
    granted: null,
    toppedUp: null,
    quotaLimit: null,
    used: null,
    remaining: null,
    isUnlimited: false,
    limitPeriod: null,
    windows: [],
    ...overrides,
  };
}
