import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import { Route } from '../../Navigations/routes';

function AllHiddenState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="visibility-off"
      title={t('dashboard.allHidden.title')}
      message={t('dashboard.allHidden.message')}
    >
      <Button
        variant="secondary"
        label={t('dashboard.allHidden.action')}
        onPress={() => navigation.navigate(Route.SETTINGS)}
      />
    </EmptyState>
  );
}

export default AllHiddenState;
