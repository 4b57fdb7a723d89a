import { createReading } from '../../src/Api/balanceReading';

export function createSnapshot(overrides) {
  return createReading({
    cardId: 'card-1',
    fetchedAt: '2027-01-10T00:00:00.000Z',
    currency: 'USD',
    ...overrides,
  });
}
