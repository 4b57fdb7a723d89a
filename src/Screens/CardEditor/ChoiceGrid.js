import { ScrollView, StyleSheet, View } from 'react-native';
import Touchable from '../../Components/Touchable';
import { useThemedStyles } from '../../Hooks/useTheme';
import { radius, sizes } from '../../theme';

/**
 * A scrolling grid of radio buttons for options of { value, label }.
 * renderOption(value, colorToken) draws the content of one.
 */
function ChoiceGrid({ options, value, columnCount, renderOption, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const width = `${Math.floor(10000 / columnCount) / 100}%`;

  return (
    <ScrollView
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              {renderOption(option.value, isSelected ? 'onPrimary' : 'text')}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { padding: 3 },
    tile: {
      minHeight: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      backgroundColor: colors.inset,
    },
    selected: { backgroundColor: colors.primary },
  });

export default ChoiceGrid;
