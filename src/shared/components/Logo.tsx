import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../constants/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M48 5 84 17v28c0 23-15 39-36 46C27 84 12 68 12 45V17z"
        fill={colors.accent}
      />
      <Path
        d="M20 27c11 5 19 4 29 3 9-1 15 4 16 11l13 5-13 3c-2 5-5 8-5 13 0 7 1 13-1 21l-11 6c-9-3-16-8-22-15 8-6 13-13 13-24 0-5 0-9 2-12-9-1-16-4-21-11z"
        fill={colors.background}
      />
      <Circle cx={55} cy={41} r={3.2} fill={colors.danger} />
    </Svg>
  );
}
