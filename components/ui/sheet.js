import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { CARD_GAP, createThemedStyles, GUTTER } from '../../global/theme';
import IconButton from './icon-button';
import OverlayTitle from './overlay-title';
import SlideInView from './slide-in-view';

/**
 * A bottom sheet, to be shown with openOverlay. The children scroll above a fixed `footer`.
 * A virtualized `list` replaces the children and gets the full height.
 */
export default function Sheet({ title, list, footer, children }) {
  const { t } = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top + GUTTER }]}>
      <SlideInView
        style={[styles.sheet, list && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <OverlayTitle numberOfLines={2} style={styles.title}>
            {title}
          </OverlayTitle>
          <IconButton icon="close" label={t('actions.close')} onPress={closeOverlay} />
        </View>
        {list ?? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SlideInView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingTop: 10,
    paddingBottom: 4,
  },
  title: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: CARD_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
