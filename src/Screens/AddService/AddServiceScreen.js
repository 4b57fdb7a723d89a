import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function AddServiceScreen() {
  return <ScreenLayout header={<ScreenHeader title="AddService" />} />;
}

export default AddServiceScreen;
