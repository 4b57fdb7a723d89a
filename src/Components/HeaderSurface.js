import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radius, spacing } from '../theme';
import FocusedStatusBar from './FocusedStatusBar';
import GradientFill from './GradientFill';

/** The gradient band at the top of a screen, extending under the status bar. */
function HeaderSurface({ palette, isRounded, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top + spacing.sm }}>
      <FocusedStatusBar isOnLightBackground={palette.isLight} />
      <GradientFill
        colors={palette.gradient}
        decorationColor={palette.decoration}
        cornerStyle={isRounded && styles.rounded}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  content: { ...contentColumn, paddingBottom: spacing.lg, gap: spacing.sm },
});

export default HeaderSurface;
