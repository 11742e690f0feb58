import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { MapPin } from '../../../shared/components/map/MapPin';
import { MovingMarker } from '../../../shared/components/map/MovingMarker';
import { colors, type Tone } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { useAge, useFormatters } from '../../../shared/hooks/useFormatters';
import type { LivePoint } from '../../../shared/types/documents';

interface PositionProps {
  position: Omit<LivePoint, 'id'>;
}

/** A person's marker inside the circle of its accuracy. */
export function PersonLayers({
  name,
  position,
  tone,
}: PositionProps & { name: string; tone: Tone }) {
  const { Circles } = useServices().maps;
  return (
    <>
      <Circles
        circles={[{ ...position, radiusM: position.accuracyM }]}
        color={colors[tone]}
      />
      <MovingMarker position={position}>
        <MapPin name={name} tone={tone} />
      </MovingMarker>
    </>
  );
}

export function PositionDetails({ position }: PositionProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const age = useAge(position.ts);
  return (
    <AppText variant="caption" color="secondary">
      {t('sharing.positionDetails', {
        age,
        accuracy: formatDistance(position.accuracyM),
      })}
    </AppText>
  );
}
