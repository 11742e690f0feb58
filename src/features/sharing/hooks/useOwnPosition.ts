import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  usePermissions,
  useServices,
} from '../../../shared/hooks/useEnvironment';
import { isLocationGranted } from '../../../shared/services/backgroundTasks';
import type { DevicePosition } from '../../../shared/types/services';

/** Returns the phone's position for a map. Unless `isContinuous`, GPS stops after one fix. */
export function useOwnPosition(isContinuous: boolean): DevicePosition | null {
  const { location } = useServices();
  const canUseGps = isLocationGranted(usePermissions().permissions);
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const isWatching = useIsFocused() && canUseGps && (isContinuous || !position);
  useEffect(
    () => (isWatching ? location.watchPosition(setPosition) : undefined),
    [isWatching, location],
  );
  return position;
}
