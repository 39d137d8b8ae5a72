import { View } from 'react-native';
import { useBrowsingStore, useIsFiltered } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { createThemedStyles, GUTTER, TOUCH_TARGET } from '../../global/theme';
import { formatCompletion } from '../puzzle/labels';
import Icon from '../ui/icon';
import Text from '../ui/text';
import Touchable from '../ui/touchable';

function describeGroup({ t, formatNumber }, { status, name, entries }, isFiltered) {
  const count = formatNumber(entries.length);
  if (status) return { title: t(`status.${status}`), summary: count };
  // A filtered group is only part of its series, so its progress would be misleading.
  return {
    title: name ?? t('collection.noSeries'),
    summary: isFiltered ? count : formatCompletion(t, entries),
  };
}

/** `isStickyCopy` marks the duplicate that the list pins to its top, which screen readers skip. */
export default function GroupHeader({ group, isStickyCopy, onToggle }) {
  const styles = useStyles();
  const { title, summary } = describeGroup(useTranslator(), group, useIsFiltered());
  const isCollapsed = useBrowsingStore((state) => Boolean(state.collapsedGroups[group.key]));
  return (
    <View aria-hidden={isStickyCopy} style={styles.background}>
      <Touchable
        aria-label={`${title}, ${summary}`}
        aria-expanded={!isCollapsed}
        tabIndex={isStickyCopy ? -1 : 0}
        onPress={onToggle}
        style={styles.header}
      >
        <Text weight="semibold" color="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text size={12} weight="medium" color="muted" style={styles.summary}>
          {summary}
        </Text>
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
  },
  title: { flexShrink: 1, minWidth: 0 },
  summary: { flexGrow: 1, flexShrink: 0 },
}));
