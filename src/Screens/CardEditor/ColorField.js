import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../Components/BottomSheet';
import IconButton from '../../Components/IconButton';
import { CARD_COLORS } from '../../Constants/cardStyles';
import { useTheme } from '../../Hooks/useTheme';
import { sizes } from '../../theme';
import ColorPicker from './ColorPicker';
import ColorSwatch from './ColorSwatch';
import { useEditorField } from './useEditorField';

const DEFAULT_SWATCH_COUNT = 6;

/** The first `count` palette colours; `selectedHex` replaces the last if it is absent. */
function listSwatchColors(count, selectedHex) {
  const colors = CARD_COLORS.slice(0, count);
  return colors.includes(selectedHex)
    ? colors
    : [...colors.slice(0, -1), selectedHex];
}

/** As many swatches as fit on one line, and a button for the whole palette and hex. */
function ColorField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange } = useEditorField('colorHex');
  const [swatchCount, setSwatchCount] = useState(DEFAULT_SWATCH_COUNT);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleLayout({ nativeEvent }) {
    setSwatchCount(
      Math.floor(nativeEvent.layout.width / sizes.touchTarget) - 1,
    );
  }

  function handleSheetSelect(colorHex) {
    setIsSheetVisible(false);
    onChange(colorHex);
  }

  return (
    <>
      <View style={styles.row} onLayout={handleLayout}>
        {listSwatchColors(swatchCount, value).map(colorHex => (
          <ColorSwatch
            key={colorHex}
            colorHex={colorHex}
            isSelected={colorHex === value}
            onSelect={onChange}
          />
        ))}
        <IconButton
          icon="tag"
          label={t('editor.appearance.moreColors')}
          backgroundColor={colors.primaryTint}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <BottomSheet
        title={t('editor.appearance.color')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ColorPicker value={value} onSelect={handleSheetSelect} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default ColorField;
