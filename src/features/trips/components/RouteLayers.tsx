import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useEnvironment';
import type { Trip } from '../../../shared/types/documents';
import type { TripRoute } from '../utils/tripRoute';

export function RouteDot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

/** Draws the trip's outline until its full route is loaded. */
export const RouteLayers = memo(
  ({ trip: { outline }, route }: { trip: Trip; route: TripRoute | null }) => {
    const { Lines, Marker } = useServices().maps;
    const [start] = outline;
    const end = outline.at(-1);
    return (
      <>
        <Lines lines={route?.lines ?? [outline]} color={colors.accent} />
        <Lines lines={route?.overspeedLines ?? []} color={colors.warning} />
        {start && (
          <Marker position={start}>
            <RouteDot color="background" />
          </Marker>
        )}
        {end && (
          <Marker position={end}>
            <RouteDot color="success" />
          </Marker>
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
  },
});
