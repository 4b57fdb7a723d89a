import { BalanceStatus } from '../Constants/enums';
import { isLowBalance } from './balanceSummary';
import { listRenewals } from './renewal';
import { getForecast } from './spendForecast';

const RENEWAL_ALERT_DAYS = 3;

function findBalanceAlert(services, now) {
  const monitoredServices = services.filter(
    ({ card, credential }) => card.isVisible && credential.hasKey,
  );
  const rejectedService = monitoredServices.find(
    ({ snapshot }) => snapshot?.status === BalanceStatus.AUTH_ERROR,
  );
  if (rejectedService) {
    return { kind: 'key_rejected', cardId: rejectedService.card.id };
  }
  const lowService = monitoredServices.find(({ card, snapshot, spendRecord }) =>
    isLowBalance({
      snapshot,
      threshold: card.lowBalanceThreshold,
      forecast: getForecast(spendRecord, snapshot, now),
    }),
  );
  return lowService && { kind: 'low_balance', cardId: lowService.card.id };
}

// Includes hidden cards, because their plans are still charged.
function findRenewalAlert(services, today) {
  const renewal = listRenewals(services, today).find(
    ({ days }) => days <= RENEWAL_ALERT_DAYS,
  );
  return (
    renewal && { kind: 'renewal', cardId: renewal.card.id, days: renewal.days }
  );
}

/**
 * Returns the first of: offline, a rejected key, a low balance, the soonest
 * renewal within 3 days; or null. Ties follow the order of `services`.
 */
export function getMostUrgentAlert({ isOnline, services, today, now }) {
  if (!isOnline) {
    return { kind: 'offline' };
  }
  return (
    findBalanceAlert(services, now) ?? findRenewalAlert(services, today) ?? null
  );
}
