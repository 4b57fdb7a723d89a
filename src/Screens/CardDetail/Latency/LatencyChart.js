import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Components/AppText';
import { useFormatters } from '../../../Hooks/useFormatters';
import { spacing } from '../../../theme';
import { formatTime } from '../../../Utils/dateFormat';
import { findNearestBucket, getAxisMaximum } from '../../../Utils/latency';
import {
  AXIS_LABEL_HEIGHT,
  MAX_AXIS_FONT_SCALE,
  PLOT_BOTTOM,
  PLOT_HEIGHT,
  PLOT_SIDE_INSET,
  PLOT_TOP,
} from './chartMetrics';
import ChartReadout from './ChartReadout';
import LatencyPlot from './LatencyPlot';

function AxisLabel({ text }) {
  return (
    <View style={styles.axisLabel}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

/** history is a summarizeLatency result with at least one bucket. */
function LatencyChart({ history, colorHex, summary }) {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const [touchedTimeMs, setTouchedTimeMs] = useState(null);
  const { buckets, startMs, endMs } = history;

  const rangeMs = endMs - startMs;
  const maximumMs = getAxisMaximum(buckets);
  const axisWidth = width - 2 * PLOT_SIDE_INSET;
  const getTimeFraction = timeMs => (timeMs - startMs) / rangeMs;
  const getX = timeMs => PLOT_SIDE_INSET + getTimeFraction(timeMs) * axisWidth;
  const getY = durationMs =>
    PLOT_BOTTOM - (durationMs / maximumMs) * (PLOT_BOTTOM - PLOT_TOP);
  const formatTick = timeMs =>
    rangeMs > millisecondsInDay
      ? formatDate(timeMs)
      : formatTime(timeMs, locale);

  const durationTicks = [maximumMs, maximumMs / 2, 0];
  const selectedBucket = findNearestBucket(buckets, touchedTimeMs ?? endMs);

  // Returns nothing: true from onResponderGrant would block scrolling on Android.
  function handleTouch({ nativeEvent }) {
    const fraction = (nativeEvent.locationX - PLOT_SIDE_INSET) / axisWidth;
    setTouchedTimeMs(startMs + fraction * rangeMs);
  }

  return (
    <View accessible role="img" aria-label={summary}>
      <ChartReadout
        bucket={selectedBucket}
        position={getTimeFraction(selectedBucket.timeMs)}
      />
      <View style={styles.body}>
        <View style={styles.durationAxis}>
          {durationTicks.map(durationMs => (
            <AxisLabel key={durationMs} text={durationMs} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View
            testID="latency-plot"
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleTouch}
            onResponderMove={handleTouch}
          >
            {width > 0 && (
              <LatencyPlot
                width={width}
                buckets={buckets}
                selectedBucket={selectedBucket}
                durationTicks={durationTicks}
                colorHex={colorHex}
                getX={getX}
                getY={getY}
              />
            )}
          </View>
          <View style={styles.timeAxis}>
            <View style={styles.timeAxisSide}>
              <AxisLabel text={formatTick(startMs)} />
            </View>
            <AxisLabel text={formatTick(startMs + rangeMs / 2)} />
            <View style={[styles.timeAxisSide, styles.timeAxisEnd]}>
              <AxisLabel text={t('latency.now')} />
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.xs },
  durationAxis: {
    height: PLOT_BOTTOM + AXIS_LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1 },
  // box-only keeps locationX relative to the plot, not to a shape in it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  timeAxis: { flexDirection: 'row' },
  timeAxisSide: { flex: 1 },
  timeAxisEnd: { alignItems: 'flex-end' },
  axisLabel: { height: AXIS_LABEL_HEIGHT, justifyContent: 'center' },
});

export default LatencyChart;
