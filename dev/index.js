import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createBrowserDevice } from './device';
import { fillSampleCollection } from './sample';

async function startPreview() {
  const device = await createBrowserDevice();
  if (new URLSearchParams(location.search).has('sample')) {
    // The app starts even after a failure, because it has a screen for an unreadable database.
    await fillSampleCollection(device).catch(console.error);
  }
  registerRootComponent(() => <App device={device} />);
}

startPreview();
