import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useIpMask } from '../Hooks/useIpMask';
import { useTheme } from '../Hooks/useTheme';
import { maxFontScales, typography } from '../theme';

/**
 * All visible text renders through this component, so that hideIps applies to
 * every screen. color is a theme token name or a card palette value.
 */
function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const maskIps = useIpMask();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? maxFontScales.default}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] ?? color },
        isCentered && styles.centered,
        style,
      ]}
    >
      {Children.map(children, maskIps)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
});

export default AppText;
