import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import AppText from '../AppText';

/** A translucent pill on a card; children are drawn before the label. */
function CardChip({ palette, label, children }) {
  return (
    <View style={[styles.chip, { backgroundColor: palette.badge }]}>
      {children}
      <AppText variant="captionStrong" color={palette.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
});

export default CardChip;
