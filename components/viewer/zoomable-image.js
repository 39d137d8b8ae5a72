import { useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import Placeholder from '../puzzle/placeholder';
import StoredImage from '../puzzle/stored-image';
import { useFullImage } from '../puzzle/use-full-image';

const MAX_SCALE = 5;
const MAX_SCALE_FOR_SWIPE = 1.05;
const SWIPE_DISTANCE = 60;

function getSwipeDirection({ translationX, translationY }) {
  if (Math.max(Math.abs(translationX), Math.abs(translationY)) < SWIPE_DISTANCE) return null;
  if (Math.abs(translationX) > Math.abs(translationY)) return translationX < 0 ? 'left' : 'right';
  return translationY < 0 ? 'up' : 'down';
}

/** `zoomRef` receives the ResumableZoom. `swipeHandlers` maps a swipe direction to a callback. */
export default function ZoomableImage({ puzzle, zoomRef, swipeHandlers, onTap }) {
  const windowSize = useWindowDimensions();
  const { aspectRatio, imageProps } = useFullImage(puzzle.imageFile);

  function handlePanEnd(event) {
    // While zoomed in, a drag only pans: leaving the image would lose the area being worked on.
    if (zoomRef.current.getState().scale <= MAX_SCALE_FOR_SWIPE) {
      swipeHandlers[getSwipeDirection(event)]?.();
    }
  }

  return (
    <ResumableZoom
      // A rotation invalidates the pan offset, so it starts a new zoom state.
      key={windowSize.width}
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panMode="friction"
      onTap={onTap}
      onPanEnd={handlePanEnd}
    >
      <View style={fitContainer(aspectRatio, windowSize)}>
        {imageProps ? (
          <StoredImage {...imageProps} label={puzzle.title} />
        ) : (
          <Placeholder catalogNumber={puzzle.catalogNumber} />
        )}
      </View>
    </ResumableZoom>
  );
}
