import {
  createLimitedFetch,
  createRequestLimiter,
} from '../../src/Api/requestLimiter';
import { createBlockedMock, flushPromises } from '../support/promises';

function startTasks(limitRequest, count, getHost, task) {
  return Array.from({ length: count }, (_, index) =>
    limitRequest(getHost(index), task),
  );
}

test.each([
  ['one host', () => 'a.test', 4],
  ['all hosts', index => `${index}.test`, 48],
])('limits concurrent requests to %s', async (_, getHost, expectedCount) => {
  const task = createBlockedMock(() => {});

  startTasks(createRequestLimiter(), 60, getHost, task);
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(expectedCount);
});

test('requests queued for a stalled host do not delay another host', async () => {
  const limitRequest = createRequestLimiter();
  startTasks(limitRequest, 60, () => 'stalled.test', createBlockedMock());

  expect(await limitRequest('b.test', () => 'reply')).toBe('reply');
});

describe('tasks that each send two requests in parallel', () => {
  function startPairs(pairCount) {
    const limitRequest = createRequestLimiter();
    const fetch = createBlockedMock(url => url);
    const replies = startTasks(
      limitRequest,
      pairCount,
      () => 'a.test',
      () => {
        const limitedFetch = createLimitedFetch(fetch, 'a.test', limitRequest);
        return Promise.all([limitedFetch('/first'), limitedFetch('/second')]);
      },
    );
    return { fetch, replies };
  }

  test.each([
    [1, 2],
    [3, 4],
    [6, 4],
  ])('%i tasks have %i requests in flight', async (pairCount, expected) => {
    const { fetch } = startPairs(pairCount);
    await flushPromises();

    expect(fetch).toHaveBeenCalledTimes(expected);
  });

  test('finish with each request sent once when they hold every slot', async () => {
    const { fetch, replies } = startPairs(4);
    fetch.release();

    expect(await Promise.all(replies)).toEqual(
      Array(4).fill(['/first', '/second']),
    );
    await flushPromises();
    expect(fetch).toHaveBeenCalledTimes(8);
  });
});
