import { useState } from 'react';
import { createThemedStyles } from '../../global/theme';
import Field, { getFieldBoxStyle } from './field';
import TextInput from './text-input';

export default function TextField({ label, error, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? undefined}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { ...getFieldBoxStyle(colors), paddingHorizontal: 12 },
  multiline: { minHeight: 112, maxHeight: 240, paddingVertical: 12, textAlignVertical: 'top' },
  focused: { borderColor: colors.heading },
  invalid: { borderColor: colors.error },
}));
