import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../Components/ListRow';
import { useFormatters } from '../../Hooks/useFormatters';
import { useTypedRates } from '../../Hooks/useTypedRates';
import { Route } from '../../Navigations/routes';

function ExchangeRatesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { homeCurrency, foreignTotals, rates, savedAt } = useTypedRates();

  function getSummary() {
    if (!homeCurrency) {
      return t('rates.summary.noHomeCurrency');
    }
    const currencies = foreignTotals.map(({ currency }) => currency);
    if (currencies.length === 0) {
      return t('rates.nothingToConvert.title');
    }
    const missingCurrencies = currencies.filter(currency => !rates[currency]);
    if (missingCurrencies.length > 0) {
      return t('dashboard.addRates', {
        currencies: missingCurrencies.join(', '),
      });
    }
    const [firstCurrency] = currencies;
    const description =
      currencies.length === 1
        ? `1 ${firstCurrency} = ${rates[firstCurrency]} ${homeCurrency}`
        : t('rates.summary.rateCount', { rateCount: currencies.length });
    return `${description} · ${formatDate(savedAt)}`;
  }

  return (
    <ListRow
      icon="calculate"
      title={t('rates.title')}
      subtitle={getSummary()}
      onPress={() => navigation.navigate(Route.EXCHANGE_RATES)}
    />
  );
}

export default ExchangeRatesRow;
