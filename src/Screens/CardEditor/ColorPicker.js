import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import Circle from '../../Components/Circle';
import TextField from '../../Components/TextField';
import { CARD_COLORS } from '../../Constants/cardStyles';
import { spacing } from '../../theme';
import { parseHexColor } from '../../Utils/color';
import ColorSwatch from './ColorSwatch';

/** The whole palette, and a field for any other colour. */
function ColorPicker({ value, onSelect }) {
  const { t } = useTranslation();
  const [hexText, setHexText] = useState(value);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedHex = parseHexColor(hexText);

  function handleSubmit() {
    setIsSubmitted(true);
    if (typedHex) {
      onSelect(typedHex);
    }
  }

  return (
    <>
      <ScrollView
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.palette}
      >
        {CARD_COLORS.map(colorHex => (
          <ColorSwatch
            key={colorHex}
            colorHex={colorHex}
            isSelected={colorHex === value}
            onSelect={onSelect}
            style={styles.swatch}
          />
        ))}
      </ScrollView>
      <TextField
        label={t('editor.appearance.hex')}
        value={hexText}
        error={isSubmitted && !typedHex ? t('editor.errors.hex') : undefined}
        autoCapitalize="characters"
        enterKeyHint="done"
        onChangeText={setHexText}
        onSubmitEditing={handleSubmit}
        leading={
          <View style={styles.sample}>
            <Circle size={24} backgroundColor={typedHex ?? value} />
          </View>
        }
      />
      <Button label={t('editor.appearance.useHex')} onPress={handleSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  swatch: { width: '16.66%' },
  sample: { marginRight: spacing.sm },
});

export default ColorPicker;
