import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../global/language';
import { createThemedStyles } from '../../global/theme';
import { formatCatalogNumber, formatPieceCount, joinParts } from '../puzzle/labels';
import IconButton from '../ui/icon-button';
import Text from '../ui/text';

const ZOOM_STEP = 1.5;

function RoundButton(props) {
  const styles = useStyles();
  return <IconButton color="onViewer" style={styles.roundButton} {...props} />;
}

/** The buttons and the caption over the image. `index` and `count` locate it among all the images. */
export default function ViewerControls({ puzzle, index, count, onStep, onZoom, onClose }) {
  const { t } = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSiblings = count > 1;
  const position = hasSiblings && t('counts.partOfTotal', { part: index + 1, total: count });

  return (
    <View style={[styles.layer, insets]}>
      <View style={styles.topRow}>
        <RoundButton icon="close" label={t('actions.close')} onPress={onClose} />
        <View style={styles.zoomButtons}>
          <RoundButton
            icon="magnify-minus-outline"
            label={t('viewer.zoomOut')}
            onPress={() => onZoom(1 / ZOOM_STEP)}
          />
          <RoundButton
            icon="magnify-plus-outline"
            label={t('viewer.zoomIn')}
            onPress={() => onZoom(ZOOM_STEP)}
          />
        </View>
      </View>
      <View style={styles.caption}>
        {hasSiblings && (
          <IconButton
            icon="chevron-left"
            color="onViewer"
            label={t('viewer.previous')}
            disabled={index === 0}
            onPress={() => onStep(-1)}
          />
        )}
        <View style={styles.captionTexts}>
          <Text
            role="heading"
            size={16}
            weight="semibold"
            color="onViewer"
            numberOfLines={2}
            style={styles.captionText}
          >
            {puzzle.title}
          </Text>
          <Text size={12} color="onViewer" style={styles.captionText}>
            {joinParts(formatCatalogNumber(puzzle), formatPieceCount(t, puzzle), position)}
          </Text>
        </View>
        {hasSiblings && (
          <IconButton
            icon="chevron-right"
            color="onViewer"
            label={t('viewer.next')}
            disabled={index === count - 1}
            onPress={() => onStep(1)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: 12,
    pointerEvents: 'box-none',
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  zoomButtons: { flexDirection: 'row', gap: 8 },
  roundButton: { backgroundColor: colors.viewerControl },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: 6,
    borderRadius: 20,
    backgroundColor: colors.viewerControl,
  },
  captionTexts: { flex: 1, padding: 4 },
  captionText: { textAlign: 'center' },
}));
