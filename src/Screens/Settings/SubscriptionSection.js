import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Badge from '../../Components/Badge';
import BillingNotice from '../../Components/BillingNotice';
import Icon from '../../Components/Icon';
import IconCircle from '../../Components/IconCircle';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import { useBillingActions } from '../../Hooks/useBillingActions';
import { useFormatters } from '../../Hooks/useFormatters';
import { useSubscription } from '../../Hooks/useSubscription';
import { useTheme } from '../../Hooks/useTheme';
import { Route } from '../../Navigations/routes';
import { joinLabelParts } from '../../Utils/text';

// On a narrower screen, at normal text size, a badge makes the title wrap.
const MIN_WIDTH_FOR_BADGE = 340;

const STATUS_TONES = {
  free: 'neutral',
  trial: 'success',
  active: 'success',
  expired: 'warning',
};

function StatusRow({ subscription: { status, isActive, periodEndsAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const statusKey = `settings.subscription.${status}`;
  const title = t('paywall.title');
  const badgeLabel = t(`${statusKey}.badge`);
  const { width } = useSafeAreaFrame();
  const hasBadge = width >= MIN_WIDTH_FOR_BADGE * PixelRatio.getFontScale();
  const subtitle = periodEndsAt
    ? t(`${statusKey}.datedDetail`, { date: formatDate(periodEndsAt) })
    : t(`${statusKey}.detail`);

  return (
    <ListRow
      leading={<IconCircle icon="workspace-premium" tone="warning" />}
      title={title}
      subtitle={subtitle}
      value={!hasBadge && badgeLabel}
      isValueStrong
      label={joinLabelParts([title, badgeLabel, subtitle])}
      onPress={isActive ? undefined : () => navigation.navigate(Route.PAYWALL)}
      trailing={
        <>
          {hasBadge && <Badge label={badgeLabel} tone={STATUS_TONES[status]} />}
          {!isActive && <Icon name="chevron-right" color="textSecondary" />}
        </>
      }
    />
  );
}

function SubscriptionSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const subscription = useSubscription();
  const { runningAction, outcome, runAction } = useBillingActions();
  const isRestoring = runningAction === 'restore';
  const isManaging = runningAction === 'manage';
  const spinner = <ActivityIndicator color={colors.primary} />;
  // The entitlement can change after a restore, which makes its outcome untrue.
  const staleOutcome = subscription.isActive
    ? 'nothing_to_restore'
    : 'restored';

  return (
    <>
      <ListSection>
        <StatusRow subscription={subscription} />
        <ListRow
          icon="restore"
          title={t('settings.restorePurchases')}
          aria-busy={isRestoring}
          trailing={isRestoring && spinner}
          onPress={() => runAction('restore')}
        />
        <ListRow
          icon="storefront"
          title={t('settings.manageSubscription')}
          aria-busy={isManaging}
          trailing={
            isManaging ? (
              spinner
            ) : (
              <Icon name="open-in-new" color="textSecondary" />
            )
          }
          onPress={() => runAction('manage')}
        />
      </ListSection>
      {outcome && outcome !== staleOutcome && (
        <BillingNotice outcome={outcome} />
      )}
    </>
  );
}

export default SubscriptionSection;
