import { getStatusFields, STATUSES } from '../../catalog/status';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import Field from '../ui/field';
import SegmentedControl from '../ui/segmented-control';
import WrappingRow from '../ui/wrapping-row';
import DateField from './date-field';

export default function StatusFields({ form, savedValues }) {
  const { t } = useTranslator();
  const { values } = form;
  // An imported puzzle can have a date that its status does not call for.
  const hasStartField = values.status !== 'not_started' || values.startedAt !== null;
  const hasCompletionField = values.status === 'completed' || values.completedAt !== null;

  function setStatus(status) {
    // Returning to the saved status restores the saved dates, so a stray tap loses nothing.
    const source = status === savedValues.status && status !== values.status ? savedValues : values;
    form.updateValues(getStatusFields(source, status, getToday()));
  }

  function setDate(field, date) {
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
