import { StyleSheet, View } from 'react-native';
import { CARD_GAP, GUTTER } from '../../global/theme';
import ActiveFilters from './active-filters';
import DownloadProgress from './download-progress';
import StatusPills from './status-pills';
import Toolbar from './toolbar';

/** Everything that stays fixed above the list. */
export default function Controls({ statusCounts }) {
  return (
    <View style={styles.controls}>
      <Toolbar />
      <StatusPills statusCounts={statusCounts} />
      <ActiveFilters />
      <DownloadProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: CARD_GAP },
});
