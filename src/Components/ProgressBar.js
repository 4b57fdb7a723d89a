import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';

/** fraction is between 0 and 1. Decorative: adjacent text states the value. */
function ProgressBar({ fraction, color, trackColor }) {
  return (
    <View
      testID="progress-bar"
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});

export default ProgressBar;
