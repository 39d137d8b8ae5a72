import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterEntries } from '../../catalog/filters';
import { pickRandomPuzzle } from '../../catalog/suggestions';
import { useVisibleCollection } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { formatCatalogNumber, formatPieceCount, joinParts } from '../puzzle/labels';
import Thumbnail from '../puzzle/thumbnail';
import { changeStatus } from '../puzzle/undoable-edits';
import Button from '../ui/button';
import Sheet from '../ui/sheet';
import Text from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import WrappingRow from '../ui/wrapping-row';

function RandomPick({ candidates }) {
  const { t } = useTranslator();
  const [puzzle, setPuzzle] = useState(() => pickRandomPuzzle(candidates, null, Math.random()));
  useAnnouncement(puzzle.title);

  function startPuzzle() {
    closeOverlay();
    changeStatus([puzzle.id], 'in_progress');
  }

  return (
    <>
      <Thumbnail puzzle={puzzle} style={styles.thumbnail} />
      <View>
        <Text size={20} weight="semibold" numberOfLines={2} style={styles.text}>
          {puzzle.title}
        </Text>
        <Text color="muted" style={styles.text}>
          {joinParts(formatCatalogNumber(puzzle), formatPieceCount(t, puzzle), puzzle.boxNumber)}
        </Text>
      </View>
      <WrappingRow minChildWidth={130}>
        <Button
          variant="secondary"
          icon="dice-5-outline"
          label={t('collection.pickNext.another')}
          disabled={candidates.length === 1}
          onPress={() => setPuzzle(pickRandomPuzzle(candidates, puzzle, Math.random()))}
        />
        <Button label={t('collection.pickNext.start')} onPress={startPuzzle} />
      </WrappingRow>
    </>
  );
}

/** Suggests a random unstarted puzzle among those that the collection currently shows. */
export default function PickNextSheet() {
  const { t } = useTranslator();
  const { entries } = useVisibleCollection();
  const candidates = filterEntries(entries, { status: 'not_started' }).map(({ puzzle }) => puzzle);
  return (
    <Sheet title={t('collection.pickNext.title')}>
      {candidates.length > 0 ? (
        <RandomPick candidates={candidates} />
      ) : (
        <Text color="muted">{t('collection.pickNext.none')}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'center', width: 240, height: 180 },
  text: { textAlign: 'center' },
});
