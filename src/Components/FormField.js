import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { radius, sizes, spacing } from '../theme';
import AppText from './AppText';

/** The box shared by text and select fields. */
export function createFieldBoxStyles({ colors }) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radius.input,
      backgroundColor: colors.inset,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
  });
}

/** A label above its control, and the error or else the hint below it. */
function FormField({ label, error, hint, style, children }) {
  useAnnouncement(error);
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="captionStrong">{label}</AppText>}
      {children}
      {message ? (
        <AppText variant="caption" color={error ? 'error' : 'textSecondary'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default FormField;
