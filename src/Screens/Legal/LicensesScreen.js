import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function LicensesScreen() {
  return <ScreenLayout header={<ScreenHeader title="Licenses" />} />;
}

export default LicensesScreen;
