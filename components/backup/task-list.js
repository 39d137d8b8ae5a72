import Page from '../ui/page';
import ExportCard from './export-card';
import ImportCard from './import-card';
import MissingImagesCard from './missing-images-card';

const TASKS = ['csv', 'archive', 'import'];

/** A card for each backup task. `mainTask`, which the user came for, is first and highlighted. */
export default function TaskList({ mainTask, onImportOpened }) {
  function renderCard(task) {
    const buttonVariant = task === mainTask ? 'primary' : 'secondary';
    if (task === 'import') {
      return <ImportCard key={task} buttonVariant={buttonVariant} onOpened={onImportOpened} />;
    }
    return <ExportCard key={task} kind={task} buttonVariant={buttonVariant} />;
  }

  return (
    <Page>
      {renderCard(mainTask)}
      <MissingImagesCard />
      {TASKS.filter((task) => task !== mainTask).map(renderCard)}
    </Page>
  );
}
