import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CHECK_TONES } from '../../Constants/checkTones';
import { getCardAccents, spacing } from '../../theme';
import AppText from '../AppText';
import Circle from '../Circle';
import Icon from '../Icon';
import ServiceIcon from '../ServiceIcon';
import CardChip from './CardChip';

function CardHeader({ service, text, palette }) {
  const { card, latestResult, isRefreshing, isChecking } = service;
  const accents = getCardAccents(palette);

  return (
    <View style={styles.header}>
      <Circle backgroundColor={palette.overlay}>
        {isRefreshing || isChecking ? (
          <ActivityIndicator color={palette.text} />
        ) : (
          <ServiceIcon iconKey={card.iconKey} color={palette.text} />
        )}
      </Circle>
      <View style={styles.body}>
        <View style={styles.titles}>
          <View style={styles.line}>
            <AppText variant="heading" color={palette.text}>
              {card.name}
            </AppText>
            {card.isFavorite && (
              <Icon name="star" size={16} color={accents.warning} />
            )}
          </View>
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
  // The check chip moves to its own line once the titles would be narrower than this.
  titles: { flexGrow: 1, flexBasis: 128 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default CardHeader;
