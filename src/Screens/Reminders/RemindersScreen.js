import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function RemindersScreen() {
  return <ScreenLayout header={<ScreenHeader title="Reminders" />} />;
}

export default RemindersScreen;
