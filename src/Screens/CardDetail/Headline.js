import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Circle from '../../Components/Circle';
import GradientFill from '../../Components/GradientFill';
import ServiceIcon from '../../Components/ServiceIcon';
import { useHeadlineText } from '../../Hooks/useHeadlineText';
import { maxFontScales, radius, spacing, typography } from '../../theme';
import { getCardPalette } from '../../Utils/color';

// The longest amount that fits a 320 pt screen at the largest type size.
const MAX_LARGE_AMOUNT_LENGTH = 10;

/** The card's icon and main figure. isStandalone draws it outside the header. */
function Headline({ service, isStandalone = false }) {
  const { amount, title, captions, isStale } = useHeadlineText(service);
  const { iconKey, colorHex } = service.card;
  const palette = getCardPalette(colorHex);

  return (
    <View
      accessible
      testID="headline"
      style={[styles.row, isStandalone ? styles.standalone : styles.inHeader]}
    >
      {isStandalone ? (
        <GradientFill colors={palette.gradient} cornerStyle={styles.corners} />
      ) : (
        <Circle size={54} backgroundColor={palette.overlay}>
          <ServiceIcon iconKey={iconKey} size={30} color={palette.text} />
        </Circle>
      )}
      <View style={styles.lines}>
        {amount ? (
          <AppText
            variant={
              amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'display' : 'amount'
            }
            color={isStale ? palette.staleText : palette.text}
            maxFontSizeMultiplier={maxFontScales.amount}
          >
            {amount}
          </AppText>
        ) : (
          <AppText variant="title" color={palette.text} numberOfLines={2}>
            {title}
          </AppText>
        )}
        {captions.map(caption => (
          <AppText key={caption} variant="caption" color={palette.text}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inHeader: { marginTop: spacing.xs },
  standalone: { padding: spacing.lg },
  corners: { borderRadius: radius.panel },
  // The minimum height prevents a layout shift when the first balance arrives.
  lines: {
    flex: 1,
    justifyContent: 'center',
    minHeight: typography.amount.lineHeight + typography.caption.lineHeight,
  },
});

export default Headline;
