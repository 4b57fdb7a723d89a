import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconCircle from '../../../Components/IconCircle';
import Panel from '../../../Components/Panel';
import { Route } from '../../../Navigations/routes';
import ActionRow from '../ActionRow';

function LockedLatencyPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel icon="show-chart" title={t('latency.title')}>
      <ActionRow
        leading={<IconCircle icon="lock" />}
        message={t('latency.locked')}
        label={t('latency.unlock')}
        onPress={() => navigation.navigate(Route.PAYWALL)}
      />
    </Panel>
  );
}

export default LockedLatencyPanel;
