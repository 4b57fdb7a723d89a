import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius, spacing } from '../theme';
import AppText from './AppText';

/** A row of { label, value } tiles that wraps instead of truncating a value. */
function StatTiles({ tiles, isStale = false }) {
  const styles = useThemedStyles(createStyles);
  const minWidth = `${100 / tiles.length - 3}%`;

  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <View key={label} accessible style={[styles.tile, { minWidth }]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText
            variant="label"
            color={isStale ? 'textSecondary' : 'text'}
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      maxWidth: '100%',
      padding: spacing.md,
      borderRadius: radius.tile,
      backgroundColor: colors.inset,
    },
    value: { fontSize: 15, lineHeight: 22 },
  });

export default StatTiles;
