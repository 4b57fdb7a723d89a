import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import Icon from '../../Components/Icon';
import DeckIllustration from './DeckIllustration';

function FirstServiceState({ onAdd }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<DeckIllustration />}
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
    >
      <Button icon="add" label={t('dashboard.addService')} onPress={onAdd} />
      <AppText variant="caption" color="textSecondary" isCentered>
        <Icon name="lock" size={12} color="textSecondary" />
        {` ${t('dashboard.empty.privacyNote')}`}
      </AppText>
    </EmptyState>
  );
}

export default FirstServiceState;
