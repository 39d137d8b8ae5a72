import '@expo/metro-runtime';
import { createBrowserDevice } from './device';
import { mountApp } from './mount-app';
import { fillSampleCollection } from './sample';

async function startPreview() {
  const device = await createBrowserDevice();
  if (new URLSearchParams(location.search).has('sample')) {
    // The app starts even after a failure, because it has a screen for an unreadable database.
    await fillSampleCollection(device).catch(console.error);
  }
  mountApp(device);
}

startPreview();
