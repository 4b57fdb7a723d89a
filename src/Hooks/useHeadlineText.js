import { useTranslation } from 'react-i18next';
import { getBalanceSummary } from '../Utils/balanceSummary';
import { capitalize, joinCaptionParts } from '../Utils/text';
import { useBalanceText } from './useBalanceText';
import { useCardText } from './useCardText';
import { useFormatters } from './useFormatters';
import { useIsOnline } from './useIsOnline';

const FORECAST_KEYS = { 0: 'underOneDay', 1: 'oneDay' };

function getForecastText(forecast, currency, t, formatAmount) {
  const { dailySpend, remainingDays } = forecast;
  const amount = formatAmount(dailySpend, currency);
  return t(`cardDetail.forecast.${FORECAST_KEYS[remainingDays] ?? 'days'}`, {
    days: remainingDays,
    dailySpend: currency ? amount : t('cardDetail.units', { amount }),
  });
}

/**
 * The top of Card Detail: { amount } or, for a card with neither a balance nor
 * a price, { title }, with the captions below it.
 */
export function useHeadlineText(service) {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const cardText = useCardText(service);
  const balance = useBalanceText(service);
  const { plan, snapshot } = service;

  if (!balance.amountText) {
    return plan
      ? {
          amount: cardText.headline,
          captions: [`${t('cardDetail.perMonth')} · ${cardText.renewalText}`],
        }
      : { title: cardText.hostText, captions: [cardText.subtitle] };
  }

  const amount = balance.amountText;
  const { kind, currency } = getBalanceSummary(snapshot);
  const isPlainBalance = kind === 'balance' && currency !== null;
  const period = kind === 'limit' && snapshot.limitPeriod;
  const caption = joinCaptionParts([
    isPlainBalance
      ? t('cardDetail.availableBalance')
      : capitalize(balance.caption),
    period && t(`balance.period.${period}`),
    ...balance.otherAmountTexts,
  ]);

  if (balance.isStale || !isOnline) {
    const dateTime = formatDateTime(snapshot.fetchedAt);
    const captions = [t('cardDetail.staleCaption', { caption, dateTime })];
    return { amount, captions, isStale: true };
  }
  if (!balance.forecast) {
    return { amount, captions: [caption] };
  }
  const forecast = getForecastText(balance.forecast, currency, t, formatAmount);
  const isCaptionRedundant =
    isPlainBalance && snapshot.otherBalances.length === 0;
  return {
    amount,
    captions: isCaptionRedundant ? [forecast] : [caption, forecast],
  };
}
