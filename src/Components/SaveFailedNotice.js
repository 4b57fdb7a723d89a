import { useTranslation } from 'react-i18next';
import Notice from './Notice';

/** Reports a failed storage write. Pressing it calls the optional onDismiss. */
function SaveFailedNotice({ onDismiss }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="error"
      message={t('common.saveFailed')}
      actionIcon="close"
      onPress={onDismiss}
    />
  );
}

export default SaveFailedNotice;
