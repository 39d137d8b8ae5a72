import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslator } from '../../global/language';
import { createThemedStyles, GUTTER } from '../../global/theme';
import Icon from '../ui/icon';
import Touchable from '../ui/touchable';

export default memo(function AddButton() {
  const { t } = useTranslator();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('actions.addPuzzle')}
      onPress={() => navigation.navigate('Editor')}
      style={styles.button}
    >
      <Icon name="plus" size={30} color="onAccent" />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: colors.brand,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
}));
