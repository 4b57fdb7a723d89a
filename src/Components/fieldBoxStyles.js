import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../theme';

/** The box shared by text and select fields. */
export function createFieldBoxStyles({ colors }) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radius.input,
      backgroundColor: colors.inset,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
  });
}
