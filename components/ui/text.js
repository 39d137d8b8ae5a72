import { Text as NativeText, StyleSheet } from 'react-native';
import { createThemedStyles, FONTS, MAX_FONT_SCALE } from '../../global/theme';

/** `size` is a step of the type scale, `weight` a key of FONTS and `color` a color token. */
export default function Text({ size = 14, weight = 'regular', color = 'text', style, ...props }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[sizeStyles[size], weightStyles[weight], colorStyles[color], style]}
      {...props}
    />
  );
}

const sizeStyles = StyleSheet.create({
  12: { fontSize: 12, lineHeight: 18 },
  14: { fontSize: 14, lineHeight: 21 },
  16: { fontSize: 16, lineHeight: 22 },
  18: { fontSize: 18, lineHeight: 26 },
  20: { fontSize: 20, lineHeight: 28 },
  24: { fontSize: 24, lineHeight: 32 },
});

// Android's default font padding would push Poppins above the center of its line.
const weightStyles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular, includeFontPadding: false },
  medium: { fontFamily: FONTS.medium, includeFontPadding: false },
  semibold: { fontFamily: FONTS.semibold, includeFontPadding: false },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
