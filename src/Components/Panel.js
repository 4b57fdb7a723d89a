import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A rounded surface with an optional heading and an accessory beside it. */
function Panel({ icon, title, accessory, style, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.panel, style]}>
      {title && (
        <View style={styles.header}>
          <View style={styles.heading}>
            <Icon name={icon} size={20} color="primary" />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    panel: {
      padding: spacing.lg,
      gap: spacing.md,
      borderRadius: radius.panel,
      backgroundColor: colors.surface,
      boxShadow: shadows.panel,
    },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      minHeight: 26,
    },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: spacing.sm,
    },
  });

export default Panel;
