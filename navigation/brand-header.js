import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import logo from '../assets/logo.json';
import HeaderBar from '../components/ui/header-bar';
import { useTranslator } from '../global/language';
import { useTheme } from '../global/theme';

function Logo() {
  const { colors } = useTheme();
  return (
    <Svg width={36} height={36} viewBox={logo.viewBox} style={styles.logo}>
      <Circle cx={50} cy={50} r={50} fill={colors.logo} />
      <Path d={logo.markPath} fill={colors.onLogo} />
    </Svg>
  );
}

export default function BrandHeader({ children }) {
  const { t } = useTranslator();
  return (
    <HeaderBar leading={<Logo />} title={t('appName')} titleSize={20}>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  logo: { marginLeft: 10 },
});
