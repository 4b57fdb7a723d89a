import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../Components/Notice';
import { useBalanceText } from '../../Hooks/useBalanceText';
import { useFormatters } from '../../Hooks/useFormatters';
import { useService } from '../../Hooks/useService';
import { useStatusAlert } from '../../Hooks/useStatusAlert';
import { Route } from '../../Navigations/routes';

function CardAlert({ kind, cardId, days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const service = useService(cardId);
  const { amountText } = useBalanceText(service);
  const { card, plan } = service;

  function getNoticeProps() {
    if (kind === 'key_rejected') {
      return {
        tone: 'error',
        icon: 'key-off',
        message: t('dashboard.alert.keyRejected'),
      };
    }
    if (kind === 'low_balance') {
      return {
        tone: 'warning',
        message: t('dashboard.alert.lowBalance', { amount: amountText }),
      };
    }
    return {
      tone: 'warning',
      icon: 'notifications-active',
      message: t(
        days === 1
          ? 'dashboard.alert.renewsTomorrow'
          : 'dashboard.alert.renewsInDays',
        { days, price: formatAmount(plan.monthlyPrice, plan.currency) },
      ),
    };
  }

  return (
    <Notice
      title={card.name}
      onPress={() => navigation.navigate(Route.CARD_DETAIL, { cardId })}
      {...getNoticeProps()}
    />
  );
}

/** Renders the alert from useStatusAlert, or nothing when it is null. */
function StatusBanner() {
  const { t } = useTranslation();
  const alert = useStatusAlert();

  if (alert?.kind === 'offline') {
    return (
      <Notice
        icon="cloud-off"
        title={t('dashboard.alert.offlineTitle')}
        message={t('dashboard.alert.offline')}
      />
    );
  }
  return alert && <CardAlert {...alert} />;
}

export default StatusBanner;
