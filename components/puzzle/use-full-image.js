import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getServices } from '../../global/services';
import { ANIMATION_DURATION } from '../../global/theme';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/**
 * Returns the `aspectRatio` of the stored image `imageFile` and the `imageProps` for a StoredImage that
 * shows all of it. `imageProps` is null if there is no image or its file cannot be loaded.
 */
export function useFullImage(imageFile) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedFile, setFailedFile] = useState(null);
  const isMotionReduced = useReducedMotion();
  if (imageFile === null || imageFile === failedFile) {
    return { aspectRatio: DEFAULT_ASPECT_RATIO, imageProps: null };
  }

  const imageProps = {
    uri: getServices().imageStore.getImageUri(imageFile),
    contentFit: 'contain',
    // Keeps the full resolution for zooming, and the reported size exact.
    allowDownscaling: false,
    transition: isMotionReduced ? 0 : ANIMATION_DURATION,
    onLoad: ({ source }) => setAspectRatio(source.width / source.height),
    onError: () => setFailedFile(imageFile),
  };
  return { aspectRatio, imageProps };
}
