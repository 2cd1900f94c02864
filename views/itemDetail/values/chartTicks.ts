// Chooses and formats the labels of the value chart's axes.

import type { ScaleTime } from 'd3-scale';

import { convertToMajorUnits } from '../../../utils/amounts';
import type { CalendarDate } from '../../../utils/calendarDates';
import type { Formatter } from '../../../utils/formatter';

export const LABEL_FONT_SIZE = 11;
const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.62;
const MIN_LABEL_GAP = 10;
/** The approximate tick counts to try, densest first. */
const DATE_TICK_COUNTS = [5, 4, 3, 2];
/** The lengths of `YYYY`, `YYYY-MM` and `YYYY-MM-DD`. */
const DATE_LENGTHS = [4, 7, 10];

// Hermes on iOS has no compact number notation.
const AMOUNT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

export interface ChartTick {
  label: string;
  /** The label's center along its axis. */
  offset: number;
}

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** Returns UTC midnight on the first day of `date`, so no time zone moves a point. */
export function getStartTime(date: CalendarDate): number {
  return Date.parse(date);
}

/** Formats a round amount: "500", "6k" or "1.5M". */
export function formatAxisAmount(amountCents: number, formatter: Formatter): string {
  const amount = convertToMajorUnits(amountCents);
  const unit = AMOUNT_UNITS.find(({ size }) => amount >= size);
  if (!unit) return formatter.formatAmount(amountCents);
  return String(amount / unit.size).replace('.', formatter.decimalSeparator) + unit.suffix;
}

/** Returns the densest round dates whose labels fit, else the first and last of `dates`. */
export function createDateTicks(
  dates: readonly CalendarDate[],
  timeScale: ScaleTime<number, number>,
  chartWidth: number,
  formatter: Formatter,
): ChartTick[] {
  function createTick(date: CalendarDate): ChartTick {
    const label = formatter.formatDate(date);
    const halfWidth = estimateLabelWidth(label) / 2;
    const offset = Math.max(halfWidth, timeScale(getStartTime(date)));
    return { label, offset: Math.min(offset, chartWidth - halfWidth) };
  }

  const maxDateLength = dates.reduce((max, date) => Math.max(max, date.length), 0);
  const outerDates = dates.filter((_, index) => index === 0 || index === dates.length - 1);
  const candidates = [
    ...DATE_TICK_COUNTS.map((count) => convertToDates(timeScale.ticks(count), maxDateLength)),
    outerDates,
  ].map((tickDates) => tickDates.map(createTick));

  return (
    candidates.find((ticks) => ticks.length >= 2 && !hasOverlap(ticks)) ??
    dates.slice(-1).map(createTick)
  );
}

/**
 * Converts `instants` at the coarsest precision that represents all of them. Returns no dates if
 * that exceeds `maxDateLength`, so the axis is never more precise than the entries.
 */
function convertToDates(instants: readonly Date[], maxDateLength: number): CalendarDate[] {
  const dateLength = DATE_LENGTHS.find((length) =>
    instants.every((instant) => getStartTime(instant.toISOString().slice(0, length)) === +instant),
  );
  if (dateLength === undefined || dateLength > maxDateLength) return [];
  return instants.map((instant) => instant.toISOString().slice(0, dateLength));
}

function hasOverlap(ticks: readonly ChartTick[]): boolean {
  return ticks.some((tick, index) => {
    const nextTick = ticks[index + 1];
    if (!nextTick) return false;
    const halfWidths = (estimateLabelWidth(tick.label) + estimateLabelWidth(nextTick.label)) / 2;
    return nextTick.offset - tick.offset < halfWidths + MIN_LABEL_GAP;
  });
}
