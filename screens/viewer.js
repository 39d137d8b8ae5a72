import { CommonActions } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSlideshow } from '../components/viewer/use-slideshow';
import ViewerControls from '../components/viewer/viewer-controls';
import ZoomableImage from '../components/viewer/zoomable-image';
import { createThemedStyles } from '../global/theme';

export default function Viewer({ route, navigation }) {
  const styles = useStyles();
  const { id, detailRouteKey } = route.params;
  const { puzzle, index, count, stepBy } = useSlideshow(id);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const zoomRef = useRef(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The Detail screen below follows the image, so that every way back arrives at the puzzle shown.
  useEffect(() => {
    navigation.dispatch({ ...CommonActions.setParams({ id: puzzle.id }), source: detailRouteKey });
  }, [navigation, detailRouteKey, puzzle.id]);

  const closeViewer = () => navigation.goBack();
  const zoomBy = (factor) => zoomRef.current.zoom(zoomRef.current.getState().scale * factor);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" hidden={!areControlsVisible} />
      <ZoomableImage
        key={puzzle.id}
        puzzle={puzzle}
        zoomRef={zoomRef}
        swipeHandlers={{ left: () => stepBy(1), right: () => stepBy(-1), down: closeViewer }}
        onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
      />
      {areControlsVisible && (
        <ViewerControls
          puzzle={puzzle}
          index={index}
          count={count}
          onStep={stepBy}
          onZoom={zoomBy}
          onClose={closeViewer}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerBackground },
}));
