import { Keyboard } from 'react-native';
import { create } from 'zustand';

/**
 * The open sheet or dialog. All share one native Modal, because iOS refuses to present a Modal while
 * another is being dismissed, which would break going from one sheet to the next.
 */
export const useOverlayStore = create(() => ({ element: null }));

/** Shows `element`, which renders a Sheet or a Dialog, in place of any open one. */
export function openOverlay(element) {
  Keyboard.dismiss();
  useOverlayStore.setState({ element });
}

export function closeOverlay() {
  useOverlayStore.setState({ element: null });
}
