import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function PrivacyScreen() {
  return <ScreenLayout header={<ScreenHeader title="Privacy" />} />;
}

export default PrivacyScreen;
