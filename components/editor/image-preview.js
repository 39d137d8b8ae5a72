import { ActivityIndicator, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { CONTROL_RADIUS, createThemedStyles, useTheme } from '../../global/theme';
import Placeholder from '../puzzle/placeholder';
import StoredImage from '../puzzle/stored-image';
import { useThumbnail } from '../puzzle/use-thumbnail';

export default function ImagePreview({ imageFile, catalogNumber, isLoading }) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const { uri, onError } = useThumbnail(imageFile);
  return (
    <View style={styles.frame}>
      {uri ? (
        <StoredImage uri={uri} label={t('editor.image.preview')} onError={onError} />
      ) : (
        <Placeholder catalogNumber={catalogNumber} />
      )}
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('image.loading')}
          color={colors.onViewer}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, minHeight: 96, overflow: 'hidden', borderRadius: CONTROL_RADIUS },
  spinner: { flexGrow: 1, backgroundColor: colors.scrim },
}));
