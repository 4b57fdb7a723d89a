import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { radius, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  destructive: { background: 'errorTint', foreground: 'error' },
  text: { foreground: 'primary' },
  destructiveText: { foreground: 'error' },
  disabled: { background: 'inset', foreground: 'textSecondary' },
};

/** A pill button. While isBusy, a spinner covers the content, so its size is kept. */
function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } =
    VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <AppText
          variant={isCompact ? 'label' : 'heading'}
          color={foreground}
          isCentered
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          color={colors[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
});

export default Button;
