import { memo } from 'react';
import { View } from 'react-native';
import { setQuery, useBrowsingStore } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { useSettingsStore } from '../../global/settings';
import { createThemedStyles } from '../../global/theme';
import { getSurfaceStyle } from '../ui/card';
import IconButton from '../ui/icon-button';
import SearchField from '../ui/search-field';
import ArrangementSheet from './arrangement-sheet';

function CollectionSearch() {
  const { t } = useTranslator();
  const styles = useStyles();
  const query = useBrowsingStore((state) => state.query);
  return (
    <SearchField
      label={t('collection.search')}
      value={query}
      onChangeText={setQuery}
      style={styles.search}
    />
  );
}

export default memo(function Toolbar() {
  const { t } = useTranslator();
  const styles = useStyles();
  const isGrouped = useSettingsStore((settings) => settings.groupKey !== 'none');
  return (
    <View style={styles.toolbar}>
      <CollectionSearch />
      <IconButton
        icon="sort"
        label={t('collection.sortKey.title')}
        onPress={() => openOverlay(<ArrangementSheet settingKey="sortKey" />)}
        style={styles.button}
      />
      <IconButton
        icon="format-list-group"
        color={isGrouped ? 'accent' : 'heading'}
        label={t('collection.groupKey.title')}
        onPress={() => openOverlay(<ArrangementSheet settingKey="groupKey" />)}
        style={styles.button}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
  button: { ...getSurfaceStyle(colors), width: 48, height: 48 },
}));
