import { MAX_ZONE_COUNT } from '../../../../contracts/zones';
import { Chip } from '../../../shared/components/Chip';

export function ZoneCountChip({ zoneCount }: { zoneCount: number }) {
  return (
    <Chip
      tone={zoneCount >= MAX_ZONE_COUNT ? 'warning' : 'accent'}
      label={`${zoneCount}/${MAX_ZONE_COUNT}`}
    />
  );
}
