import { createBrowserDevice } from '../../../dev/device';
import { mountApp } from '../../../dev/mount-app';
import { addFaults } from './faults';
import { storageAccess } from './storage-access';

// The entry point of the end-to-end tests: the preview's device, plus faults that a test can switch on.
async function startTestApp() {
  window.faults ??= {};
  window.storageAccess = storageAccess;
  const device = addFaults(await createBrowserDevice(), window.faults);
  mountApp(device);
}

startTestApp();
