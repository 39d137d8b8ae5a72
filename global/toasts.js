import Toast from 'react-native-toast-message';
import { toAppError } from '../catalog/errors';

const DURATION = 4000;
const UNDO_DURATION = 7000;

/** Shows the message `messageKey`, with an Undo button if `onUndo` is given. */
export function showToast(messageKey, values, { onUndo } = {}) {
  Toast.show({
    visibilityTime: onUndo ? UNDO_DURATION : DURATION,
    props: { messageKey, values, onUndo },
  });
}

/** Shows `error`, unless it only reports that the user canceled. */
export function showErrorToast(error) {
  const { code, values } = toAppError(error, 'unexpected');
  if (code !== 'canceled') showToast(`errors.${code}`, values);
}
