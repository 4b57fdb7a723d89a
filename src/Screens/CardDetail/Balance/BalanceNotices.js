import { useTranslation } from 'react-i18next';
import Notice from '../../../Components/Notice';
import { BalanceStatus, FailureReason } from '../../../Constants/enums';
import { useIsOnline } from '../../../Hooks/useIsOnline';

/** A skipped refresh, and a network failure after a rejection, leave the snapshot as it was. */
function isUnrecorded(reading, snapshot) {
  return (
    reading?.reason === FailureReason.INTERVAL_SKIPPED ||
    (reading?.status === BalanceStatus.NETWORK_ERROR &&
      snapshot?.status === BalanceStatus.AUTH_ERROR)
  );
}

function getFailureNotice({ status, reason, fetchedAt }, t, onEditKey) {
  const cause = t(`balance.reason.${reason}`);
  if (status === BalanceStatus.AUTH_ERROR) {
    const rejection = t('balance.reason.key_rejected');
    return {
      tone: 'error',
      message:
        reason === FailureReason.KEY_REJECTED
          ? rejection
          : `${rejection}\n${cause}`,
      onPress: onEditKey,
    };
  }
  if (status === BalanceStatus.UNSUPPORTED) {
    return {
      title: t('cardDetail.balance.unavailable'),
      message: `\n${cause}`,
    };
  }
  return {
    icon: 'cloud-off',
    title: t('cardDetail.balance.failed'),
    message: fetchedAt
      ? t('cardDetail.balance.causeWithValues', { cause })
      : cause,
  };
}

/** Says why the figures are missing or stale, or why Refresh changed nothing. */
function BalanceNotices({ snapshot, lastReading, onEditKey }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  // While offline, an earlier network failure is no longer the cause.
  const isFailureShown =
    Boolean(snapshot?.failedAt) &&
    (isOnline || snapshot.status !== BalanceStatus.NETWORK_ERROR);
  const isReadingUnrecorded =
    isUnrecorded(lastReading, snapshot) &&
    !(isFailureShown && snapshot.reason === lastReading.reason);
  const offlineKey = snapshot?.fetchedAt ? 'offlineWithValues' : 'offline';

  return (
    <>
      {isFailureShown && (
        // The key makes a repeated failure announce itself again.
        <Notice
          key={snapshot.failedAt}
          {...getFailureNotice(snapshot, t, onEditKey)}
        />
      )}
      {!isOnline && (
        <Notice
          icon="wifi-off"
          message={t(`cardDetail.balance.${offlineKey}`)}
        />
      )}
      {isOnline && isReadingUnrecorded && (
        <Notice message={t(`balance.reason.${lastReading.reason}`)} />
      )}
    </>
  );
}

export default BalanceNotices;
