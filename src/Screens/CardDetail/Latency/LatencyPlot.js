import { area, line } from 'd3-shape';
import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../../Hooks/useTheme';
import { getReadableColor } from '../../../Utils/color';
import { FAILURE_ROW_Y, PLOT_BOTTOM, PLOT_HEIGHT } from './chartMetrics';

const hasDuration = bucket => bucket.medianMs !== null;

function createCrossPath(x) {
  return `M${x - 3},${FAILURE_ROW_Y - 3}l6,6m0,-6l-6,6`;
}

/** The line breaks at a bucket without any response; a cross marks failures. */
function LatencyPlot({
  width,
  buckets,
  selectedBucket,
  durationTicks,
  colorHex,
  getX,
  getY,
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const lineColor = getReadableColor(colorHex, colors.surface);
  const getBucketX = bucket => getX(bucket.timeMs);
  const getBucketY = bucket => getY(bucket.medianMs);
  const getPointColor = bucket =>
    bucket.serverErrorCount > 0 ? colors.warningGraphic : lineColor;
  const selectedX = getBucketX(selectedBucket);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={lineColor} stopOpacity={0.3} />
          <Stop offset="1" stopColor={lineColor} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {durationTicks.map(getY).map(y => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Line
        x1={selectedX}
        x2={selectedX}
        y2={PLOT_BOTTOM}
        stroke={colors.control}
        strokeDasharray="2 3"
      />
      {buckets.some(hasDuration) && (
        <>
          <Path
            d={area(getBucketX, PLOT_BOTTOM, getBucketY).defined(hasDuration)(
              buckets,
            )}
            fill={`url(#${gradientId})`}
          />
          <Path
            testID="latency-line"
            d={line(getBucketX, getBucketY).defined(hasDuration)(buckets)}
            fill="none"
            stroke={lineColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </>
      )}
      {buckets.filter(hasDuration).map(bucket => (
        <Circle
          key={bucket.timeMs}
          testID="latency-point"
          cx={getBucketX(bucket)}
          cy={getBucketY(bucket)}
          r={bucket.serverErrorCount > 0 ? 4 : 2.25}
          fill={getPointColor(bucket)}
        />
      ))}
      {buckets
        .filter(bucket => bucket.failureCount > 0)
        .map(bucket => (
          <Path
            key={bucket.timeMs}
            testID="latency-failure"
            d={createCrossPath(getBucketX(bucket))}
            stroke={colors.error}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
      {hasDuration(selectedBucket) && (
        <Circle
          cx={selectedX}
          cy={getBucketY(selectedBucket)}
          r={5.5}
          fill={getPointColor(selectedBucket)}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

export default LatencyPlot;
