import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function TermsScreen() {
  return <ScreenLayout header={<ScreenHeader title="Terms" />} />;
}

export default TermsScreen;
