import { useTranslation } from 'react-i18next';
import Notice from '../../Components/Notice';
import { useStorageNotice } from '../../Hooks/useStorageNotice';

function StorageBanner() {
  const { t } = useTranslation();
  const { storageNotice, dismissStorageNotice } = useStorageNotice();

  return (
    storageNotice && (
      <Notice
        tone="error"
        title={t(`dashboard.storage.${storageNotice}.title`)}
        message={t(`dashboard.storage.${storageNotice}.message`)}
        actionIcon="close"
        onPress={dismissStorageNotice}
      />
    )
  );
}

export default StorageBanner;
