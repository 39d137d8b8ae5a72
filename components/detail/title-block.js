import { StyleSheet, View } from 'react-native';
import { filterEntries } from '../../catalog/filters';
import { useEntries } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { TOUCH_TARGET } from '../../global/theme';
import { useOpenCollection } from '../collection/use-open-collection';
import { formatCompletion, joinParts } from '../puzzle/labels';
import Icon from '../ui/icon';
import Text from '../ui/text';
import Touchable from '../ui/touchable';

const MAX_LARGE_TITLE_LENGTH = 50;

function SeriesLink({ series }) {
  const { t } = useTranslator();
  const openCollection = useOpenCollection();
  const seriesEntries = filterEntries(useEntries(), { series });
  return (
    <Touchable onPress={() => openCollection({ series })} style={styles.link}>
      <Text weight="medium" color="accent" style={styles.linkText}>
        {joinParts(series, formatCompletion(t, seriesEntries))}
      </Text>
      <Icon name="chevron-right" size={18} color="accent" />
    </Touchable>
  );
}

export default function TitleBlock({ puzzle }) {
  return (
    <View>
      <Text
        role="heading"
        size={puzzle.title.length > MAX_LARGE_TITLE_LENGTH ? 18 : 24}
        weight="semibold"
        selectable
      >
        {puzzle.title}
      </Text>
      {puzzle.series && <SeriesLink series={puzzle.series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without spreading the two lines apart.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    paddingVertical: 10,
  },
  linkText: { flexShrink: 1 },
});
