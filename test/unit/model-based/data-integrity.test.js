import * as fc from 'fast-check';
import { cleanUpTestApps, startTestApp } from '../../support/app';
import { createFakeDecoder, encodeFakeImage } from '../../support/fake-images';
import { createNodeDevice } from '../../support/node-device';
import { listOrphanFiles, readDatabase, readStores, toModelState } from './app-state';
import { COMMANDS, restartApp } from './commands';
import { createFaultInjector, FAULT_KINDS } from './fault-injection';

// MODEL_RUNS sets the number of sequences and prints the step counts. PROPERTY_SEED sets the seed.
const SEQUENCE_COUNT = Number(process.env.MODEL_RUNS ?? 40);
const TIMEOUT_MILLISECONDS = 60_000 + SEQUENCE_COUNT * 1000;
const INITIAL_STATE = { puzzles: [], theme: 'system' };

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  // An edit makes four adapter calls, and a restore several dozen.
  callIndex: fc.oneof(fc.nat(3), fc.nat(15), fc.nat(45)),
});

const stepArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      input: fc.record(input),
      fault: fc.option(faultArbitrary, { freq: 2 }),
    }),
  })),
);

const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

const { wrapAdapter, runWithFault } = createFaultInjector();

function createFaultyDevice() {
  const device = createNodeDevice();
  const files = wrapAdapter(device.files);
  return {
    ...device,
    ...wrapAdapter({ openConnection: device.openConnection }),
    files,
    decodeImage: createFakeDecoder({ ...device, files }),
    imagePicker: { requestPermission: async () => true },
    // Every URL serves an image that is labeled with that URL.
    startDownload: (url, uri) => ({
      response: files
        .writeBytes(uri, encodeFakeImage({ label: url }))
        .then(() => ({ status: 200, contentType: 'image/jpeg' })),
      cancel: async () => {},
    }),
  };
}

/** Sets the system time to noon of a different day for each `stepIndex`. Returns the model's clock. */
function setClock(stepIndex) {
  const today = new Date(Date.UTC(2027, 0, 1 + stepIndex)).toISOString().slice(0, 10);
  jest.setSystemTime(new Date(`${today}T12:00`));
  return { today, timestamp: new Date().toISOString() };
}

/** Runs one step, checks every invariant, and returns the new `state` and the `faultKind`. */
async function checkStep({ name, input, fault }, context) {
  const { expectedState, runAction } = COMMANDS[name].prepareStep(input, context);

  const { error, faultKind } = await runWithFault(fault, runAction);
  if (error && !faultKind) throw error;
  const isRestart = name === 'restartApp' || faultKind === 'crash';
  if (isRestart && faultKind) await restartApp();

  const storedData = await readDatabase();
  const state = toModelState(storedData);
  if (!error) expect(state).toEqual(expectedState);
  else if (faultKind === 'crash') expect([context.state, expectedState]).toContainEqual(state);
  else expect(state).toEqual(context.state);
  expect(readStores()).toEqual(storedData);
  if (isRestart) expect(listOrphanFiles()).toEqual([]);
  return { state, faultKind };
}

/** A restore over existing puzzles would hide whatever `backup` lacks. */
async function checkBackupOnNewDevice(backup) {
  await startTestApp();
  await checkStep(
    { name: 'restoreBackup', input: { importMode: 'replace', listIndex: 0 }, fault: null },
    { state: INITIAL_STATE, clock: setClock(0), history: { backups: [backup] } },
  );
}

/** Checks `steps` on a new installation and adds them to `stepCounts`, by command and fault kind. */
async function checkSequence(steps, stepCounts) {
  await startTestApp({ device: createFaultyDevice() });
  const history = { statusChange: null, backups: [] };
  let state = INITIAL_STATE;
  for (const [stepIndex, step] of steps.entries()) {
    const context = { state, clock: setClock(stepIndex), stepIndex, history };
    if (COMMANDS[step.name].canRun?.(context) === false) continue;
    const result = await checkStep(step, context);
    state = result.state;
    stepCounts[step.name][result.faultKind ?? 'noFault'] += 1;
  }
  for (const backup of history.backups) await checkBackupOnNewDevice(backup);
}

// Only Date is faked. Imports and exports yield through real timers.
beforeAll(() =>
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  }),
);

test(
  'every change is stored completely or not at all, whichever call fails',
  async () => {
    const stepCounts = Object.fromEntries(
      Object.keys(COMMANDS).map((name) => [name, { noFault: 0, single: 0, diskFull: 0, crash: 0 }]),
    );

    await fc.assert(
      fc
        .asyncProperty(sequenceArbitrary, (steps) => checkSequence(steps, stepCounts))
        .afterEach(cleanUpTestApps),
      { numRuns: SEQUENCE_COUNT, unbiased: true },
    );

    if (process.env.MODEL_RUNS) console.table(stepCounts);
    // Guards against an injector that no longer reaches the adapters.
    const injectedKinds = FAULT_KINDS.filter((kind) =>
      Object.values(stepCounts).some((counts) => counts[kind] > 0),
    );
    expect(injectedKinds).toEqual(FAULT_KINDS);
  },
  TIMEOUT_MILLISECONDS,
);
