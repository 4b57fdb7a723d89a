import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Panel from '../../Components/Panel';
import { Route } from '../../Navigations/routes';

function CardLimitPanel({ remainingCardCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = remainingCardCount === 0;

  return (
    <Panel
      icon="workspace-premium"
      title={
        isFull
          ? t('backup.limit.fullTitle')
          : t('backup.limit.title', { count: remainingCardCount })
      }
    >
      <AppText color="textSecondary">
        {t(isFull ? 'backup.limit.fullMessage' : 'backup.limit.message')}
      </AppText>
      <Button
        variant="secondary"
        isCompact
        label={t('backup.limit.action')}
        onPress={() => navigation.navigate(Route.PAYWALL)}
      />
    </Panel>
  );
}

export default CardLimitPanel;
