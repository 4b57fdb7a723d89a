import { toWholePercent } from '../../src/Utils/percent';

test.each([
  [0, 0],
  [0.001, 1],
  [0.624, 62],
  [0.9999, 99],
  [1, 100],
])('%d is %d percent', (fraction, expectedPercent) => {
  expect(toWholePercent(fraction)).toBe(expectedPercent);
});
