import { differenceInHours } from 'date-fns/differenceInHours';
import { useSelector } from 'react-redux';
import { selectOrderedCards, selectPlans } from '../Redux/selectors';
import { convertTotals, sumMonthlyTotals } from '../Utils/monthlyTotals';
import { useDependencies } from './useDependencies';
import { useNow } from './useNow';
import { useSettings } from './useSettings';

const RATES_MAX_AGE_HOURS = 24;

function getConversion(totals, homeCurrency, cachedRates, now) {
  const rates = cachedRates?.rates ?? {};
  const isOutdated =
    cachedRates &&
    differenceInHours(now, cachedRates.fetchedAt) >= RATES_MAX_AGE_HOURS;
  return {
    ...convertTotals(totals, homeCurrency, rates),
    homeCurrency,
    rates,
    outdatedRatesDate: isOutdated ? cachedRates.fetchedAt : null,
  };
}

/**
 * The monthly cost per currency, hidden cards included. conversion is null when
 * there is no home currency or nothing to convert; its amount is null while a
 * rate is missing.
 */
export function useMonthlyTotals() {
  const { exchangeRates } = useDependencies();
  const { settings } = useSettings();
  const { homeCurrency } = settings;
  const now = useNow();
  const cards = useSelector(selectOrderedCards);
  const plans = useSelector(selectPlans);

  const totals = sumMonthlyTotals(plans);
  const needsConversion =
    homeCurrency && totals.some(total => total.currency !== homeCurrency);
  const billedCardIds = new Set(plans.map(plan => plan.cardId));

  return {
    totals,
    hiddenPlanCount: cards.filter(
      card => !card.isVisible && billedCardIds.has(card.id),
    ).length,
    conversion: needsConversion
      ? getConversion(
          totals,
          homeCurrency,
          exchangeRates.getRates(homeCurrency, settings),
          now,
        )
      : null,
  };
}
