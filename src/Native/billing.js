import { add } from 'date-fns/add';
import { NativeEventEmitter, NativeModules } from 'react-native';
import { productId } from './billingProduct.json';

// Implemented by StoreBilling.swift and StoreBillingModule.kt.
const { StoreBilling } = NativeModules;
const CHANGE_EVENT = 'storeBillingChanged';

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y|(\d+)M|(?=\d)(?:(\d+)W)?(?:(\d+)D)?)$/;
const DAYS_PER_WEEK = 7;

/** Weeks become days: the stores send 7 days as P1W, and 30 days as P4W2D. */
function parsePeriod(isoPeriod) {
  const match = ISO_PERIOD_PATTERN.exec(isoPeriod);
  if (!match) {
    throw new Error(`Unsupported ISO 8601 period: ${isoPeriod}`);
  }
  const [, years, months, weeks = 0, days = 0] = match;
  if (years) {
    return { value: Number(years), unit: 'year' };
  }
  if (months) {
    return { value: Number(months), unit: 'month' };
  }
  return { value: Number(weeks) * DAYS_PER_WEEK + Number(days), unit: 'day' };
}

/** StoreKit gives the trial's end; Google Play only its start and period. */
function getTrialEndMs({ endsAt, startedAt, period }) {
  if (endsAt) {
    return endsAt;
  }
  const { value, unit } = parsePeriod(period);
  return add(startedAt, { [`${unit}s`]: value }).getTime();
}

async function getStatus() {
  const { active, expiresAt, trial } = await StoreBilling.getStatus(productId);
  return {
    active,
    inTrial: trial ? getTrialEndMs(trial) > Date.now() : false,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
  };
}

async function getOffer() {
  const { price, period, trialPeriod } = await StoreBilling.getOffer(productId);
  return {
    price,
    period: parsePeriod(period),
    trialPeriod: trialPeriod ? parsePeriod(trialPeriod) : null,
  };
}

async function isTrialEligible() {
  // The modules omit trialPeriod for an account that cannot start the trial.
  const [status, offer] = await Promise.all([getStatus(), getOffer()]);
  return { ...status, isEligible: offer.trialPeriod !== null };
}

async function purchase() {
  const purchaseOutcome = await StoreBilling.purchase(productId);
  return { ...(await getStatus()), purchaseOutcome };
}

async function restore() {
  await StoreBilling.syncPurchases();
  return getStatus();
}

async function openManagement() {
  await StoreBilling.openManagement(productId);
  return getStatus();
}

function subscribe(listener) {
  const emitter = new NativeEventEmitter(StoreBilling);
  const subscription = emitter.addListener(CHANGE_EVENT, () => listener());
  return () => subscription.remove();
}

export const billing = {
  getStatus,
  getOffer,
  isTrialEligible,
  purchase,
  restore,
  openManagement,
  subscribe,
};
