import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Components/AppText';
import ProgressBar from '../../../Components/ProgressBar';
import { useFormatters } from '../../../Hooks/useFormatters';
import { useTheme } from '../../../Hooks/useTheme';
import { spacing } from '../../../theme';
import { getRemainingFraction } from '../../../Utils/balanceSummary';
import { toWholePercent } from '../../../Utils/percent';
import { joinCaptionParts } from '../../../Utils/text';

/** One limit with its bar. hasAmounts adds the figures that the tiles omit. */
function QuotaWindow({ quotaWindow, currency, hasAmounts, isLow, isStale }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatResetTime } = useFormatters();
  const { period, limit, remaining, resetsAt } = quotaWindow;
  const fraction = getRemainingFraction({ quotaLimit: limit, remaining });
  const currentColor = isLow ? colors.warningGraphic : colors.primary;

  const statusText = joinCaptionParts([
    fraction === null
      ? '—'
      : t('cardDetail.window.left', { percent: toWholePercent(fraction) }),
    resetsAt && formatResetTime(resetsAt),
  ]);

  return (
    <View accessible testID="quota-window" style={styles.window}>
      <View style={styles.labels}>
        <AppText
          variant="captionStrong"
          color={isStale ? 'textSecondary' : 'text'}
        >
          {t(`balance.period.${period}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {statusText}
        </AppText>
      </View>
      {fraction !== null && (
        <ProgressBar
          fraction={fraction}
          color={isStale ? colors.control : currentColor}
          trackColor={colors.border}
        />
      )}
      {hasAmounts && (
        <AppText variant="caption" color="textSecondary" style={styles.amounts}>
          {t('cardDetail.window.amounts', {
            remaining: formatAmount(remaining, currency),
            limit: formatAmount(limit, currency),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { gap: spacing.xs },
  amounts: { marginBottom: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default QuotaWindow;
