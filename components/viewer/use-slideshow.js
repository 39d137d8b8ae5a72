import { useState } from 'react';
import { useVisibleCollection } from '../../global/browsing';
import { getPuzzle } from '../../global/collection';

function listSlides(groups, initialId) {
  const puzzles = groups
    .flatMap((group) => group.entries)
    .map((entry) => entry.puzzle)
    .filter((puzzle) => puzzle.imageFile !== null);
  // A puzzle that was just added or edited may not match the current search.
  return puzzles.some((puzzle) => puzzle.id === initialId) ? puzzles : [getPuzzle(initialId)];
}

/** Steps through the puzzles that have an image, in the order that the collection showed on entry. */
export function useSlideshow(initialId) {
  const { groups } = useVisibleCollection();
  const [slides] = useState(() => listSlides(groups, initialId));
  const [index, setIndex] = useState(() => slides.findIndex((puzzle) => puzzle.id === initialId));

  function stepBy(offset) {
    if (slides[index + offset]) setIndex(index + offset);
  }

  return { puzzle: slides[index], index, count: slides.length, stepBy };
}
