import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function SettingsScreen() {
  return <ScreenLayout header={<ScreenHeader title="Settings" />} />;
}

export default SettingsScreen;
