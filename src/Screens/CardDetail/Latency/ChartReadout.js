import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Components/AppText';
import { useFormatters } from '../../../Hooks/useFormatters';
import { useThemedStyles } from '../../../Hooks/useTheme';
import { radius, spacing } from '../../../theme';
import { joinCaptionParts } from '../../../Utils/text';
import { MAX_AXIS_FONT_SCALE, READOUT_HEIGHT } from './chartMetrics';

function getValueText({ medianMs, resultCount }, t) {
  if (medianMs === null) {
    return t('latency.readout.noResponse');
  }
  return t(resultCount === 1 ? 'check.duration' : 'latency.readout.median', {
    durationMs: medianMs,
  });
}

function getProblemText(bucket, t) {
  const { medianMs, resultCount, failureCount, serverErrorCount } = bucket;
  if (medianMs !== null && failureCount > 0) {
    return t('latency.readout.failures', { failureCount, resultCount });
  }
  return serverErrorCount > 0 ? t('check.outcome.http_error') : null;
}

/** The selected bucket's value. position, 0 to 1, slides it along the chart. */
function ChartReadout({ bucket, position }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatDateTime } = useFormatters();
  const parts = [
    getValueText(bucket, t),
    getProblemText(bucket, t),
    formatDateTime(bucket.timeMs),
  ];

  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={styles.pill}>
        <AppText
          variant="captionStrong"
          color="surface"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        >
          {joinCaptionParts(parts)}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', height: READOUT_HEIGHT },
    pill: {
      flexShrink: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.text,
    },
  });

export default ChartReadout;
