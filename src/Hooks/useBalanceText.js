import { useTranslation } from 'react-i18next';
import { BalanceStatus } from '../Constants/enums';
import { getBalanceSummary, isLowBalance } from '../Utils/balanceSummary';
import { supportsBalance } from '../Utils/baseUrl';
import { getForecast } from '../Utils/spendForecast';
import { useFormatters } from './useFormatters';

function getStatusKey({ card, credential, snapshot }) {
  if (!supportsBalance(card.providerKind)) {
    return null;
  }
  if (!credential.hasKey) {
    return 'no_key';
  }
  if (!snapshot) {
    return 'never_fetched';
  }
  return snapshot.status === BalanceStatus.OK ? null : snapshot.status;
}

/**
 * A service's formatted balance. amountText and caption ("left of $50.00") are
 * null without an amount; statusText is null while the amount is current.
 */
export function useBalanceText(service) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { card, snapshot, spendRecord } = service;
  const summary = getBalanceSummary(snapshot);
  const statusKey = getStatusKey(service);
  const statusText = statusKey && t(`balance.status.${statusKey}`);

  if (!summary) {
    return { amountText: null, caption: null, statusKey, statusText };
  }

  const forecast = getForecast(spendRecord, snapshot, new Date());
  return {
    amountText: formatAmount(summary.amount, summary.currency),
    caption: t(`balance.caption.${summary.kind}`, {
      limit: formatAmount(summary.limit, summary.currency),
      context: summary.currency ? undefined : 'units',
    }),
    remainingFraction:
      summary.kind === 'limit' ? summary.remainingFraction : null,
    otherAmountTexts: snapshot.otherBalances.map(({ total, currency }) =>
      t('balance.otherBalance', { amount: formatAmount(total, currency) }),
    ),
    forecast,
    isLow: isLowBalance({
      snapshot,
      forecast,
      threshold: card.lowBalanceThreshold,
    }),
    isStale: statusKey !== null,
    statusKey,
    statusText,
  };
}
