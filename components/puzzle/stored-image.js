import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with the local file `uri`. Without a `label` the image is decorative. */
export default function StoredImage({ uri, label = '', ...props }) {
  return (
    <Image
      source={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      // Without a key, a recycled view shows its previous image until the next one has loaded.
      recyclingKey={uri}
      // On iOS the disk cache would keep a second copy that outlives the deleted file.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
