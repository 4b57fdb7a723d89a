import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../Hooks/useTheme';
import { contentColumn, spacing } from '../theme';

/**
 * A fixed header, a scrolling column and an optional fixed footer, all kept
 * above the keyboard. Android draws edge to edge and does not resize the
 * window for the keyboard, so both platforms need the padding behaviour.
 */
function ScreenLayout({ header, footer, scrollRef, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, spacing.lg);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.lg : bottomPadding + spacing.sm },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: {
      ...contentColumn,
      flexGrow: 1,
      paddingTop: spacing.lg,
      gap: spacing.md,
    },
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    footerContent: { ...contentColumn, gap: spacing.sm },
  });

export default ScreenLayout;
