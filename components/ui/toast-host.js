import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTranslator } from '../../global/language';
import {
  ANIMATION_DURATION,
  CARD_RADIUS,
  createThemedStyles,
  GUTTER,
  TOUCH_TARGET,
} from '../../global/theme';
import Text from './text';
import Touchable from './touchable';
import { useAnnouncement } from './use-announcement';

// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 140;
// Clears a footer bar that sits on the keyboard.
const KEYBOARD_OFFSET = 80;

function ToastMessage({ messageKey, values, onUndo }) {
  const { t } = useTranslator();
  const styles = useStyles();
  const message = t(messageKey, values);
  useAnnouncement(message);

  function handleUndo() {
    Toast.hide();
    onUndo();
  }

  return (
    <View role="status" style={[styles.toast, !onUndo && styles.passThrough]}>
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={handleUndo} style={styles.undoButton}>
          <Text weight="semibold" color="toastAction">
            {t('actions.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still reach Undo.
const TOAST_CONFIG = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    maxWidth: '92%',
    paddingHorizontal: GUTTER,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 14px ${colors.raisedShadow}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
  undoButton: { justifyContent: 'center', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
}));
