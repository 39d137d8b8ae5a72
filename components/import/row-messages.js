import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { GUTTER } from '../../global/theme';
import { shortenValue } from '../../locales/import-messages';
import { joinParts } from '../puzzle/labels';
import Button from '../ui/button';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import Section from '../ui/section';
import Sheet from '../ui/sheet';

const INLINE_COUNT = 3;

/** The first few of a plan's rejections or notes. A sheet lists all of them, however many. */
export default function RowMessages({ title, icon, items, formatItem }) {
  const translator = useTranslator();
  const { t } = translator;
  if (items.length === 0) return null;

  function renderItem({ item }) {
    const heading = joinParts(
      t('backup.preview.row', { row: item.row }),
      shortenValue(item.title ?? ''),
    );
    return <ListRow icon={icon} title={heading} subtitle={formatItem(translator, item)} />;
  }

  function openFullList() {
    openOverlay(
      <Sheet
        title={title}
        list={
          <FlashList
            data={items}
            renderItem={renderItem}
            tabIndex={0}
            contentContainerStyle={styles.list}
          />
        }
      />,
    );
  }

  return (
    <Section title={title}>
      <Card isList>
        {items.slice(0, INLINE_COUNT).map((item, index) => (
          <Fragment key={index}>{renderItem({ item })}</Fragment>
        ))}
        {items.length > INLINE_COUNT && (
          <Button
            variant="plain"
            label={t('backup.preview.showAll', { total: items.length })}
            onPress={openFullList}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
});
