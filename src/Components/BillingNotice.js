import { useTranslation } from 'react-i18next';
import Notice from './Notice';

const OUTCOME_TONES = {
  restored: 'success',
  purchased: 'primary',
  pending: 'primary',
  nothing_to_restore: 'primary',
  purchase_failed: 'error',
  restore_failed: 'error',
  manage_failed: 'error',
};

/** Describes an outcome of useBillingActions. */
function BillingNotice({ outcome }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={OUTCOME_TONES[outcome]}
      message={t(`paywall.outcomes.${outcome}`)}
    />
  );
}

export default BillingNotice;
