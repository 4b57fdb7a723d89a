import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { spacing } from '../theme';
import AppText from './AppText';
import { createFieldBoxStyles } from './fieldBoxStyles';
import FormField from './FormField';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that opens a sheet. children, when given, are drawn instead of valueText. */
function SelectField({ label, valueText, error, onPress, style, children }) {
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  return (
    <FormField label={label} error={error} style={style}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={onPress}
        style={[boxStyles.box, styles.content, error && boxStyles.invalid]}
      >
        {children ?? <AppText>{valueText}</AppText>}
        <Icon name="expand-more" color="textSecondary" />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
});

export default SelectField;
