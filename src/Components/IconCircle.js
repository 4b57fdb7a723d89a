import { useTheme } from '../Hooks/useTheme';
import { TONES } from '../theme';
import Circle from './Circle';
import Icon from './Icon';

function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Circle size={size} backgroundColor={colors[background]}>
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </Circle>
  );
}

export default IconCircle;
