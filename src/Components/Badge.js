import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { radius, spacing, TONES } from '../theme';
import AppText from './AppText';

function Badge({ label, tone = 'primary' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});

export default Badge;
