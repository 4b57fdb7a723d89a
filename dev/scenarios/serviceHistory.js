import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { fetchBalance } from '../../src/Api/balanceApi';
import { BalanceStatus, CheckOutcome } from '../../src/Constants/enums';
import { recordSpend } from '../../src/Utils/spendForecast';
import {
  fetchInProcess,
  getMockCheckResult,
} from '../mockProviders/inProcessTransport';
import { buildService } from './builders';

const HISTORY_DAYS = 7;
const LATEST_AGE_MINUTES = 2;
const CHECK_INTERVAL_MINUTES = 70;
const RESULT_COUNT = (HISTORY_DAYS * 24 * 60) / CHECK_INTERVAL_MINUTES;

export const TIMEOUT_RESULT = {
  outcome: CheckOutcome.TIMEOUT,
  durationMs: null,
  httpStatus: null,
};

// By the number of checks before the latest one.
const FAILURES = {
  8: TIMEOUT_RESULT,
  52: { outcome: CheckOutcome.HTTP_ERROR, httpStatus: 502 },
  97: { ...TIMEOUT_RESULT, outcome: CheckOutcome.UNREACHABLE },
};

export const getTimeMinutesAgo = minuteCount =>
  subMinutes(Date.now(), minuteCount).toISOString();

export const getRenewalDayIn = dayCount =>
  addDays(Date.now(), dayCount).getDate();

/** Varies deterministically, with a spike every 31 checks; 1 for the latest. */
function getLatencyFactor(age) {
  const spike = [0.4, 1.1, 0.3][(age % 31) - 11] ?? 0;
  return 1 + 0.08 * Math.sin(age * 1.7) + 0.05 * Math.sin(age * 0.4) + spike;
}

function buildResults(endpointUrl, latestResult) {
  const typicalResult = getMockCheckResult(endpointUrl);
  const { durationMs } = typicalResult;

  return Array.from({ length: RESULT_COUNT }, (_, age) => ({
    ...typicalResult,
    startedAt: getTimeMinutesAgo(
      LATEST_AGE_MINUTES + age * CHECK_INTERVAL_MINUTES,
    ),
    durationMs: durationMs && Math.round(durationMs * getLatencyFactor(age)),
    ...(age === 0 ? latestResult : FAILURES[age]),
  })).reverse();
}

async function fetchSnapshot({ card, credential, apiKey }) {
  const reading = await fetchBalance(
    { providerKind: card.providerKind, baseUrl: credential.baseUrl, apiKey },
    { fetch: fetchInProcess },
  );
  const time = getTimeMinutesAgo(LATEST_AGE_MINUTES);
  return reading.status === BalanceStatus.OK
    ? { ...reading, fetchedAt: time }
    : { ...reading, fetchedAt: null, failedAt: time };
}

function buildSpendRecord(snapshot, dailySpend) {
  const shiftAmount = (amount, delta) =>
    amount === null ? null : amount + delta;
  let record;
  for (let age = HISTORY_DAYS - 2; age >= 0; age -= 1) {
    record = recordSpend(record, {
      ...snapshot,
      fetchedAt: subDays(snapshot.fetchedAt, age).toISOString(),
      total: shiftAmount(snapshot.total, age * dailySpend),
      remaining: shiftAmount(snapshot.remaining, age * dailySpend),
      used: shiftAmount(snapshot.used, -age * dailySpend),
    });
  }
  return record;
}

/**
 * buildService for a card in use: its snapshot is what the mock provider
 * returns for `apiKey`, and it has 7 days of results. `dailySpend` adds a spend
 * record, and `latestResult` overrides the newest result.
 */
export async function buildUsedService({
  dailySpend,
  latestResult,
  ...options
}) {
  const service = buildService(options);
  const { endpointUrl } = service.checkConfig;
  const isFetched = options.apiKey && options.snapshot === undefined;
  const snapshot = isFetched ? await fetchSnapshot(service) : options.snapshot;

  return buildService({
    results: endpointUrl ? buildResults(endpointUrl, latestResult) : [],
    ...options,
    snapshot,
    spendRecord: dailySpend && buildSpendRecord(snapshot, dailySpend),
  });
}
