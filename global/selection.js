import { create } from 'zustand';

/** `selectedIds` is a Set of puzzle ids in selection mode, and null outside it. */
export const useSelectionStore = create(() => ({ selectedIds: null }));

export function useIsSelecting() {
  return useSelectionStore((state) => state.selectedIds !== null);
}

/** Adds `ids` to the selection, entering selection mode if necessary. */
export function selectPuzzles(ids) {
  useSelectionStore.setState(({ selectedIds }) => ({
    selectedIds: new Set([...(selectedIds ?? []), ...ids]),
  }));
}

export function toggleSelection(id) {
  useSelectionStore.setState((state) => {
    const selectedIds = new Set(state.selectedIds);
    if (!selectedIds.delete(id)) selectedIds.add(id);
    return { selectedIds };
  });
}

export function endSelection() {
  useSelectionStore.setState({ selectedIds: null });
}
