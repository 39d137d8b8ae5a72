import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const PICKER_CANCELED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function copyIntoDirectory(uri, directory) {
  const file = new File(uri);
  // iOS reports a name conflict only as localized text. On Android a content URI has no child path.
  if (Platform.OS === 'ios' && new File(directory, file.name).exists) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (error.code === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    throw error;
  }
}

export const sharing = {
  /** Opens the share sheet. Resolves the same way whether the user shares or cancels. */
  shareFile(uri, { mimeType, title }) {
    return shareAsync(uri, { mimeType, dialogTitle: title });
  },

  /**
   * Resolves to `{ addFile(uri) }`, or to null if the user cancels. `addFile` copies the file under
   * its own name and resolves to false, without writing, if the directory already has that name.
   */
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { addFile: (uri) => copyIntoDirectory(uri, directory) };
    } catch (error) {
      if (PICKER_CANCELED_CODES.includes(error.code)) return null;
      throw error;
    }
  },
};
