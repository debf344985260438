import { describeDailyChart, describeDay, type DayCount } from '@inkfield/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import AppText from '../components/AppText';
import { SPACING, TYPOGRAPHY, usePalette } from '../theme';
import { createBarsPath, PLOT_HEIGHT } from './dailyBars';

/** Touching or pointing at a day shows its count in place of the caption. */
export default function DailyChart({ days }: { days: readonly DayCount[] }) {
  const palette = usePalette();
  const [plotWidth, setPlotWidth] = useState(0);
  const [pointerX, setPointerX] = useState<number | null>(null);
  const chart = useMemo(() => describeDailyChart(days), [days]);
  const barsPath = useMemo(
    () => createBarsPath(days, chart.axisMaximum),
    [days, chart],
  );
  const selectedIndex =
    pointerX === null ? -1 : Math.floor((pointerX / plotWidth) * days.length);
  const selectedDay = days[selectedIndex];
  const trackTouch = (event: GestureResponderEvent): void =>
    setPointerX(event.nativeEvent.locationX);
  const renderLabel = (label: string) => (
    <AppText key={label} variant="caption" color="onSurfaceVariant">
      {label}
    </AppText>
  );

  return (
    <>
      <AppText
        variant="hint"
        color={selectedDay ? 'onSurface' : 'onSurfaceVariant'}
      >
        {selectedDay ? describeDay(selectedDay) : chart.caption}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={chart.description}
        style={styles.chart}
      >
        <View style={styles.countAxis}>
          {chart.countLabels.map(renderLabel)}
        </View>
        <View style={styles.plotColumn}>
          <View
            style={styles.plot}
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={trackTouch}
            onResponderMove={trackTouch}
            onPointerMove={event => setPointerX(event.nativeEvent.offsetX)}
            onPointerLeave={event =>
              event.nativeEvent.pointerType === 'mouse' && setPointerX(null)
            }
          >
            <Svg
              width="100%"
              height={PLOT_HEIGHT}
              viewBox={`0 0 ${days.length} ${PLOT_HEIGHT}`}
              preserveAspectRatio="none"
            >
              {[0, PLOT_HEIGHT / 2, PLOT_HEIGHT - 1].map(y => (
                <Rect
                  key={y}
                  y={y}
                  width={days.length}
                  height={1}
                  fill={palette.outlineVariant}
                />
              ))}
              <Path d={barsPath} fill={palette.primary} />
              {selectedDay && (
                <Rect
                  x={selectedIndex}
                  width={Math.max(1, (2 * days.length) / plotWidth)}
                  height={PLOT_HEIGHT}
                  fill={palette.outline}
                  fillOpacity={0.35}
                />
              )}
            </Svg>
          </View>
          <View style={[styles.dateAxis, days.length === 1 && styles.centered]}>
            {chart.dateLabels.map(renderLabel)}
          </View>
        </View>
      </View>
    </>
  );
}

const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  countAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1, gap: SPACING.xs, paddingTop: LABEL_HEIGHT / 2 },
  plot: { pointerEvents: 'box-only' },
  dateAxis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  centered: { justifyContent: 'center' },
});
