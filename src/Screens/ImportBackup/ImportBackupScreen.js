import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';

function ImportBackupScreen() {
  return <ScreenLayout header={<ScreenHeader title="ImportBackup" />} />;
}

export default ImportBackupScreen;
