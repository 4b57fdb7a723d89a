import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import AppText from './AppText';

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
