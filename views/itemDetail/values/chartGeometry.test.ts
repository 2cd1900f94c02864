import * as fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '../../../constants/limits';
import { buildValueEntry } from '../../../dev/data/builders';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/fakeSystem';
import { createFormatter } from '../../../utils/formatter';
import { createChartGeometry, findNearestPoint } from './chartGeometry';
import { type ChartTick, estimateLabelWidth } from './chartTicks';

const SIZE = { width: 318, height: 176 };

function createChart(dates: string[], amountsCents: number[] = [], locale = US_LOCALE) {
  const entries = dates.map((date, index) =>
    buildValueEntry({ date, amountCents: amountsCents[index] ?? 100_000 }),
  );
  return createChartGeometry(entries, SIZE, createFormatter(locale));
}

function getLabels(ticks: ChartTick[]) {
  return ticks.map(({ label }) => label);
}

describe('points', () => {
  test('are spaced by elapsed time', () => {
    const { points } = createChart(['2024-01-01', '2024-01-02', '2024-01-11']);

    const [first = NaN, second = NaN, third = NaN] = points.map(({ x }) => x);

    expect((second - first) / (third - first)).toBeCloseTo(0.1);
  });

  test('have heights proportional to their amounts', () => {
    const { points, plot } = createChart(['2022', '2024'], [100_000, 140_000]);

    const [first = NaN, second = NaN] = points.map(({ y }) => plot.bottom - y);

    expect(second / first).toBeCloseTo(1.4);
  });

  test('of a single entry are centered', () => {
    const { points, plot } = createChart(['2024-05-18']);

    expect(points[0]?.x).toBeCloseTo((plot.left + plot.right) / 2);
  });

  test('of equal amounts form a level line above the axis', () => {
    const { points, plot } = createChart(['2022', '2024']);

    expect(points[0]?.y).toBe(points[1]?.y);
    expect(points[0]?.y).toBeLessThan(plot.bottom);
  });

  test('of zero amounts lie on the axis', () => {
    const { points, plot } = createChart(['2022', '2024'], [0, 0]);

    expect(points.map(({ y }) => y)).toEqual([plot.bottom, plot.bottom]);
  });

  test('of one day share their x coordinate', () => {
    const { points } = createChart(['2020', '2024-05-18', '2024-05-18'], [1, 200, 300]);

    expect(points[1]?.x).toBe(points[2]?.x);
  });
});

describe('amount axis', () => {
  test.each([
    [0, ['0', '0.50', '1']],
    [26_550, ['0', '100', '200', '300']],
    [140_000, ['0', '500', '1k', '1.5k']],
    [540_000, ['0', '2k', '4k', '6k']],
    [MAX_AMOUNT_CENTS, ['0', '500M', '1B']],
  ])('has round labels from zero for amountCents %d', (amountCents, expectedLabels) => {
    expect(getLabels(createChart(['2024'], [amountCents]).amountTicks)).toEqual(expectedLabels);
  });

  test('uses the decimal separator of the locale', () => {
    const { amountTicks } = createChart(['2024'], [140_000], GERMAN_LOCALE);

    expect(getLabels(amountTicks)).toContain('1,5k');
  });
});

describe('date axis', () => {
  test.each([
    ['one entry', ['2024-05-18'], ['May 18, 2024']],
    ['one day', ['2024-05-18', '2024-05-18'], ['May 18, 2024']],
    ['adjacent days', ['2024-05-18', '2024-05-19'], ['May 18, 2024', 'May 19, 2024']],
    ['months', ['2024-01-20', '2024-11-05'], ['Apr 2024', 'Jul 2024', 'Oct 2024']],
    ['adjacent year-only dates', ['2019', '2020'], ['2019', '2020']],
    ['centuries', ['1650', '2026-05-18'], ['1700', '1800', '1900', '2000']],
  ])('labels %s', (_, dates, expectedLabels) => {
    expect(getLabels(createChart(dates).dateTicks)).toEqual(expectedLabels);
  });
});

describe('for any entries', () => {
  const dateArbitrary = fc
    .tuple(
      fc.oneof(
        ...['1000', '2020', '2026-11'].map((minDate) =>
          fc.date({ min: new Date(minDate), max: new Date('2027'), noInvalidDate: true }),
        ),
      ),
      fc.constantFrom(4, 7, 10),
    )
    .map(([date, length]) => date.toISOString().slice(0, length));
  const chartArbitrary = fc
    .tuple(fc.array(dateArbitrary, { minLength: 1 }), fc.array(fc.nat(MAX_AMOUNT_CENTS)))
    .map(([dates, amountsCents]) => createChart(dates.sort(), amountsCents));

  test('every point lies inside the plot', () => {
    fc.assert(
      fc.property(chartArbitrary, ({ points, plot }) =>
        points.every(({ x, y }) => x > plot.left && x < plot.right && y > 0 && y <= plot.bottom),
      ),
    );
  });

  test('date labels neither overlap nor leave the drawing', () => {
    fc.assert(
      fc.property(chartArbitrary, ({ dateTicks }) => {
        const labelEdges = dateTicks.flatMap(({ label, offset }) => {
          const halfWidth = estimateLabelWidth(label) / 2;
          return [Math.round(offset - halfWidth), Math.round(offset + halfWidth)];
        });
        const edges = [0, ...labelEdges, SIZE.width];

        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      }),
    );
  });
});

describe('findNearestPoint', () => {
  const points = [
    { entryId: 'early', x: 10, y: 100 },
    { entryId: 'lateLow', x: 200, y: 120 },
    { entryId: 'lateHigh', x: 200, y: 20 },
  ];

  test('prefers the nearest date to the nearest amount', () => {
    expect(findNearestPoint(points, { x: 100, y: 20 }).entryId).toBe('early');
  });

  test('chooses by amount among the points of one date', () => {
    expect(findNearestPoint(points, { x: 190, y: 110 }).entryId).toBe('lateLow');
  });
});
