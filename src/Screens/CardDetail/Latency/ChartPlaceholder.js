import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../Components/AppText';
import IconCircle from '../../../Components/IconCircle';
import { useTheme } from '../../../Hooks/useTheme';
import { spacing } from '../../../theme';
import { CHART_HEIGHT } from './chartMetrics';

/** Takes the chart's height, so nothing moves when results arrive. */
function ChartPlaceholder({ message, isLoading = false }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy={isLoading} style={styles.placeholder}>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <IconCircle icon="timeline" size={56} />
      )}
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});

export default ChartPlaceholder;
