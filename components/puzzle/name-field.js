import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listNamesByUse, suggestNames } from '../../catalog/suggestions';
import { useEntries } from '../../global/collection';
import { useTranslator } from '../../global/language';
import Chip from '../ui/chip';
import ChipRow from '../ui/chip-row';
import TextField from '../ui/text-field';

function NameSuggestions({ field, value, onSelect }) {
  const entries = useEntries();
  const names = useMemo(() => listNamesByUse(entries, field), [entries, field]);
  const suggestions = suggestNames(names, value).filter((name) => name !== value);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((name) => (
        <Chip key={name} label={name} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}

/** A text field for "series" or "manufacturer" that suggests the collection's names once focused. */
export default function NameField({ field, ...props }) {
  const { t } = useTranslator();
  const [wasFocused, setWasFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextField
        label={t(`fields.${field}`)}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setWasFocused(true)}
        {...props}
      />
      {wasFocused && (
        <NameSuggestions field={field} value={props.value} onSelect={props.onChangeText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
