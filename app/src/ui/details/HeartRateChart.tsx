import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import type { TimeRange } from '../../domain/time';
import type { HeartRateSample } from '../../domain/workout';
import { Text } from '../components/Text';
import { formatClockTime } from '../format/dates';
import { buildPathData } from '../map/projection';
import { useLocale } from '../state/uiPorts';
import { fontFamilies, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { layOutHeartRate } from './heartRateLayout';

const PLOT_HEIGHT = 116;
/** Room for the line's width and for half of the outermost tick labels. */
const PLOT_INSET = 7;
const TICK_LABEL_WIDTH = 32;

type HeartRateChartProps = {
  samples: HeartRateSample[];
  range: TimeRange;
  averageBpm: number;
  maxBpm: number;
};

export function HeartRateChart({ maxBpm, ...plotProps }: HeartRateChartProps) {
  const locale = useLocale();
  const [width, setWidth] = useState(0);
  const { startMs, endMs } = plotProps.range;
  return (
    <View
      accessible
      role="img"
      aria-label={`Heart rate chart: average ${plotProps.averageBpm}, maximum ${maxBpm} beats per minute`}
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <HeartRatePlot {...plotProps} width={width} />}
      </View>
      <View style={styles.timeAxis}>
        {[startMs, (startMs + endMs) / 2, endMs].map((timeMs, index) => (
          <Text key={index} variant="detail" color="neutral" isTabular maxFontSizeMultiplier={1.3}>
            {formatClockTime(timeMs, locale)}
          </Text>
        ))}
      </View>
    </View>
  );
}

type HeartRatePlotProps = Omit<HeartRateChartProps, 'maxBpm'> & { width: number };

function HeartRatePlot({ samples, range, averageBpm, width }: HeartRatePlotProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const plotWidth = width - TICK_LABEL_WIDTH;
  const { points, ticks, getY } = layOutHeartRate(samples, range, {
    width: plotWidth,
    height: PLOT_HEIGHT,
  });
  const [first, last] = [points[0], points.at(-1)];
  if (first === undefined || last === undefined) {
    return null;
  }
  const lineData = buildPathData(points);
  return (
    <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_INSET}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.workout} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.workout} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <G transform={`translate(0 ${PLOT_INSET})`}>
        <Path d={ticks.map(({ y }) => `M0 ${y}H${plotWidth}`).join('')} stroke={colors.divider} />
        {ticks.map(({ bpm, y }) => (
          <SvgText
            key={bpm}
            x={width}
            y={y + 4}
            textAnchor="end"
            fill={colors.neutral}
            fontFamily={fontFamilies.regular}
            fontSize={11}
          >
            {bpm}
          </SvgText>
        ))}
        <Path d={`${lineData}V${PLOT_HEIGHT}H${first.x}Z`} fill={`url(#${gradientId})`} />
        <Path
          d={`M0 ${getY(averageBpm)}H${plotWidth}`}
          stroke={colors.workout}
          strokeOpacity={0.55}
          strokeDasharray="3 4"
        />
        <Path
          d={lineData}
          fill="none"
          stroke={colors.workout}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={last.x}
          cy={last.y}
          r={4.5}
          fill={colors.workout}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
  plot: { minHeight: PLOT_HEIGHT + 2 * PLOT_INSET },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: TICK_LABEL_WIDTH,
  },
});
