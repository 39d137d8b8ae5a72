import { useNavigation } from '@react-navigation/native';
import { usePuzzleCount } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { useSetting } from '../settings/use-setting';
import IconButton from '../ui/icon-button';
import PickNextSheet from './pick-next-sheet';

const LAYOUT_ICONS = { list: 'view-agenda-outline', grid: 'view-grid-outline' };

export default function HeaderActions() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [layout, setLayout] = useSetting('layout');
  const hasPuzzles = usePuzzleCount() > 0;
  const otherLayout = layout === 'list' ? 'grid' : 'list';
  return (
    <>
      {hasPuzzles && (
        <IconButton
          icon="dice-5-outline"
          label={t('collection.pickNext.title')}
          onPress={() => openOverlay(<PickNextSheet />)}
        />
      )}
      <IconButton
        icon="chart-donut"
        label={t('insights.title')}
        onPress={() => navigation.navigate('Insights')}
      />
      {hasPuzzles && (
        <IconButton
          icon={LAYOUT_ICONS[otherLayout]}
          label={t(`collection.layout.${otherLayout}`)}
          onPress={() => setLayout(otherLayout)}
        />
      )}
    </>
  );
}
