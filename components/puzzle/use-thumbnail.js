import { useEffect, useState } from 'react';
import { getServices } from '../../global/services';

/**
 * Returns the thumbnail `uri` of `imageFile`, or null while there is none to show. After the image
 * view calls `onError`, the thumbnail is rebuilt once from the full image.
 */
export function useThumbnail(imageFile) {
  const [repair, setRepair] = useState(null);
  // A recycled list cell keeps its state, so the state names the file that it is about.
  const phase = repair && repair.imageFile === imageFile ? repair.phase : 'stored';

  useEffect(() => {
    if (phase !== 'rebuilding') return undefined;
    const controller = new AbortController();
    const finishWith = (nextPhase) => {
      if (!controller.signal.aborted) setRepair({ imageFile, phase: nextPhase });
    };
    getServices()
      .imageStore.ensureThumbnail(imageFile, controller.signal)
      .then(
        () => finishWith('rebuilt'),
        () => finishWith('missing'),
      );
    return () => controller.abort();
  }, [imageFile, phase]);

  const isAvailable = imageFile !== null && (phase === 'stored' || phase === 'rebuilt');
  return {
    uri: isAvailable ? getServices().imageStore.getThumbnailUri(imageFile) : null,
    onError: () => setRepair({ imageFile, phase: phase === 'stored' ? 'rebuilding' : 'missing' }),
  };
}
