import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';

const BLOCK_SIZE = 44;

function createGridPath(blocksPerLine: number): string {
  const spacing = BLOCK_SIZE * blocksPerLine;
  const offsets = Array.from(
    { length: 24 / blocksPerLine },
    (_, index) => index * spacing - 220,
  );
  return offsets
    .map(offset => `M${offset} -220V840M-220 ${offset}H840`)
    .join('');
}

/** A decorative street grid that fades into the background. */
export function SignInArtwork() {
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 480"
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="signInFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.4" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={478} fill={colors.mapGround} />
        <G transform="rotate(-18 195 240)">
          <Rect x={44} y={88} width={88} height={88} fill={colors.mapPark} />
          <Rect x={308} y={352} width={88} height={44} fill={colors.mapPark} />
          <Path
            d={createGridPath(1)}
            stroke={colors.mapStreet}
            strokeWidth={3}
          />
          <Path
            d={createGridPath(4)}
            stroke={colors.mapAvenue}
            strokeWidth={7}
          />
        </G>
        <Rect width={390} height={482} fill="url(#signInFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, height: '57%' },
});
