import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createBrowserDevice } from './device';
import { fillSampleCollection } from './sample';

async function startPreview() {
  const device = await createBrowserDevice();
  if (new URLSearchParams(location.search).has('sample')) await fillSampleCollection(device);
  registerRootComponent(() => <App device={device} />);
}

startPreview();
