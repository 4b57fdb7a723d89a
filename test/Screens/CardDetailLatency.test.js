import { act, fireEvent, screen } from '@testing-library/react-native';
import { TIMEOUT_RESULT } from '../../dev/scenarios/serviceHistory';
import {
  getTileValues,
  getTimeHoursAgo,
  renderCardDetail,
} from '../support/cardDetail';
import { openCard, pressButton, pressControl } from '../support/userActions';

// With the side insets, the time axis is 240 wide: 10 for each of 24 hours.
const PLOT_WIDTH = 254;

const createResult = (hourCount, fields) => ({
  startedAt: getTimeHoursAgo(hourCount),
  ...fields,
});
const getStatistics = () => getTileValues('Median', '95th pct', 'Reachable');
const listPoints = () => screen.queryAllByTestId('latency-point');
const renderHistory = results =>
  renderCardDetail({ results }, { billingState: 'active' });

function firePlotEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('latency-plot'), eventName, { nativeEvent });
}

async function renderChart(results) {
  const app = await renderHistory(results);
  firePlotEvent('layout', { layout: { width: PLOT_WIDTH } });
  return app;
}

test('a free user unlocks the chart and returns to the card', async () => {
  await renderCardDetail({ results: [createResult(1)] });
  expect(screen.queryByText('Median')).toBeNull();

  await pressButton('Unlock');
  await pressButton('Subscribe');

  expect(getStatistics()).toEqual(['100 ms', '100 ms', '100%']);
});

test('locks the chart when the subscription lapses', async () => {
  const { billing } = await renderHistory([createResult(1)]);
  await act(async () => billing.changeState('lapsed'));
  expect(
    await screen.findByRole('button', { name: 'Unlock' }),
  ).toBeOnTheScreen();
});

test('starts empty and shows the first result when it arrives', async () => {
  await renderHistory([]);
  expect(screen.getByText(/^No checks in the last 24 hours/)).toBeOnTheScreen();
  expect(getStatistics()).toEqual(['—', '—', '—']);

  await pressButton('Run check');

  expect(getStatistics()).toEqual(['142 ms', '142 ms', '100%']);
  expect(screen.getByText('142 ms · 09:41')).toBeOnTheScreen();
});

test('positions points by their time', async () => {
  await renderChart([createResult(18), createResult(17), createResult(6)]);
  expect(listPoints().map(point => Math.round(point.props.cx))).toEqual([
    67, 77, 187,
  ]);
});

test('marks a failure and breaks the line instead of drawing 0 ms', async () => {
  await renderChart([
    createResult(9),
    createResult(6, TIMEOUT_RESULT),
    createResult(3),
  ]);
  expect(listPoints()).toHaveLength(2);
  expect(screen.getAllByTestId('latency-failure')).toHaveLength(1);
  expect(screen.getByTestId('latency-line').props.d.match(/M/g)).toHaveLength(
    2,
  );
});

test('draws no line when every check failed', async () => {
  await renderChart([createResult(6, TIMEOUT_RESULT)]);
  expect(screen.queryByTestId('latency-line')).toBeNull();
  expect(getStatistics()).toEqual(['—', '—', '0%']);
  expect(screen.getByLabelText(/No check got a response/)).toBeOnTheScreen();
});

test('reads the nearest value on touch and drag', async () => {
  await renderChart([
    createResult(18, { durationMs: 305 }),
    createResult(6, TIMEOUT_RESULT),
    createResult(1),
  ]);

  firePlotEvent('responderGrant', { locationX: 50 });
  expect(screen.getByText('305 ms · yesterday 15:41')).toBeOnTheScreen();

  firePlotEvent('responderMove', { locationX: 180 });
  expect(screen.getByText('No response · 03:41')).toBeOnTheScreen();
});

test('summarizes the selected range for screen readers', async () => {
  await renderHistory([
    createResult(200),
    createResult(100, TIMEOUT_RESULT),
    createResult(50, { durationMs: 300 }),
    createResult(1),
  ]);

  await pressControl('radio', '7 days');

  expect(
    screen.getByRole('img', {
      name: 'Latency over the last 7 days. Median 200 ms, 95th percentile 300 ms, 67% reachable. Checks: 3. Without a response: 1.',
    }),
  ).toBeOnTheScreen();
});

test('draws 5,000 results as at most 49 points', async () => {
  await renderChart(
    Array.from({ length: 5000 }, (_, age) =>
      createResult(age / 30, { durationMs: 1 + (age % 100) }),
    ).reverse(),
  );
  await pressControl('radio', '7 days');

  expect(listPoints()).not.toHaveLength(0);
  expect(listPoints().length).toBeLessThanOrEqual(49);
  expect(getStatistics()).toEqual(['51 ms', '95 ms', '100%']);
});

describe('storage', () => {
  const results = Array.from({ length: 20 * 24 }, (_, age) =>
    createResult(age / 2),
  ).reverse();

  test('reads only the days of the shown range', async () => {
    const { storage } = await renderHistory(results);
    await pressButton('Back');
    const getMany = jest.spyOn(storage, 'getMany');

    await openCard('Work');

    expect(getMany.mock.calls.flat(2)).toHaveLength(2);
  });

  test('offers a retry after a failed read', async () => {
    const { storage } = await renderHistory(results);
    storage.failOn('getMany');
    await pressControl('radio', '7 days');
    expect(getStatistics()).toEqual(['—', '—', '—']);

    storage.clearFailures();
    await pressButton(/^The history couldn't be read/);

    expect(getStatistics()).toEqual(['100 ms', '100 ms', '100%']);
  });

  test('shows a loading state until the read ends', async () => {
    const { storage } = await renderHistory(results);
    await pressButton('Back');
    jest.spyOn(storage, 'getMany').mockReturnValue(new Promise(() => {}));

    await openCard('Work');

    expect(screen.getByText('Loading history…')).toBeOnTheScreen();
  });
});
