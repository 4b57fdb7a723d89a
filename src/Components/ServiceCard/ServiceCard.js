import { StyleSheet, View } from 'react-native';
import { useCardText } from '../../Hooks/useCardText';
import { useIpMask } from '../../Hooks/useIpMask';
import { useThemedStyles } from '../../Hooks/useTheme';
import { getCardAccents, radius, spacing } from '../../theme';
import { getCardPalette } from '../../Utils/color';
import AppText from '../AppText';
import GradientFill from '../GradientFill';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';
import CardChip from './CardChip';
import CardFigures from './CardFigures';
import CardHeader from './CardHeader';

/**
 * service has the shape that useService returns; only card, credential and
 * checkConfig are required. Without onPress the card is a static preview.
 */
function ServiceCard({ service, ...touchableProps }) {
  const styles = useThemedStyles(createStyles);
  const maskIps = useIpMask();
  const text = useCardText(service);
  const palette = getCardPalette(service.card.colorHex);

  const content = (
    <>
      <GradientFill
        colors={palette.gradient}
        decorationColor={palette.decoration}
        cornerStyle={styles.corners}
      />
      <CardHeader service={service} text={text} palette={palette} />
      <CardFigures text={text} palette={palette} />
      {typeof text.remainingFraction === 'number' && (
        <ProgressBar
          fraction={text.remainingFraction}
          color={palette.text}
          trackColor={palette.overlay}
        />
      )}
      {text.note ? (
        <AppText variant="caption" color={palette.text}>
          {text.note}
        </AppText>
      ) : null}
      {text.flags.length > 0 && (
        <View style={styles.flags}>
          {text.flags.map(({ icon, label }) => (
            <CardChip key={icon} palette={palette} label={label}>
              <Icon
                name={icon}
                size={14}
                color={getCardAccents(palette).warning}
              />
            </CardChip>
          ))}
        </View>
      )}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable
      label={text.accessibilityLabel}
      style={styles.card}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={maskIps(text.accessibilityLabel)}
      style={styles.card}
    >
      {content}
    </View>
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 14,
      borderRadius: radius.panel,
      boxShadow: shadows.panel,
    },
    pressed: { transform: [{ scale: 0.98 }] },
    corners: { borderRadius: radius.panel },
    flags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      marginTop: 2,
    },
  });

export default ServiceCard;
