import { useState } from 'react';
import { getSharedFields } from '../catalog/form';
import PuzzleForm from '../components/editor/puzzle-form';
import { showToast } from '../global/toasts';

export default function Editor({ route }) {
  const { id, prefill, draftValues } = route.params ?? {};
  const [previousPuzzle, setPreviousPuzzle] = useState(null);

  function startNextPuzzle(savedPuzzle) {
    showToast('editor.saved', { title: savedPuzzle.title });
    setPreviousPuzzle(savedPuzzle);
  }

  if (previousPuzzle) {
    return (
      <PuzzleForm
        key={previousPuzzle.id}
        prefill={getSharedFields(previousPuzzle)}
        isFollowUp
        onAddAnother={startNextPuzzle}
      />
    );
  }
  return (
    <PuzzleForm
      editedId={id}
      prefill={prefill}
      draftValues={draftValues}
      onAddAnother={startNextPuzzle}
    />
  );
}
