import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';

/** A decorative circle that centres its children. */
function Circle({ size = 40, backgroundColor, children }) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

export default Circle;
