import { useTranslation } from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useTypedRates } from '../../Hooks/useTypedRates';
import NoHomeCurrencyState from './NoHomeCurrencyState';
import RatesForm from './RatesForm';

function ExchangeRatesScreen() {
  const { t } = useTranslation();
  const { homeCurrency, foreignTotals } = useTypedRates();
  const header = <ScreenHeader title={t('rates.title')} />;

  if (homeCurrency && foreignTotals.length > 0) {
    return <RatesForm header={header} />;
  }
  return (
    <ScreenLayout header={header}>
      {homeCurrency ? (
        <EmptyState
          icon="check"
          title={t('rates.nothingToConvert.title')}
          message={t('rates.nothingToConvert.message', { homeCurrency })}
        />
      ) : (
        <NoHomeCurrencyState />
      )}
    </ScreenLayout>
  );
}

export default ExchangeRatesScreen;
