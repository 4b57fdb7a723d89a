import { getCardPalette } from '../Utils/color';
import Circle from './Circle';
import GradientFill from './GradientFill';
import ServiceIcon from './ServiceIcon';

/** A card's icon on its gradient, for list rows. */
function ServiceAvatar({ iconKey, colorHex }) {
  const palette = getCardPalette(colorHex);
  return (
    <Circle>
      <GradientFill colors={palette.gradient} />
      <ServiceIcon iconKey={iconKey} color={palette.text} />
    </Circle>
  );
}

export default ServiceAvatar;
