export const LANGUAGES = ['en', 'de', 'fr', 'es'];

/** The allowed values of each user preference. The first value is the default. */
export const SETTING_OPTIONS = {
  theme: ['system', 'light', 'dark'],
  language: ['system', ...LANGUAGES],
  sortKey: ['number', 'name_asc', 'name_desc', 'pieces', 'year', 'recent'],
  groupKey: ['none', 'status', 'series'],
  layout: ['list', 'grid'],
};

export const DEFAULT_SETTINGS = {
  ...Object.fromEntries(Object.entries(SETTING_OPTIONS).map(([key, [first]]) => [key, first])),
  // ISO timestamps of the last full backup that was saved to a directory and that was shared.
  backupSavedAt: null,
  backupSharedAt: null,
};
