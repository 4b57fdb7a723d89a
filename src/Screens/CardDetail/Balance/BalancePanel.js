import { useTranslation } from 'react-i18next';
import AppText from '../../../Components/AppText';
import Badge from '../../../Components/Badge';
import Panel from '../../../Components/Panel';
import { BalanceStatus } from '../../../Constants/enums';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';
import { useBalanceRefresh } from '../../../Hooks/useBalanceRefresh';
import { useBalanceText } from '../../../Hooks/useBalanceText';
import { useCardActivity } from '../../../Hooks/useCardActivity';
import { useIsOnline } from '../../../Hooks/useIsOnline';
import { getBalanceSections } from '../../../Utils/balanceSections';
import { supportsBalance } from '../../../Utils/baseUrl';
import ActionRow from '../ActionRow';
import BalanceFigures from './BalanceFigures';
import BalanceNotices from './BalanceNotices';
import RefreshRow from './RefreshRow';

function BalancePanel({ service, onEditKey }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { card, credential, snapshot } = service;
  const { isRefreshing } = useCardActivity(card.id);
  const { amountText, caption, isLow, isStale } = useBalanceText(service);
  const { lastReading, startRefresh } = useBalanceRefresh(card.id);

  useAnnouncement(
    lastReading?.reason === null && amountText
      ? t('cardDetail.balance.refreshed', { amountText, caption })
      : null,
  );

  const sections = getBalanceSections(card.providerKind, snapshot);
  const heading = sections.hasBalance
    ? { icon: 'account-balance-wallet', title: t('cardDetail.balance.title') }
    : { icon: 'data-usage', title: t('cardDetail.balance.usageTitle') };

  if (!supportsBalance(card.providerKind)) {
    return (
      <Panel {...heading}>
        <AppText variant="caption" color="textSecondary">
          {t('cardDetail.balance.unavailable')}
        </AppText>
      </Panel>
    );
  }

  if (!credential.hasKey) {
    return (
      <Panel {...heading}>
        <ActionRow
          message={t('cardDetail.balance.unavailable')}
          icon="vpn-key"
          label={t('cardDetail.balance.addKey')}
          onPress={onEditKey}
        />
      </Panel>
    );
  }

  const isUnreadable =
    snapshot?.status === BalanceStatus.UNSUPPORTED && !snapshot.fetchedAt;

  return (
    <Panel
      {...heading}
      accessory={isLow && <Badge tone="warning" label={t('balance.low')} />}
    >
      <BalanceNotices
        snapshot={snapshot}
        lastReading={lastReading}
        onEditKey={onEditKey}
      />
      {!isUnreadable && (
        <BalanceFigures
          snapshot={snapshot}
          sections={sections}
          isLow={isLow}
          isStale={isStale || !isOnline}
        />
      )}
      <RefreshRow
        snapshot={snapshot}
        isBusy={isRefreshing}
        isDisabled={!isOnline}
        onPress={startRefresh}
      />
    </Panel>
  );
}

export default BalancePanel;
