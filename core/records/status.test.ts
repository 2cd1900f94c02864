import { buildEvent } from '../../dev/data/builders';
import { deriveStatus, getOpenLossEvent } from './status';

const EARLIER_TIMESTAMP = '2026-12-01T12:00:00.000Z';
const LATER_TIMESTAMP = '2026-12-02T12:00:00.000Z';

describe('deriveStatus', () => {
  test('returns owned without events', () => {
    expect(deriveStatus([])).toBe('owned');
  });

  test('returns owned for an earlier owner', () => {
    expect(deriveStatus([buildEvent({ type: 'other', title: 'Earlier owner' })])).toBe('owned');
  });

  test('returns sold while a sold event exists, even before a later acquisition', () => {
    const sale = buildEvent({ type: 'sold', date: '2020' });
    const acquisition = buildEvent({ type: 'acquired', date: '2024' });

    expect(deriveStatus([sale, acquisition])).toBe('sold');
  });

  test('prefers sold to lost', () => {
    expect(deriveStatus([buildEvent({ type: 'lost' }), buildEvent({ type: 'sold' })])).toBe('sold');
  });

  test('returns lost for a loss without a recovery', () => {
    expect(deriveStatus([buildEvent({ type: 'lost' })])).toBe('lost');
  });

  test('returns owned for a recovery dated after the loss, although it was entered first', () => {
    const recovery = buildEvent({ type: 'recovered', date: '2025', createdAt: EARLIER_TIMESTAMP });
    const loss = buildEvent({ type: 'lost', date: '2024', createdAt: LATER_TIMESTAMP });

    expect(deriveStatus([recovery, loss])).toBe('owned');
  });

  test('returns lost for a recovery dated before the loss', () => {
    const loss = buildEvent({ type: 'lost', date: '2025' });
    const recovery = buildEvent({ type: 'recovered', date: '2024' });

    expect(deriveStatus([loss, recovery])).toBe('lost');
  });

  test.each([
    ['2026-05-04', LATER_TIMESTAMP, EARLIER_TIMESTAMP, 'owned'],
    ['2026-05-04', EARLIER_TIMESTAMP, LATER_TIMESTAMP, 'lost'],
    ['2026', LATER_TIMESTAMP, EARLIER_TIMESTAMP, 'owned'],
    ['2026', EARLIER_TIMESTAMP, LATER_TIMESTAMP, 'lost'],
  ])(
    'uses the order of entry for an overlapping recovery date %s, created %s',
    (date, recoveryCreatedAt, lossCreatedAt, expectedStatus) => {
      const loss = buildEvent({ type: 'lost', date: '2026-05-04', createdAt: lossCreatedAt });
      const recovery = buildEvent({ type: 'recovered', date, createdAt: recoveryCreatedAt });

      expect(deriveStatus([loss, recovery])).toBe(expectedStatus);
    },
  );
});

test('getOpenLossEvent returns the loss that follows the last recovery', () => {
  const firstLoss = buildEvent({ type: 'lost', date: '2020' });
  const recovery = buildEvent({ type: 'recovered', date: '2021' });
  const secondLoss = buildEvent({ type: 'lost', date: '2022' });

  expect(getOpenLossEvent([firstLoss, recovery, secondLoss])).toBe(secondLoss);
});
