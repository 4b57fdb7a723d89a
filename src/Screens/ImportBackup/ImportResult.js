import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import Notice from '../../Components/Notice';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useReminders } from '../../Hooks/useReminders';
import { Route } from '../../Navigations/routes';
import { supportsBalance } from '../../Utils/baseUrl';

function ImportResult({ cards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBlocked } = useReminders();
  const missingKeyCount = cards.filter(card =>
    supportsBalance(card.providerKind),
  ).length;
  const title =
    cards.length > 0
      ? t('backup.result.cards', { count: cards.length })
      : t('backup.result.settings');
  useAnnouncement(title);

  return (
    <EmptyState
      icon="check"
      tone="success"
      title={title}
      message={
        missingKeyCount > 0
          ? t('backup.result.keys', { count: missingKeyCount })
          : t('backup.result.complete')
      }
    >
      {isBlocked && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('backup.result.reminders')}
          onPress={() => navigation.navigate(Route.REMINDERS)}
        />
      )}
      <Button
        label={t('backup.result.action')}
        onPress={() => navigation.popToTop()}
      />
    </EmptyState>
  );
}

export default ImportResult;
