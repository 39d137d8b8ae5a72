import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import logo from '../../assets/logo.json';
import { PLACEHOLDER_GRADIENTS } from '../../global/colors';
import { useTheme } from '../../global/theme';

function PuzzleBox({ x, y, width, color }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={31} rx={5} fill={color} />
      <Path d={logo.piecePath} transform="translate(9 7) scale(0.17)" fill={colors.onPlaceholder} />
      <Rect x={34} y={10} width={width - 52} height={4} rx={2} fill={colors.onPlaceholder} />
      <Rect
        x={34}
        y={18}
        width={(width - 52) / 2}
        height={3}
        rx={1.5}
        fill={colors.onPlaceholder}
        opacity={0.6}
      />
    </G>
  );
}

/** A shelf with a stack of boxes and an empty slot for the next one. */
export default function ShelfIllustration({ height }) {
  const { colors } = useTheme();
  const [[, blue], , [, green]] = PLACEHOLDER_GRADIENTS;
  return (
    <Svg width="100%" height={height} viewBox="0 0 280 220">
      <Path
        d="M128 6C206 0 272 44 274 112S212 216 140 216C76 216 32 200 14 132S54 12 128 6Z"
        fill={colors.brandTint}
      />
      <Circle cx={226} cy={52} r={4} fill={colors.warningFill} />
      <Circle cx={88} cy={44} r={3} fill={colors.brand} />
      <PuzzleBox x={40} y={79} width={92} color={colors.warningFill} />
      <PuzzleBox x={48} y={112} width={100} color={green} />
      <PuzzleBox x={36} y={145} width={116} color={blue} />
      <Rect
        x={170}
        y={75}
        width={68}
        height={99}
        rx={6}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Path d={logo.piecePath} transform="translate(185 104) scale(0.4)" fill={colors.brand} />
      <Rect x={10} y={178} width={260} height={9} rx={4.5} fill={colors.heading} />
    </Svg>
  );
}
