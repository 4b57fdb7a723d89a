import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import { createFieldBoxStyles } from '../../Components/fieldBoxStyles';
import FormField from '../../Components/FormField';
import Icon from '../../Components/Icon';
import IconButton from '../../Components/IconButton';
import { useThemedStyles } from '../../Hooks/useTheme';
import { spacing } from '../../theme';

/** Takes the key input's position while a key is saved; the key is never read back. */
function SavedApiKey({ hint, onReplace, onRemove }) {
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createFieldBoxStyles);

  return (
    <FormField label={t('editor.credentials.apiKey')} hint={hint}>
      <View style={boxStyles.box}>
        <Icon name="lock" size={20} color="textSecondary" />
        <AppText style={styles.text}>{t('editor.credentials.saved')}</AppText>
        <IconButton
          icon="edit"
          label={t('editor.credentials.keyActions.replace')}
          onPress={onReplace}
        />
        <IconButton
          icon="delete-outline"
          color="error"
          label={t('editor.credentials.keyActions.remove')}
          onPress={onRemove}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginLeft: spacing.sm },
});

export default SavedApiKey;
