import { useFormik } from 'formik';
import { useState } from 'react';
import { createFormSchema } from '../../catalog/form';
import { getToday } from '../../global/clock';
import { getPuzzles } from '../../global/collection';
import { useTranslator } from '../../global/language';

/** Returns Formik's state for the editor, plus `validateForSave` and the props of each field. */
export function usePuzzleForm({ editedId, initialValues, fieldFocus }) {
  const { t, formatError } = useTranslator();
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const { values, errors, touched, setValues, setFieldTouched, validateForm } = useFormik({
    initialValues,
    validationSchema: () =>
      createFormSchema({ puzzles: getPuzzles(), editedId, today: getToday() }),
  });

  const updateValues = (patch) => setValues((currentValues) => ({ ...currentValues, ...patch }));

  /** Resolves to whether the form is valid. If it is not, shows every error and moves to the first. */
  async function validateForSave() {
    setWasSaveAttempted(true);
    const currentErrors = await validateForm();
    const isValid = Object.keys(currentErrors).length === 0;
    if (!isValid) fieldFocus.revealFirstError(currentErrors);
    return isValid;
  }

  function getFieldProps(field) {
    // Merely passing through an empty field is not yet a mistake.
    const isErrorVisible = wasSaveAttempted || (touched[field] && values[field] !== '');
    return {
      ref: (control) => fieldFocus.registerControl(field, control),
      label: t(`fields.${field}`),
      value: values[field],
      error: isErrorVisible && errors[field] ? formatError(errors[field]) : null,
    };
  }

  function getTextFieldProps(field) {
    return {
      ...getFieldProps(field),
      onChangeText: (text) => updateValues({ [field]: text }),
      onBlur: () => setFieldTouched(field, true, false),
    };
  }

  /** Like getTextFieldProps, for a single-line field whose Enter key moves to the next field. */
  function getLineFieldProps(field) {
    return {
      ...getTextFieldProps(field),
      enterKeyHint: 'next',
      // An iOS number pad has no Enter key, and its toolbar button is in English by default.
      inputAccessoryViewButtonLabel: t('actions.next'),
      submitBehavior: 'submit',
      onSubmitEditing: () => fieldFocus.focusNextField(field),
    };
  }

  return {
    values,
    updateValues,
    setFieldTouched,
    validateForSave,
    getFieldProps,
    getTextFieldProps,
    getLineFieldProps,
  };
}
