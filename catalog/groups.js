import { filterEntries } from './filters';
import { groupBy } from './group-by';
import { getCollator } from './sort';
import { STATUSES } from './status';

/**
 * Groups `entries` by `field` ("series" or "manufacturer"), ignoring letter case and skipping
 * entries without a value. Returns `[{ key, name, entries }]` in order of first occurrence.
 * `name` is the spelling on the lowest catalog number, so it does not depend on the sort order.
 */
export function groupByName(entries, field) {
  const entriesByKey = groupBy(entries, (entry) => entry.nameKeys[field]);
  entriesByKey.delete(null);
  return Array.from(entriesByKey, ([key, members]) => {
    const first = members.reduce((a, b) =>
      a.puzzle.catalogNumber < b.puzzle.catalogNumber ? a : b,
    );
    return { key: `${field}:${key}`, name: first.puzzle[field], entries: members };
  });
}

function groupBySeries(entries, locale) {
  const collator = getCollator(locale);
  const groups = groupByName(entries, 'series').sort((a, b) => collator.compare(a.name, b.name));
  const entriesWithoutSeries = entries.filter(({ puzzle }) => puzzle.series === null);
  if (entriesWithoutSeries.length > 0) {
    groups.push({ key: 'no-series', name: null, entries: entriesWithoutSeries });
  }
  return groups;
}

/** Splits `entries` into the groups of `groupKey`, keeping their order within each group. */
export function groupEntries(entries, groupKey, locale) {
  if (groupKey === 'none') return [{ key: 'all', entries }];
  if (groupKey === 'series') return groupBySeries(entries, locale);
  return STATUSES.map((status) => ({
    key: status,
    status,
    entries: filterEntries(entries, { status }),
  }));
}
