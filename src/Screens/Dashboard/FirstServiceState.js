import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import Icon from '../../Components/Icon';
import { spacing } from '../../theme';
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
      <View style={styles.privacyNote}>
        <Icon name="lock" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('dashboard.empty.privacyNote')}
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

export default FirstServiceState;
