import { getCardPalette } from '../Utils/color';
import Circle from './Circle';
import GradientFill from './GradientFill';
import ServiceIcon from './ServiceIcon';

/** A card's icon on its gradient, for list rows. */
function ServiceAvatar({ iconKey, colorHex, size = 40 }) {
  const palette = getCardPalette(colorHex);
  return (
    <Circle size={size}>
      <GradientFill colors={palette.gradient} />
      <ServiceIcon iconKey={iconKey} size={size * 0.55} color={palette.text} />
    </Circle>
  );
}

export default ServiceAvatar;
