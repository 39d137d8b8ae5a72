import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { CARD_RADIUS } from '../../global/theme';
import Placeholder from '../puzzle/placeholder';
import StoredImage from '../puzzle/stored-image';
import { useFullImage } from '../puzzle/use-full-image';
import Touchable from '../ui/touchable';
import RetryDownload from './retry-download';

const MAX_WINDOW_HEIGHT_RATIO = 0.55;

/** The whole image, uncropped, or the placeholder if there is none. */
export default function Cover({ puzzle }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const route = useRoute();
  const { aspectRatio, imageProps } = useFullImage(puzzle.imageFile);
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO * aspectRatio;

  if (!imageProps) {
    return (
      <>
        <View style={styles.placeholder}>
          <Placeholder catalogNumber={puzzle.catalogNumber} />
        </View>
        {puzzle.imageUrl && <RetryDownload puzzle={puzzle} />}
      </>
    );
  }
  return (
    <Touchable
      aria-label={t('detail.viewImage')}
      onPress={() => navigation.navigate('Viewer', { id: puzzle.id, detailRouteKey: route.key })}
      style={[styles.button, { maxWidth }]}
    >
      <View style={[styles.image, { aspectRatio }]}>
        <StoredImage {...imageProps} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 180, overflow: 'hidden', borderRadius: CARD_RADIUS },
  button: { alignSelf: 'center', width: '100%' },
  image: { width: '100%', overflow: 'hidden', borderRadius: CARD_RADIUS },
});
