import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { PLACEHOLDER_GRADIENTS } from '../../global/colors';
import { useTheme } from '../../global/theme';

/** Fills its parent with a jigsaw piece on a gradient that `catalogNumber` selects. */
export default function Placeholder({ catalogNumber }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={PLACEHOLDER_GRADIENTS[catalogNumber % PLACEHOLDER_GRADIENTS.length]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.fill}
    >
      <Svg width="36%" height="36%" viewBox={logo.viewBox}>
        <Path d={logo.piecePath} fill={colors.onPlaceholder} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
