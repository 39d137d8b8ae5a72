import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import App from './App';
import { openConnection } from './device/database';
import { datePicker } from './device/date-picker';
import { pickDocument } from './device/document-picker';
import { startDownload } from './device/download';
import { files } from './device/files';
import { playHaptic } from './device/haptics';
import { decodeImage } from './device/image-codec';
import { imagePicker } from './device/image-picker';
import { sharing } from './device/sharing';
import { system } from './device/system';

const device = {
  createId: randomUUID,
  datePicker,
  decodeImage,
  files,
  imagePicker,
  openConnection,
  pickDocument,
  playHaptic,
  sharing,
  startDownload,
  system,
};

registerRootComponent(() => <App device={device} />);
