import { TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles, FONTS, MAX_FONT_SCALE, useTheme } from '../../global/theme';

/** A TextInput with the app's font, colors and keyboard appearance. */
export default function TextInput({ style, ...props }) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      autoComplete="off"
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    paddingVertical: 8,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    includeFontPadding: false,
    // The surrounding box shows focus with its border.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
