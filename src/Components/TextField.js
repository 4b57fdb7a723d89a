import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIpMask } from '../Hooks/useIpMask';
import { useTheme, useThemedStyles } from '../Hooks/useTheme';
import { maxFontScales, sizes, spacing, typography } from '../theme';
import { createFieldBoxStyles } from './fieldBoxStyles';
import FormField from './FormField';

/**
 * A labelled input; other props, ref included, go to the TextInput. While
 * hideIps is on, it shows the addresses in its value only when focused.
 */
function TextField({
  label,
  error,
  hint,
  value,
  leading,
  trailing,
  onFocus,
  onBlur,
  boxStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const maskIps = useIpMask();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormField label={label} error={error} hint={hint}>
      <View
        style={[
          boxStyles.box,
          boxStyle,
          isFocused && boxStyles.focused,
          error && boxStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.default}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...inputProps}
          value={isFocused ? value : maskIps(value)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, { color: colors.text }]}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // lineHeight is left out: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
});

export default TextField;
