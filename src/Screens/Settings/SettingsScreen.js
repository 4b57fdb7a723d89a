import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../Components/Notice';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import AboutSection from './AboutSection';
import DataSection from './DataSection';
import DisplaySection from './DisplaySection';
import HiddenServicesSection from './HiddenServicesSection';
import SubscriptionSection from './SubscriptionSection';

function SettingsScreen() {
  const { t } = useTranslation();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const handleSaveResult = ({ error }) => setHasSaveFailed(Boolean(error));

  // The footer keeps the failure in view at any scroll position.
  const failureNotice = hasSaveFailed && (
    <Notice
      tone="error"
      message={t('common.saveFailed')}
      actionIcon="close"
      onPress={() => setHasSaveFailed(false)}
    />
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
