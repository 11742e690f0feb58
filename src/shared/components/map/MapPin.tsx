import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  getGlow,
  radii,
  sizes,
  type Tone,
} from '../../constants/theme';
import { getInitial } from '../../utils/formatters';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface MapPinProps {
  /** Read by screen readers; its initial is shown if there is no icon. */
  name: string;
  icon?: IconName;
  tone?: Tone;
}

export function MapPin({ name, icon, tone = 'accent' }: MapPinProps) {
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
