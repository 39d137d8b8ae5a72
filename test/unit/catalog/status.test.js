import * as fc from 'fast-check';
import { getDurationInDays, getStatusFields, STATUSES } from '../../../catalog/status';
import { buildPuzzle, TODAY } from '../../support/puzzles';

const STARTED = { status: 'in_progress', startedAt: '2027-01-02', completedAt: null };
const COMPLETED = { status: 'completed', startedAt: '2024-02-01', completedAt: '2024-02-20' };
const NOT_STARTED = { status: 'not_started', startedAt: null, completedAt: null };

test.each([
  [
    'starting sets the start date to today',
    NOT_STARTED,
    { status: 'in_progress', startedAt: TODAY, completedAt: null },
  ],
  [
    'completing an unstarted puzzle sets both dates',
    NOT_STARTED,
    { status: 'completed', startedAt: TODAY, completedAt: TODAY },
  ],
  [
    'completing keeps the start date',
    STARTED,
    { ...STARTED, status: 'completed', completedAt: TODAY },
  ],
  [
    'resuming keeps the start date and clears the completion',
    COMPLETED,
    { ...COMPLETED, status: 'in_progress', completedAt: null },
  ],
  ['going back to not started clears both dates', COMPLETED, NOT_STARTED],
  ['setting the current status changes nothing', COMPLETED, COMPLETED],
])('%s', (_, current, expected) => {
  expect(getStatusFields(buildPuzzle(current), expected.status, TODAY)).toEqual(expected);
});

test('no status change puts the completion before the start, even if the clock goes back', () => {
  const day = fc.integer({ min: 10, max: 28 }).map((dayOfMonth) => `2027-01-${dayOfMonth}`);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...STATUSES), day)), (changes) => {
      let fields = NOT_STARTED;
      for (const [status, today] of changes) {
        fields = getStatusFields(fields, status, today);
        expect(fields.completedAt === null || fields.completedAt >= fields.startedAt).toBe(true);
      }
    }),
  );
});

test.each([
  ['counts the first and the last day', COMPLETED, 20],
  ['runs until today while in progress', STARTED, 7],
  [
    'is not affected by daylight saving time',
    { ...COMPLETED, startedAt: '2024-03-01', completedAt: '2024-04-01' },
    32,
  ],
  ['is unknown without a start date', { ...COMPLETED, startedAt: null }, null],
  ['is unknown without a completion date', { ...COMPLETED, completedAt: null }, null],
])('the duration %s', (_, fields, expected) => {
  expect(getDurationInDays(fields, TODAY)).toBe(expected);
});
