import { useTranslation } from 'react-i18next';
import SaveFailedNotice from '../../Components/SaveFailedNotice';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useSaveFailure } from '../../Hooks/useSaveFailure';
import AboutSection from './AboutSection';
import DataSection from './DataSection';
import DisplaySection from './DisplaySection';
import HiddenServicesSection from './HiddenServicesSection';
import SubscriptionSection from './SubscriptionSection';

function SettingsScreen() {
  const { t } = useTranslation();
  const { hasSaveFailed, handleSaveResult, dismissSaveFailure } =
    useSaveFailure();

  // The footer keeps the failure in view at any scroll position.
  const failureNotice = hasSaveFailed && (
    <SaveFailedNotice onDismiss={dismissSaveFailure} />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('common.settings')} />}
      footer={failureNotice}
    >
      <SubscriptionSection />
      <DisplaySection onSaveResult={handleSaveResult} />
      <HiddenServicesSection onSaveResult={handleSaveResult} />
      <DataSection onSaveResult={handleSaveResult} />
      <AboutSection />
    </ScreenLayout>
  );
}

export default SettingsScreen;
