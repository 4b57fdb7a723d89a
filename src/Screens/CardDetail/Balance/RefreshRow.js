import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../Hooks/useFormatters';
import { useNow } from '../../../Hooks/useNow';
import ActionRow from '../ActionRow';

const MAX_RELATIVE_MINUTES = 59;

function getUpdatedKey(minutes) {
  if (minutes < 0 || minutes > MAX_RELATIVE_MINUTES) {
    return 'at';
  }
  return minutes === 0 ? 'justNow' : 'minutesAgo';
}

/** The time of the last good values, beside the Refresh button. */
function RefreshRow({ snapshot, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();

  function getMessage() {
    if (!snapshot) {
      return t('cardDetail.updated.never');
    }
    if (!snapshot.fetchedAt) {
      const dateTime = formatDateTime(snapshot.failedAt);
      return t('cardDetail.updated.attempted', { dateTime });
    }
    const minutes = differenceInMinutes(now, snapshot.fetchedAt);
    const dateTime = formatDateTime(snapshot.fetchedAt);
    return t(`cardDetail.updated.${getUpdatedKey(minutes)}`, {
      minutes,
      dateTime,
    });
  }

  return (
    <ActionRow
      message={getMessage()}
      icon="refresh"
      label={t('cardDetail.balance.refresh')}
      {...buttonProps}
    />
  );
}

export default RefreshRow;
