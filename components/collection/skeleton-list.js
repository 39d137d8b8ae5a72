import { useWindowDimensions, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { CARD_GAP, CONTROL_RADIUS, createThemedStyles, GUTTER } from '../../global/theme';
import { summaryFrameStyles } from '../puzzle/puzzle-summary';
import Card from '../ui/card';
import CardRow from './card-row';
import { getColumnCount } from './columns';

const ROW_COUNT = 6;

function SkeletonCard() {
  const styles = useStyles();
  return (
    <Card style={summaryFrameStyles.list}>
      <View style={styles.thumbnail} />
      <View style={styles.lines}>
        {['45%', '80%', '30%'].map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </View>
    </Card>
  );
}

export default function SkeletonList() {
  const { t } = useTranslator();
  const styles = useStyles();
  const columnCount = getColumnCount('list', useWindowDimensions().width);
  const cards = Array(columnCount).fill(<SkeletonCard />);
  return (
    <View accessible role="progressbar" aria-label={t('collection.loading')} style={styles.list}>
      <Card style={styles.searchField} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <CardRow key={index} cards={cards} columnCount={columnCount} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, overflow: 'hidden' },
  searchField: { height: 48, marginHorizontal: GUTTER, marginTop: CARD_GAP, marginBottom: 52 },
  thumbnail: { width: 102, height: 88, borderRadius: CONTROL_RADIUS, backgroundColor: colors.well },
  lines: { flex: 1, justifyContent: 'space-evenly' },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.well },
}));
