/** The icon and the color token of each status. */
export const STATUS_APPEARANCE = {
  not_started: { icon: 'circle-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-clock', tone: 'warning' },
  completed: { icon: 'check-circle', tone: 'success' },
};
