import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function ExchangeRatesScreen() {
  return <ScreenLayout header={<ScreenHeader title="ExchangeRates" />} />;
}

export default ExchangeRatesScreen;
