// Draws declared values of one currency over time. A tap or a horizontal drag selects a point.

import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { SCREEN_MARGIN } from '../../../constants/layout';
import type { ValueEntry } from '../../../core/records/types';
import { useFormatter } from '../../../hooks/useAppCore';
import { useColors } from '../../../hooks/useColors';
import { describeChart } from './chartDescription';
import { type ChartGeometry, createChartGeometry, findNearestPoint } from './chartGeometry';
import { LABEL_FONT_SIZE } from './chartTicks';

export const CARD_PADDING = 16;
const CHART_HEIGHT = 176;
/** More markers than this would merge and hide the line. */
const MAX_MARKER_COUNT = 24;
/** A drag that first travels this far vertically is left to the list, which scrolls. */
const DRAG_THRESHOLD = 8;

interface ValueChartProps {
  /** At least one entry, oldest first, all in one currency. */
  entries: readonly ValueEntry[];
  selectedId: string;
  onSelect: (entryId: string) => void;
}

export function ValueChart({ entries, selectedId, onSelect }: ValueChartProps): ReactElement {
  const formatter = useFormatter();
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const geometry = useMemo(
    () => createChartGeometry(entries, { width, height: CHART_HEIGHT }, formatter),
    [entries, width, formatter],
  );

  function selectNearestPoint(position: { x: number; y: number }): void {
    onSelect(findNearestPoint(geometry.points, position).entryId);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().withTestId('chart-tap').runOnJS(true).onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={describeChart(entries, formatter)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Axes geometry={geometry} />
          <Series geometry={geometry} selectedId={selectedId} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

function Axes({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { plot, amountTicks, dateTicks } = geometry;
  const colors = useColors();
  const labelProps = {
    fontFamily: 'Inter-Regular',
    fontSize: LABEL_FONT_SIZE,
    fill: colors.textSecondary,
  };

  return (
    <>
      {amountTicks.map(({ label, offset }) => (
        <G key={label}>
          <Line x1={plot.left} x2={plot.right} y1={offset} y2={offset} stroke={colors.border} />
          <Text {...labelProps} x={0} y={offset + 4}>
            {label}
          </Text>
        </G>
      ))}
      {dateTicks.map(({ label, offset }) => (
        <Text key={label} {...labelProps} x={offset} y={plot.bottom + 22} textAnchor="middle">
          {label}
        </Text>
      ))}
    </>
  );
}

function Series({
  geometry,
  selectedId,
}: {
  geometry: ChartGeometry;
  selectedId: string;
}): ReactElement {
  const { plot, points, linePath, areaPath } = geometry;
  const { accent, gem, surface } = useColors();
  const selectedPoint = points.find(({ entryId }) => entryId === selectedId);
  const hasMarkers = points.length <= MAX_MARKER_COUNT;

  return (
    <>
      <Defs>
        <LinearGradient id="chartArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={gem} stopOpacity={0.3} />
          <Stop offset="1" stopColor={gem} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill="url(#chartArea)" />
      <Path
        d={linePath}
        fill="none"
        stroke={accent}
        strokeWidth={hasMarkers ? 2.5 : 1.5}
        strokeLinejoin="round"
      />
      {hasMarkers &&
        points.map(({ entryId, x, y }) => (
          <Circle
            key={entryId}
            testID="chart-point"
            cx={x}
            cy={y}
            r={4}
            fill={surface}
            stroke={accent}
            strokeWidth={2}
          />
        ))}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={selectedPoint.y}
            y2={plot.bottom}
            stroke={accent}
            strokeOpacity={0.5}
            strokeDasharray="3 3"
          />
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={10} fill={accent} opacity={0.18} />
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={6} fill={accent} />
        </>
      )}
    </>
  );
}
