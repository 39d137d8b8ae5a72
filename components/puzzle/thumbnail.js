import { View } from 'react-native';
import { CONTROL_RADIUS, createThemedStyles } from '../../global/theme';
import Placeholder from './placeholder';
import StoredImage from './stored-image';
import { useThumbnail } from './use-thumbnail';

export default function Thumbnail({ puzzle, style }) {
  const styles = useStyles();
  const { uri, onError } = useThumbnail(puzzle.imageFile);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <StoredImage uri={uri} onError={onError} />
      ) : (
        <Placeholder catalogNumber={puzzle.catalogNumber} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: CONTROL_RADIUS, backgroundColor: colors.well },
}));
