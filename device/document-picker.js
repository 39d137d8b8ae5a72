import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/**
 * Resolves to `{ uri, name, size, isCacheCopy }`, or to null if the user cancels. `size` is null or 0
 * when the provider does not know it. The caller owns the file only if `isCacheCopy` is true.
 */
export async function pickDocument() {
  // Android would copy the whole file on the main thread, before the app could check its size.
  const isCacheCopy = Platform.OS !== 'android';
  // Providers disagree on the MIME type of CSV, so any filter would disable some valid files.
  const result = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: isCacheCopy,
    base64: false,
  });
  if (result.canceled) return null;
  const [{ uri, name, size = null }] = result.assets;
  return { uri, name, size, isCacheCopy };
}
