import { useMemo } from 'react';
import { create } from 'zustand';
import { countByStatus, filterEntries, NO_FILTERS } from '../catalog/filters';
import { groupEntries } from '../catalog/groups';
import { searchEntries } from '../catalog/search';
import { useEntries } from './collection';
import { useTranslator } from './language';
import { useSettingsStore } from './settings';

/** The search text, filters and collapsed groups of the collection. None of them is persisted. */
export const useBrowsingStore = create(() => ({
  query: '',
  filters: NO_FILTERS,
  collapsedGroups: {},
}));

/** Whether a search or a filter is active. */
export function useIsFiltered() {
  return useBrowsingStore(
    ({ query, filters }) => query !== '' || Object.values(filters).some(Boolean),
  );
}

// A new search or filter expands every group, so that no match is hidden.

export function setQuery(query) {
  useBrowsingStore.setState({ query, collapsedGroups: {} });
}

export function updateFilters(patch) {
  useBrowsingStore.setState(({ filters }) => ({
    filters: { ...filters, ...patch },
    collapsedGroups: {},
  }));
}

/** Clears the search text and every filter other than those in `filters`. */
export function resetBrowsing(filters = {}) {
  useBrowsingStore.setState({
    query: '',
    filters: { ...NO_FILTERS, ...filters },
    collapsedGroups: {},
  });
}

export function toggleGroup(key) {
  useBrowsingStore.setState(({ collapsedGroups }) => ({
    collapsedGroups: { ...collapsedGroups, [key]: !collapsedGroups[key] },
  }));
}

/**
 * Returns the collection as currently searched, filtered and sorted: flat as `entries`, and as
 * `groups`. `statusCounts` ignores the status filter, since it labels that filter's options.
 */
export function useVisibleCollection() {
  const allEntries = useEntries();
  const query = useBrowsingStore((state) => state.query);
  const filters = useBrowsingStore((state) => state.filters);
  const groupKey = useSettingsStore((settings) => settings.groupKey);
  const isFiltered = useIsFiltered();
  const { locale } = useTranslator();

  return useMemo(() => {
    const { status, ...otherFilters } = filters;
    const matches = filterEntries(searchEntries(allEntries, query), otherFilters);
    const entries = filterEntries(matches, { status });
    const groups = groupEntries(entries, groupKey, locale);
    return {
      entries,
      groups: isFiltered ? groups.filter((group) => group.entries.length > 0) : groups,
      statusCounts: countByStatus(matches),
    };
  }, [allEntries, query, filters, isFiltered, groupKey, locale]);
}
