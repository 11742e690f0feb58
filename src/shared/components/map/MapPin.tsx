import { Animated, StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  getGlow,
  radii,
  sizes,
  type Tone,
} from '../../constants/theme';
import { usePulse } from '../../hooks/useMotion';
import { getInitial } from '../../utils/formatters';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface MapPinProps {
  /** Read by screen readers; its initial is shown if there is no icon. */
  name: string;
  icon?: IconName;
  tone?: Tone;
}

/** A pin with the danger tone has pulsing rings around it. */
export function MapPin(props: MapPinProps) {
  const isAlert = props.tone === 'danger';
  const opacity = usePulse(isAlert);
  if (!isAlert) {
    return <Pin {...props} />;
  }
  return (
    <View style={styles.alertFrame}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.alertRing, { opacity }]}
      >
        <View style={styles.alertRing} />
      </Animated.View>
      <Pin {...props} />
    </View>
  );
}

function Pin({ name, icon, tone = 'accent' }: MapPinProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.halo,
        { backgroundColor: applyOpacity(colors[tone], 0.22) },
      ]}
    >
      <View
        style={[
          styles.pin,
          { borderColor: colors[tone], boxShadow: getGlow(tone) },
        ]}
      >
        {icon ? (
          <Icon name={icon} color={tone} />
        ) : (
          <AppText variant="heading" color={tone} allowFontScaling={false}>
            {getInitial(name)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alertFrame: {
    width: 180,
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
  },
  alertRing: {
    flex: 1,
    padding: 32,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.danger, 0.14),
  },
  halo: { padding: 7, borderRadius: radii.full },
  pin: {
    width: sizes.marker,
    height: sizes.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2.5,
    backgroundColor: colors.background,
  },
});
