import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

/** The picture on the illustration's prints. */
export function Landscape({ size, isMuted }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={colors.printSky} />
      <G stroke={colors.ink} strokeWidth={2} strokeLinejoin="round">
        <Circle
          cx={71}
          cy={29}
          r={11}
          fill={isMuted ? colors.paper : colors.warning}
        />
        <Path
          d="M44 101L69 58L101 89V101Z"
          fill={isMuted ? colors.printMuted : colors.printHill}
        />
        <Path
          d="M-1 101V79L30 40L79 101Z"
          fill={isMuted ? colors.paper : colors.primary}
        />
      </G>
    </Svg>
  );
}
