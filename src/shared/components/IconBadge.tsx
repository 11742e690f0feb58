import { StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({ icon, tone = 'accent' }: IconBadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tone) }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
