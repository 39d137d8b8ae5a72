import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createBrowserDevice } from './device';

async function startPreview() {
  const device = await createBrowserDevice();
  registerRootComponent(() => <App device={device} />);
}

startPreview();
