import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice among options of { value, label }. */
function SegmentedControl({ label, options, value, onChange }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.pill,
      backgroundColor: colors.inset,
    },
    segment: { flexGrow: 1, padding: 3 },
    pill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
    },
    selectedPill: { backgroundColor: colors.raised, boxShadow: shadows.panel },
  });

export default SegmentedControl;
