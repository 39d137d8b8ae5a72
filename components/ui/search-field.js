import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../global/language';
import { createThemedStyles } from '../../global/theme';
import { getSurfaceStyle } from './card';
import Icon from './icon';
import IconButton from './icon-button';
import TextInput from './text-input';

export default function SearchField({ label, value, onChangeText, isOutlined, style }) {
  const { t } = useTranslator();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isOutlined && styles.outlined, style, isFocused && styles.focused]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderWidth: 1,
    borderColor: colors.card,
  },
  outlined: { borderColor: colors.line },
  focused: { borderColor: colors.heading },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: 6 },
}));
