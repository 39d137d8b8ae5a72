import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { useBrowsingStore } from '../../../global/browsing';
import { commitChange, useCollectionStore } from '../../../global/collection';
import { useOverlayStore } from '../../../global/overlay';
import { useSelectionStore } from '../../../global/selection';
import { useSettingsStore } from '../../../global/settings';
import { useStartupStore } from '../../../global/startup';
import '../zip-entry';
import { disk } from './disk';

let mockConnection;

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    ...mockConnection,
    prepareAsync: async (sql) => ({
      executeAsync: (parameters) => mockConnection.runAsync(sql, parameters),
      finalizeAsync: async () => {},
    }),
  }),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout engine, and FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const STORES = [
  useBrowsingStore,
  useCollectionStore,
  useOverlayStore,
  useSelectionStore,
  useSettingsStore,
  useStartupStore,
];
// Longer than any animation and shorter than a toast.
const SETTLE_DURATION = 1000;

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  // Expo registers a fallback component first.
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

jest.useFakeTimers();
const Root = loadRootComponent();
const user = userEvent.setup();

/** Returns the strings that are rendered outside <Text>, which a browser shows and a phone rejects. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findUnwrappedStrings);
}

/** Runs pending promises and animations. The clock is fake and no fake does I/O, so nothing polls. */
function flushPendingWork() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION));
}

/** Waits for the screen to settle and checks that a phone could render it. */
export async function waitUntilIdle() {
  await flushPendingWork();
  expect(findUnwrappedStrings(screen.root)).toEqual([]);
}

/** Renders the component that index.js registers, as a new process would, then adds `puzzles`. */
export async function launchApp({ puzzles = [] } = {}) {
  for (const store of STORES) store.setState(store.getInitialState(), true);
  render(<Root />);
  await waitUntilIdle();
  if (puzzles.length > 0) await addPuzzles(puzzles);
}

export async function addPuzzles(puzzles) {
  await act(() => commitChange(() => ({ puzzles })));
  await waitUntilIdle();
}

/** Stops the app as the system would: what unmounting writes to the database and disk is undone. */
export async function killApp() {
  const files = new Map(disk.files);
  await mockConnection.execAsync('BEGIN');
  screen.unmount();
  await flushPendingWork();
  await mockConnection.execAsync('ROLLBACK');
  disk.files = files;
}

/** Remounts the app in the same JavaScript runtime, as Android does when it recreates the activity. */
export async function recreateActivity() {
  screen.unmount();
  await flushPendingWork();
  render(<Root />);
  await waitUntilIdle();
}

export async function pressControl(name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function openSettingsTab() {
  return pressControl('Settings', Platform.select({ ios: 'button', android: 'tab' }));
}

export async function fillField(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

beforeEach(async () => {
  mockConnection = await openNodeConnection();
});

afterEach(async () => {
  await flushPendingWork();
  await mockConnection.closeAsync();
});
