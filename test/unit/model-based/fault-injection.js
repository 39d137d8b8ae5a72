/**
 * A fault is `{ kind, callIndex }` and starts at the adapter call with that index.
 * - `single`: only that call fails.
 * - `diskFull`: that call and all later calls fail.
 * - `crash`: like diskFull, but not even a ROLLBACK takes effect. The caller must restart the app.
 */
export const FAULT_KINDS = ['single', 'diskFull', 'crash'];

const isFunction = (value) => typeof value === 'function';

function truncateBytes(value) {
  return ArrayBuffer.isView(value) ? value.subarray(0, value.length / 2) : value;
}

export function createFaultInjector() {
  let activeFault = null;
  let callCount = 0;

  /** Performs the part of a call that takes effect although the call fails. */
  async function applyPartialEffect(name, method, args, isFirstFailure) {
    // The system releases a descriptor, and SQLite ends a transaction, even after an I/O error.
    const isRelease = name === 'close' || (args[0] === 'ROLLBACK' && activeFault.kind !== 'crash');
    const isPartialWrite = isFirstFailure && args.some(ArrayBuffer.isView);
    if (isRelease || isPartialWrite) await method(...args.map(truncateBytes));
  }

  async function callMethod(name, method, args) {
    const callIndex = callCount;
    callCount += 1;
    if (activeFault) {
      const isFirstFailure = callIndex === activeFault.callIndex;
      if (isFirstFailure || (activeFault.kind !== 'single' && callIndex > activeFault.callIndex)) {
        await applyPartialEffect(name, method, args, isFirstFailure);
        throw new Error(`Injected fault in ${name}, callIndex=${callIndex}: no space left`);
      }
    }
    const result = await method(...args);
    // openConnection, openReader and openWriter resolve to further adapters.
    return name.startsWith('open') ? wrapAdapter(result) : result;
  }

  /** Returns a copy of `adapter` whose asynchronous methods are subject to the active fault. */
  function wrapAdapter(adapter) {
    const wrappedMethods = Object.entries(adapter)
      // startTestApp calls closeAsync to simulate the end of the process, which cannot fail.
      .filter(([name, value]) => isFunction(value) && name !== 'closeAsync')
      .map(([name, method]) => [name, (...args) => callMethod(name, method, args)]);
    return { ...adapter, ...Object.fromEntries(wrappedMethods) };
  }

  /**
   * Runs `action` under `fault`, which may be null. Returns the action's `error` or null, and
   * `faultKind`, which is null if the action ended before the fault's call.
   */
  async function runWithFault(fault, action) {
    activeFault = fault;
    callCount = 0;
    const error = await action().then(
      () => null,
      (reason) => reason,
    );
    activeFault = null;
    return { error, faultKind: fault && callCount > fault.callIndex ? fault.kind : null };
  }

  return { wrapAdapter, runWithFault };
}
