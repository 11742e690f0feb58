import { StyleSheet } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  captionColor?: ColorName;
  onPress(): void;
}

export function Tile({
  icon,
  title,
  caption,
  captionColor = 'secondary',
  onPress,
}: TileProps) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="accent" />
      <AppText
        variant="captionBold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="small" color={captionColor} align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { marginTop: spacing.xs, fontSize: 13 },
});
