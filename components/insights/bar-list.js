import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { TOUCH_TARGET } from '../../global/theme';
import { useOpenCollection } from '../collection/use-open-collection';
import Button from '../ui/button';
import ProgressBar from '../ui/progress-bar';
import Text from '../ui/text';
import Touchable from '../ui/touchable';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 20;

/**
 * Horizontal bars that each open the collection. `toBar(row)` returns
 * `{ label, value, fraction, filters }` and is called only for the visible `rows`.
 */
export default function BarList({ rows, toBar, color }) {
  const { t } = useTranslator();
  const openCollection = useOpenCollection();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const bars = rows.slice(0, visibleCount).map(toBar);
  return (
    <View>
      {bars.map(({ label, value, fraction, filters }) => (
        <Touchable
          key={label}
          aria-label={`${label}, ${value}`}
          onPress={() => openCollection(filters)}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text weight="medium" numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            <Text size={12} color="muted">
              {value}
            </Text>
          </View>
          <ProgressBar fraction={fraction} color={color} />
        </Touchable>
      ))}
      {rows.length > visibleCount && (
        <Button
          variant="plain"
          label={t('actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, minHeight: TOUCH_TARGET, paddingVertical: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
