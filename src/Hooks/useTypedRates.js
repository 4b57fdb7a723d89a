import { useSelector } from 'react-redux';
import { typedExchangeRates } from '../Api/ratesApi';
import { selectPlans } from '../Redux/selectors';
import { sumMonthlyTotals } from '../Utils/monthlyTotals';
import { useSettings } from './useSettings';

/**
 * The exchange rates that the user typed. foreignTotals holds the monthly total
 * of each plan currency other than homeCurrency.
 */
export function useTypedRates() {
  const { settings, saveSettings } = useSettings();
  const plans = useSelector(selectPlans);
  const { homeCurrency } = settings;
  const savedRates = typedExchangeRates.getRates(homeCurrency, settings);

  /** Replaces every rate, because all rates share one date. */
  function saveRates(rates) {
    const hasRates = Object.keys(rates).length > 0;
    return saveSettings({
      lastRatesJson: hasRates
        ? JSON.stringify({ base: homeCurrency, rates })
        : null,
      ratesFetchedAt: hasRates ? new Date().toISOString() : null,
    });
  }

  return {
    homeCurrency,
    foreignTotals: sumMonthlyTotals(plans).filter(
      ({ currency }) => currency !== homeCurrency,
    ),
    rates: savedRates?.rates ?? {},
    savedAt: savedRates?.fetchedAt ?? null,
    saveRates,
  };
}
