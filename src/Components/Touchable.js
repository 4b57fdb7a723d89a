import { Pressable, StyleSheet } from 'react-native';
import { useIpMask } from '../Hooks/useIpMask';
import { sizes } from '../theme';

/** The base of every control: a role, a masked label, press feedback and a 44 pt target. */
function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  const maskIps = useIpMask();
  return (
    <Pressable
      role={role}
      aria-label={maskIps(label)}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.72 },
});

export default Touchable;
