import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import IconCircle from './IconCircle';

/** A centred explanation for an empty or failed screen; children are its actions. */
function EmptyState({
  icon,
  tone,
  illustration = <IconCircle icon={icon} tone={tone} size={88} />,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  actions: { marginTop: spacing.md, gap: spacing.md },
});

export default EmptyState;
