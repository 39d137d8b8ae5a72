import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP, GUTTER } from '../../global/theme';
import ActiveFilters from './active-filters';
import DownloadProgress from './download-progress';
import StatusPills from './status-pills';
import Toolbar from './toolbar';

const MIN_WIDTH_FOR_ONE_ROW = 720;

/** Everything that stays fixed above the list. */
export default function Controls({ statusCounts }) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <View style={styles.controls}>
      <View style={isWide ? styles.row : styles.column}>
        <View style={[styles.gutters, isWide && styles.toolbarCell]}>
          <Toolbar />
        </View>
        <View style={[styles.gutters, isWide && styles.pillsCell]}>
          <StatusPills statusCounts={statusCounts} />
        </View>
      </View>
      <View style={styles.gutters}>
        <ActiveFilters />
        <DownloadProgress />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: CARD_GAP },
  gutters: { paddingHorizontal: GUTTER },
  column: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: 6 },
  toolbarCell: { flex: 2, paddingRight: 0 },
  pillsCell: { flex: 3 },
});
