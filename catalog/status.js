import { countDays } from './dates';

export const STATUSES = ['not_started', 'in_progress', 'completed'];

/** Returns the status that follows `status`, or undefined after `completed`. */
export function getNextStatus(status) {
  return STATUSES[STATUSES.indexOf(status) + 1];
}

/** Returns `{ status, startedAt, completedAt }` after moving `puzzle` to `status` on `today`. */
export function getStatusFields(puzzle, status, today) {
  const { startedAt, completedAt } = puzzle;
  if (status === puzzle.status) return { status, startedAt, completedAt };
  if (status === 'not_started') return { status, startedAt: null, completedAt: null };
  if (status === 'in_progress') return { status, startedAt: startedAt ?? today, completedAt: null };
  // startedAt can be in the future after an import or a time zone change.
  const hasValidStart = startedAt !== null && startedAt <= today;
  return { status, startedAt: hasValidStart ? startedAt : today, completedAt: today };
}

/** Returns the days that `puzzle` took or has been in progress, or null if a date is missing. */
export function getDurationInDays({ status, startedAt, completedAt }, today) {
  const endDate = { not_started: null, in_progress: today, completed: completedAt }[status];
  if (startedAt === null || endDate === null || endDate < startedAt) return null;
  return countDays(startedAt, endDate);
}
