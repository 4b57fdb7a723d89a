import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function PaywallScreen() {
  return <ScreenLayout header={<ScreenHeader title="Paywall" />} />;
}

export default PaywallScreen;
