import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../Components/Icon';
import Touchable from '../../Components/Touchable';
import { useThemedStyles } from '../../Hooks/useTheme';
import { radius } from '../../theme';
import { getCardPalette } from '../../Utils/color';

function ColorSwatch({ colorHex, isSelected, onSelect, style }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      label={t(`editor.colors.${colorHex.slice(1)}`, colorHex)}
      aria-checked={isSelected}
      onPress={() => onSelect(colorHex)}
      style={[styles.target, style]}
    >
      <View style={[styles.swatch, { backgroundColor: colorHex }]}>
        {isSelected && (
          <Icon name="check" size={20} color={getCardPalette(colorHex).text} />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { alignItems: 'center', justifyContent: 'center' },
    // The border keeps white and near-black visible on the panel.
    swatch: {
      width: 42,
      height: 42,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.pill,
    },
  });

export default ColorSwatch;
