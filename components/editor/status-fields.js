import { useState } from 'react';
import { getStatusFields, STATUSES } from '../../catalog/status';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import Field from '../ui/field';
import SegmentedControl from '../ui/segmented-control';
import WrappingRow from '../ui/wrapping-row';
import DateField from './date-field';

export default function StatusFields({ form }) {
  const { t } = useTranslator();
  const { values } = form;
  // An imported puzzle can have a date that its status does not call for.
  const hasStartField = values.status !== 'not_started' || values.startedAt !== null;
  const hasCompletionField = values.status === 'completed' || values.completedAt !== null;

  // A status change starts from the last dates that the user saved or picked, not from those that
  // another status change set, so an accidental tap on a status loses nothing.
  const [confirmedValues, setConfirmedValues] = useState(values);

  function setStatus(status) {
    form.updateValues(getStatusFields(confirmedValues, status, getToday()));
  }

  function setDate(field, date) {
    setConfirmedValues({ ...values, [field]: date });
    form.setFieldTouched('completedAt', true, false);
    form.updateValues({ [field]: date });
  }

  return (
    <>
      <Field label={t('fields.status')}>
        <SegmentedControl
          label={t('fields.status')}
          options={STATUSES}
          getOptionLabel={(status) => t(`status.${status}`)}
          value={values.status}
          onChange={setStatus}
        />
      </Field>
      {(hasStartField || hasCompletionField) && (
        <WrappingRow minChildWidth={160} gap={12}>
          {hasStartField && (
            <DateField
              {...form.getFieldProps('startedAt')}
              onChange={(date) => setDate('startedAt', date)}
            />
          )}
          {hasCompletionField && (
            <DateField
              {...form.getFieldProps('completedAt')}
              onChange={(date) => setDate('completedAt', date)}
            />
          )}
        </WrappingRow>
      )}
    </>
  );
}
