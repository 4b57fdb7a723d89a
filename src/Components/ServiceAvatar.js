import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../Hooks/useTheme';
import { radius } from '../theme';
import { getCardPalette } from '../Utils/color';
import Circle from './Circle';
import GradientFill from './GradientFill';
import ServiceIcon from './ServiceIcon';

/** A card's icon on its gradient, for list rows. */
function ServiceAvatar({ iconKey, colorHex }) {
  const styles = useThemedStyles(createStyles);
  const palette = getCardPalette(colorHex);
  return (
    <Circle>
      <GradientFill colors={palette.gradient} />
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      <ServiceIcon iconKey={iconKey} color={palette.text} />
    </Circle>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Keeps white and near-black avatars visible on the panel.
    outline: {
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.pill,
    },
  });

export default ServiceAvatar;
