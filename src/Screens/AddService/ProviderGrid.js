import { PixelRatio, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Circle from '../../Components/Circle';
import SectionTitle from '../../Components/SectionTitle';
import ServiceIcon from '../../Components/ServiceIcon';
import Touchable from '../../Components/Touchable';
import { useTheme, useThemedStyles } from '../../Hooks/useTheme';
import { radius, spacing } from '../../theme';
import { getReadableColor } from '../../Utils/color';

const TINT_ALPHA_HEX = '1F';
const CELL_PADDING = spacing.md / 2;
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

function ProviderGrid({ title, providers, onSelect }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isTextLarge = PixelRatio.getFontScale() > MAX_THREE_COLUMN_FONT_SCALE;

  function renderTile({ id, name, iconKey, colorHex }) {
    const logoColor = getReadableColor(colorHex, colors.raised);
    return (
      <View key={id} style={[styles.cell, isTextLarge && styles.wideCell]}>
        <Touchable
          label={name}
          onPress={() => onSelect(id)}
          style={styles.tile}
        >
          <Circle size={48} backgroundColor={logoColor + TINT_ALPHA_HEX}>
            <ServiceIcon iconKey={iconKey} size={26} color={logoColor} />
          </Circle>
          <AppText variant="captionStrong" isCentered>
            {name}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.grid}>{providers.map(renderTile)}</View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '33.33%', padding: CELL_PADDING },
    wideCell: { width: '50%' },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radius.panel,
      backgroundColor: colors.surface,
      boxShadow: shadows.panel,
    },
  });

export default ProviderGrid;
