import { StyleSheet } from 'react-native';
import { radius } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

function IconButton({
  icon,
  label,
  color = 'primary',
  backgroundColor,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconButton;
