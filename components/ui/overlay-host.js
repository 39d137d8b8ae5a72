import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { closeOverlay, useOverlayStore } from '../../global/overlay';
import { createThemedStyles } from '../../global/theme';
import { OVERLAY_TITLE_ID } from './overlay-title';

/** Shows the open sheet or dialog. The Modal holds the focus and reports Android's Back button. */
export default function OverlayHost() {
  const styles = useStyles();
  const element = useOverlayStore((state) => state.element);
  // The store outlives this component when Android recreates the activity.
  useEffect(() => closeOverlay, []);
  if (!element) return null;
  return (
    <Modal
      aria-labelledby={OVERLAY_TITLE_ID}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeOverlay}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={closeOverlay}
        style={styles.scrim}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeOverlay}
          style={StyleSheet.absoluteFill}
        />
        {element}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
