import { useRef } from 'react';
import { Keyboard } from 'react-native';

// The validated fields, from the top of the form to the bottom.
const FIELD_ORDER = [
  'imageUrl',
  'title',
  'series',
  'pieceCount',
  'year',
  'completedAt',
  'manufacturer',
  'boxNumber',
  'catalogNumber',
  'notes',
];
// Leaves the label visible above the field.
const SCROLL_MARGIN = 48;

/** Tracks the form's controls, so that it can move to the next field or to the first invalid one. */
export function useFieldFocus() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const controlsRef = useRef({});

  function registerControl(field, control) {
    controlsRef.current[field] = control;
  }

  function focusNextField(field) {
    const followingFields = FIELD_ORDER.slice(FIELD_ORDER.indexOf(field) + 1);
    controlsRef.current[followingFields.find((name) => name !== 'completedAt')].focus();
  }

  function revealFirstError(errors) {
    const field = FIELD_ORDER.find((name) => errors[name]);
    const control = controlsRef.current[field];
    control.measureLayout(contentRef.current, (_, y) => {
      scrollViewRef.current.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0), animated: false });
      if (field === 'completedAt') Keyboard.dismiss();
      else control.focus();
    });
  }

  return { scrollViewRef, contentRef, registerControl, focusNextField, revealFirstError };
}
