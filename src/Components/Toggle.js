import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius } from '../theme';

const THUMB_OFFSET = 20;

/** Draws a switch. Its parent is the control with the switch role. */
function Toggle({ isOn }) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.control,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
  });

export default Toggle;
