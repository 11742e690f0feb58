import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  getTint,
  radii,
  spacing,
  type Tone,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { TextButton } from './TextButton';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  action,
}: BannerProps) {
  return (
    <View style={styles.backing}>
      <Row
        style={[
          styles.banner,
          {
            backgroundColor: getTint(tone),
            borderColor: applyOpacity(colors[tone], 0.45),
          },
        ]}
      >
        <Icon name={icon} size={20} color={tone} />
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color={tone}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.input, backgroundColor: colors.background },
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontWeight: '500' },
});
