// Lays out the value chart: a true time axis, and an amount axis that starts at zero.

import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { ValueEntry } from '../../../core/records/types';
import type { Formatter } from '../../../utils/formatter';
import {
  type ChartTick,
  createDateTicks,
  estimateLabelWidth,
  formatAxisAmount,
  getStartTime,
} from './chartTicks';

const AMOUNT_TICK_COUNT = 3;
/** Gives the amount axis a height when every amount is zero, and keeps its ticks on whole cents. */
const MIN_AXIS_CENTS = 100;
/** Keeps the markers of the outermost points inside the drawing. */
const MARKER_INSET = 10;
const AMOUNT_LABEL_GAP = 8;
const DATE_AXIS_HEIGHT = 26;

export interface ChartPoint {
  entryId: string;
  x: number;
  y: number;
}

export interface ChartGeometry {
  plot: { left: number; right: number; bottom: number };
  points: ChartPoint[];
  linePath: string;
  areaPath: string;
  amountTicks: ChartTick[];
  dateTicks: ChartTick[];
}

/** `entries` has at least one element and is ordered oldest first. */
export function createChartGeometry(
  entries: readonly ValueEntry[],
  { width, height }: { width: number; height: number },
  formatter: Formatter,
): ChartGeometry {
  const bottom = height - DATE_AXIS_HEIGHT;
  const maxCents = entries.reduce((max, entry) => Math.max(max, entry.amountCents), MIN_AXIS_CENTS);
  const amountScale = scaleLinear([0, maxCents], [bottom, MARKER_INSET]).nice(AMOUNT_TICK_COUNT);
  const amountTicks = amountScale.ticks(AMOUNT_TICK_COUNT).map((amountCents) => ({
    label: formatAxisAmount(amountCents, formatter),
    offset: amountScale(amountCents),
  }));

  const labelWidths = amountTicks.map(({ label }) => estimateLabelWidth(label));
  const left = Math.max(...labelWidths) + AMOUNT_LABEL_GAP;
  const dates = entries.map(({ date }) => date);
  const times = dates.map(getStartTime);
  // If all entries share a date, the scale maps it to the middle of the range.
  const timeScale = scaleUtc(
    [times[0] ?? 0, times.at(-1) ?? 0],
    [left + MARKER_INSET, width - MARKER_INSET],
  );

  const points = entries.map(({ id, date, amountCents }) => ({
    entryId: id,
    x: timeScale(getStartTime(date)),
    y: amountScale(amountCents),
  }));
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);
  return {
    plot: { left, right: width, bottom },
    points,
    linePath: line()(coordinates) ?? '',
    areaPath:
      area()
        .y0(bottom)
        .y1(([, y]) => y)(coordinates) ?? '',
    amountTicks,
    dateTicks: createDateTicks(dates, timeScale, width, formatter),
  };
}

/** Returns the point nearest in `x`. Among the points of one date, `y` decides, then recency. */
export function findNearestPoint(
  points: readonly ChartPoint[],
  { x, y }: { x: number; y: number },
): ChartPoint {
  return points.reduce((nearestPoint, point) => {
    const distanceDifference =
      Math.abs(point.x - x) - Math.abs(nearestPoint.x - x) ||
      Math.abs(point.y - y) - Math.abs(nearestPoint.y - y);
    return distanceDifference <= 0 ? point : nearestPoint;
  });
}
