import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { useTheme } from '../Hooks/useTheme';

/** A decorative Material icon. color is a theme token name or a card palette value. */
function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}

export default Icon;
