import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../Hooks/useDependencies';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * Fills its parent with a diagonal gradient and, given decorationColor, the
 * faint rotated shape. cornerStyle holds the parent's border radii.
 */
function GradientFill({ colors, decorationColor, cornerStyle }) {
  const { LinearGradient } = useDependencies();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, cornerStyle]}>
      <LinearGradient
        colors={colors}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {decorationColor && (
        <View
          style={[styles.decoration, { backgroundColor: decorationColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  decoration: {
    position: 'absolute',
    top: -130,
    right: -80,
    width: 240,
    height: 250,
    borderRadius: 60,
    transform: [{ rotate: '-25deg' }],
  },
});

export default GradientFill;
