import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Fix } from '../../../../contracts/fixes';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { SliderField } from '../../../shared/components/SliderField';
import { spacing } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useEnvironment';
import type { Trip } from '../../../shared/types/documents';
import { formatSpeed, formatTime } from '../../../shared/utils/formatters';
import { isOverLimit } from '../utils/tripRoute';
import { RouteDot } from './RouteLayers';
import { SpeedChart } from './SpeedChart';

interface ScrubberProps {
  trip: Trip;
  fixes: Fix[];
  /** Only these components subscribe to it, so scrubbing does not redraw the route. */
  selectionStore: StoreApi<{ index: number | null }>;
}

/** Until the user scrubs, the fastest fix is selected. */
function useSelection({ trip, fixes, selectionStore }: ScrubberProps) {
  const chosenIndex = useStore(selectionStore).index;
  const index =
    chosenIndex ??
    Math.max(
      0,
      fixes.findIndex(({ speedKmh }) => speedKmh >= trip.maxSpeedKmh),
    );
  const fix = fixes[index];
  return {
    index,
    fix,
    label: fix ? `${formatSpeed(fix.speedKmh)} · ${formatTime(fix.ts)}` : '',
  };
}

export function ScrubberMarker(props: ScrubberProps) {
  const { Marker } = useServices().maps;
  const { fix, label } = useSelection(props);
  if (!fix) {
    return null;
  }
  const tone = isOverLimit(fix.speedKmh, props.trip) ? 'warning' : 'accent';
  return (
    <Marker position={fix}>
      <View style={styles.marker}>
        <View style={styles.markerLabel}>
          <Chip tone={tone} label={label} />
        </View>
        <RouteDot color={tone} />
      </View>
    </Marker>
  );
}

export function TripScrubber(props: ScrubberProps) {
  const { trip, fixes, selectionStore } = props;
  const { t } = useTranslation();
  const { index, label } = useSelection(props);
  return (
    <Card>
      <View style={styles.scrubber}>
        <SpeedChart trip={trip} fixes={fixes} selectedIndex={index} />
        <SliderField
          label={t('trips.scrubber')}
          valueText={label}
          hasHeader={false}
          minimumValue={0}
          maximumValue={fixes.length - 1}
          value={index}
          onValueChange={value =>
            selectionStore.setState({ index: Math.round(value) })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  marker: {
    width: 170,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
  markerLabel: { position: 'absolute', top: 0 },
});
