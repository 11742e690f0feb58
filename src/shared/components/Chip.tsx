import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'accent', icon }: ChipProps) {
  return (
    <View style={styles.backing}>
      <View style={[styles.chip, { backgroundColor: getTint(tone) }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <AppText
          variant="smallBold"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The opaque backing keeps the contrast the same over a map.
  backing: {
    flexShrink: 1,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
