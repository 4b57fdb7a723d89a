import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** The headline amount and the renewal, or the checked host on a card with neither. */
function CardFigures({ text, palette }) {
  if (!text.headline) {
    return (
      <View style={styles.host}>
        <Icon name="public" size={18} color={palette.text} />
        <AppText variant="label" color={palette.text} numberOfLines={2}>
          {text.hostText}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.figures}>
      <AppText
        variant="display"
        color={text.isStale ? palette.staleText : palette.text}
      >
        {text.headline}
        <AppText variant="caption" color={palette.text} style={styles.caption}>
          {` ${text.headlineCaption}`}
        </AppText>
      </AppText>
      {text.renewalText && (
        <AppText variant="captionStrong" color={palette.text}>
          {text.renewalText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 32,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // A nested line height would replace the headline's on Android and clip it.
  caption: { lineHeight: undefined },
});

export default CardFigures;
