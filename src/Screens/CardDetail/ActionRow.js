import { PixelRatio, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import { spacing } from '../../theme';

const MIN_MESSAGE_WIDTH = 120;

/** A caption and a compact button, which wraps under it in a narrow row. */
function ActionRow({ leading, message, ...buttonProps }) {
  const flexBasis = MIN_MESSAGE_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.message, { flexBasis }]}>
        {leading}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Button variant="secondary" isCompact {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
  },
});

export default ActionRow;
