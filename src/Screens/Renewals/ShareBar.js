import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Circle from '../../Components/Circle';
import { useTheme } from '../../Hooks/useTheme';
import { radius, spacing } from '../../theme';
import { getReadableColor } from '../../Utils/color';
import { toWholePercent } from '../../Utils/percent';

// A longer legend would push the upcoming charges off the screen.
const COLLAPSED_SHARE_COUNT = 6;

function formatShare(fraction) {
  return fraction < 0.01 ? '<1%' : `${toWholePercent(fraction)}%`;
}

/** Each card's share of the cost, as a stacked bar and its legend. */
function ShareBar({ shares }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedShares = isExpanded
    ? shares
    : shares.slice(0, COLLAPSED_SHARE_COUNT);
  const { colors } = useTheme();
  const getColor = card => getReadableColor(card.colorHex, colors.surface);

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ card, fraction }) => (
          <View
            key={card.id}
            style={{ flex: fraction * 100, backgroundColor: getColor(card) }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {listedShares.map(({ card, fraction }) => (
          <View key={card.id} style={styles.legendItem}>
            <Circle size={8} backgroundColor={getColor(card)} />
            <AppText variant="caption" color="textSecondary">
              {`${card.name} · ${formatShare(fraction)}`}
            </AppText>
          </View>
        ))}
      </View>
      {listedShares.length < shares.length && (
        <Button
          isCompact
          variant="text"
          label={t('renewals.showAll', { cardCount: shares.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '50%',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
});

export default ShareBar;
