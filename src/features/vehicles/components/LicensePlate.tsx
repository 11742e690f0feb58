import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors } from '../../../shared/constants/theme';

export function LicensePlate({ plate }: { plate: string }) {
  const groupedPlate = plate.match(/\d+|\D+/g)?.join(' ');
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <AppText
        variant="smallBold"
        color="onAccent"
        numberOfLines={1}
        style={styles.characters}
      >
        {groupedPlate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  band: { height: 3, backgroundColor: colors.plateBand },
  characters: { paddingHorizontal: 6, paddingVertical: 1, letterSpacing: 0.8 },
});
