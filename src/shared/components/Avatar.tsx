import { StyleSheet, View } from 'react-native';
import { avatarColors, radii, sizes } from '../constants/theme';
import { getFirstName, getInitial } from '../utils/formatters';
import { AppText } from './AppText';

export function getAvatarColor(name: string): string | undefined {
  const charCodeSum = [...getFirstName(name)].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[charCodeSum % avatarColors.length];
}

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: getAvatarColor(name) }]}
    >
      <AppText variant="bodyBold" color="onAccent" allowFontScaling={false}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
