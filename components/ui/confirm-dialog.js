import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { CARD_GAP, createThemedStyles, GUTTER } from '../../global/theme';
import Button from './button';
import OverlayTitle from './overlay-title';
import SlideInView from './slide-in-view';
import Text from './text';
import WrappingRow from './wrapping-row';

/** A question with two answers, to be shown with openOverlay. The children go above the buttons. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
}) {
  const { t } = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleConfirm() {
    closeOverlay();
    onConfirm();
  }

  return (
    <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <SlideInView style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          <Text color="muted">{message}</Text>
          {children}
          <WrappingRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={closeOverlay}
            />
            <Button label={confirmLabel} onPress={handleConfirm} />
          </WrappingRow>
        </ScrollView>
      </SlideInView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  content: { gap: CARD_GAP, padding: 20 },
}));
