import { useTranslation } from 'react-i18next';
import AppText from '../../../Components/AppText';
import StatTiles from '../../../Components/StatTiles';
import { useFormatters } from '../../../Hooks/useFormatters';
import {
  BALANCE_FIELDS,
  listQuotaWindows,
  QUOTA_FIELDS,
} from '../../../Utils/balanceSections';
import QuotaWindow from './QuotaWindow';

function getNotes({ currency, isUnlimited, expiresAt }, t, formatDate) {
  const notes = [];
  if (isUnlimited) {
    notes.push(t('cardDetail.balance.noLimit'));
  }
  if (!currency) {
    notes.push(t('cardDetail.balance.rawUnits'));
  }
  if (expiresAt) {
    const expiry = new Date(expiresAt);
    const key = expiry > Date.now() ? 'expires' : 'expired';
    notes.push(
      t(`cardDetail.balance.${key}`, {
        date: formatDate(expiry),
        year: expiry.getFullYear(),
      }),
    );
  }
  return notes;
}

/** The provider's amounts. Without a snapshot, the same tiles hold dashes. */
function BalanceFigures({ snapshot, sections, isLow, isStale }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();

  const createTiles = (fields, source) =>
    fields.map(field => ({
      label: t(`cardDetail.field.${field}`),
      value: formatAmount(source?.[field] ?? null, source?.currency),
    }));
  const quotaTiles = snapshot?.isUnlimited
    ? [
        {
          label: t('cardDetail.field.quotaLimit'),
          value: t('cardDetail.balance.unlimited'),
        },
        ...createTiles(['used'], snapshot),
      ]
    : createTiles(QUOTA_FIELDS, snapshot);

  return (
    <>
      {sections.hasBalance &&
        [snapshot, ...(snapshot?.otherBalances ?? [])].map((balance, index) => (
          <StatTiles
            key={index}
            tiles={createTiles(BALANCE_FIELDS, balance)}
            isStale={isStale}
          />
        ))}
      {sections.hasQuota && <StatTiles tiles={quotaTiles} isStale={isStale} />}
      {snapshot?.fetchedAt && (
        <>
          {listQuotaWindows(snapshot).map((quotaWindow, index) => (
            <QuotaWindow
              key={index}
              quotaWindow={quotaWindow}
              currency={snapshot.currency}
              hasAmounts={snapshot.windows.length > 1}
              isLow={isLow && quotaWindow.remaining === snapshot.remaining}
              isStale={isStale}
            />
          ))}
          {getNotes(snapshot, t, formatDate).map(note => (
            <AppText key={note} variant="caption" color="textSecondary">
              {note}
            </AppText>
          ))}
        </>
      )}
    </>
  );
}

export default BalanceFigures;
