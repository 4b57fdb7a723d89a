import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out fields in a row, and wraps them on a narrow screen or with large text. */
function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
});

export default FieldRow;
