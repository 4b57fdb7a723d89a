import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { spacing } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: { gap: spacing.sm, backgroundColor: colors.surface },
  });

export default SearchField;
