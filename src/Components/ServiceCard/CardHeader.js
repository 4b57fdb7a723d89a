import { PixelRatio, StyleSheet, View } from 'react-native';
import { CHECK_TONES } from '../../Constants/checkTones';
import { getCardAccents, spacing } from '../../theme';
import AppText from '../AppText';
import Circle from '../Circle';
import Icon from '../Icon';
import CardChip from './CardChip';
import CardIcon from './CardIcon';

const NO_BREAK_SPACE = '\u00A0';
// The check chip moves to its own line once the titles would be narrower than this.
const MIN_TITLE_WIDTH = 108;

function CardHeader({ service, text, palette }) {
  const { card, latestResult } = service;
  const accents = getCardAccents(palette);

  return (
    <View style={styles.header}>
      <CardIcon card={card} palette={palette} />
      <View style={styles.body}>
        <View
          style={[
            styles.titles,
            { flexBasis: MIN_TITLE_WIDTH * PixelRatio.getFontScale() },
          ]}
        >
          <AppText variant="heading" color={palette.text}>
            {card.name}
            {card.isFavorite && NO_BREAK_SPACE}
            {card.isFavorite && (
              <Icon name="star" size={15} color={accents.warning} />
            )}
          </AppText>
          <View style={styles.line}>
            {text.isKeyRejected && (
              <Icon name="error" size={14} color={accents.warning} />
            )}
            <AppText variant="caption" color={palette.text}>
              {text.subtitle}
            </AppText>
          </View>
        </View>
        {latestResult && (
          <CardChip palette={palette} label={text.checkText}>
            <Circle
              size={8}
              backgroundColor={accents[CHECK_TONES[latestResult.outcome]]}
            />
          </CardChip>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default CardHeader;
