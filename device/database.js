import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

export function openConnection() {
  // A recreated Android activity opens the database again in the same JavaScript runtime. A shared
  // native connection would be closed as soon as the first wrapper object is garbage collected.
  return openDatabaseAsync('jigshelf.db', { useNewConnection: Platform.OS === 'android' });
}
