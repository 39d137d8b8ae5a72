import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import DeleteDialog from '../puzzle/delete-dialog';
import { formatCatalogNumber } from '../puzzle/labels';
import BackHeader from '../ui/back-header';
import IconButton from '../ui/icon-button';

export default function DetailHeader({ puzzle }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { id, title } = puzzle;
  return (
    <BackHeader title={formatCatalogNumber(puzzle)}>
      <IconButton
        icon="pencil-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('Editor', { id })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('actions.delete')}
        onPress={() =>
          openOverlay(<DeleteDialog title={t('detail.deleteTitle', { title })} ids={[id]} />)
        }
      />
    </BackHeader>
  );
}
