import { toIsoDate, toLocalDate } from '../../catalog/dates';

function Calendar({ date, label, colorScheme, accentColor, onChange }) {
  return (
    <input
      type="date"
      required
      min="1700-01-01"
      max="9999-12-31"
      aria-label={label}
      defaultValue={toIsoDate(date)}
      onChange={({ target }) => target.validity.valid && onChange(toLocalDate(target.value))}
      style={{
        colorScheme,
        accentColor,
        font: '16px Poppins_400Regular',
        padding: 12,
        borderRadius: 8,
        border: '1px solid gray',
      }}
    />
  );
}

export const datePicker = { Calendar };
