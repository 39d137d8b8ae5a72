import { registerRootComponent } from 'expo';
import App from '../App';

// A phone keeps a covered screen laid out. React Navigation's browser build collapses it to zero size,
// which makes FlashList measure every row as empty and lose its scroll position.
const PAGE_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

/** Renders the app with `device` in the browser page. */
export function mountApp(device) {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_CSS }));
  registerRootComponent(() => <App device={device} />);
}
