import { filterEntries } from './filters';
import { getCollator } from './sort';
import { STATUSES } from './status';

/**
 * Groups `entries` by `field` ("series" or "manufacturer"), ignoring letter case and skipping
 * entries without a value. Returns `[{ key, name, entries }]` in order of first occurrence.
 * `name` is the spelling on the lowest catalog number, so it does not depend on the sort order.
 */
export function groupByName(entries, field) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = entry.nameKeys[field];
    if (key === null) continue;
    if (entriesByKey.has(key)) entriesByKey.get(key).push(entry);
    else entriesByKey.set(key, [entry]);
  }
  return Array.from(entriesByKey, ([key, members]) => {
    const first = members.reduce((a, b) =>
      a.puzzle.catalogNumber < b.puzzle.catalogNumber ? a : b,
    );
    return { key: `${field}:${key}`, name: first.puzzle[field], entries: members };
  });
}

/** Returns the result of groupByName in the alphabetical order of `locale`. */
export function groupByNameSorted(entries, field, locale) {
  const collator = getCollator(locale);
  return groupByName(entries, field).sort((a, b) => collator.compare(a.name, b.name));
}

const GROUP_BUILDERS = {
  none: (entries) => [{ key: 'all', entries }],
  status: (entries) =>
    STATUSES.map((status) => ({
      key: status,
      status,
      entries: filterEntries(entries, { status }),
    })),
  series: (entries, locale) => [
    ...groupByNameSorted(entries, 'series', locale),
    {
      key: 'no-series',
      name: null,
      entries: entries.filter(({ puzzle }) => puzzle.series === null),
    },
  ],
};

/** Splits `entries` into the non-empty groups of `groupKey`, keeping their order in each group. */
export function groupEntries(entries, groupKey, locale) {
  return GROUP_BUILDERS[groupKey](entries, locale).filter((group) => group.entries.length > 0);
}
