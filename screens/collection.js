import AddButton from '../components/collection/add-button';
import Controls from '../components/collection/controls';
import EmptyCollection from '../components/collection/empty-collection';
import NoMatches from '../components/collection/no-matches';
import PuzzleList from '../components/collection/puzzle-list';
import Screen from '../components/ui/screen';
import { useVisibleCollection } from '../global/browsing';
import { usePuzzleCount } from '../global/collection';
import { useIsSelecting } from '../global/selection';

export default function Collection() {
  const puzzleCount = usePuzzleCount();
  const isSelecting = useIsSelecting();
  const { groups, statusCounts } = useVisibleCollection();
  const hasMatches = groups.length > 0;

  if (puzzleCount === 0) {
    return (
      <Screen>
        <EmptyCollection />
      </Screen>
    );
  }
  return (
    <Screen>
      <Controls statusCounts={statusCounts} />
      {hasMatches ? <PuzzleList groups={groups} /> : <NoMatches />}
      {hasMatches && !isSelecting && <AddButton />}
    </Screen>
  );
}
