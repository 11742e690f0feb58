import throttle from 'lodash.throttle';
import { getDistanceM } from '../../../../contracts/geo';
import { SECOND_MS } from '../../../../contracts/time';
import type { Unsubscribe } from '../../../shared/types/backend';
import type {
  AppServices,
  DevicePosition,
} from '../../../shared/types/services';
import { combineSubscriptions } from '../../../shared/utils/subscriptions';

const MOVING_INTERVAL_MS = 15 * SECOND_MS;
const STILL_INTERVAL_MS = 60 * SECOND_MS;
const WALKING_SPEED_KMH = 2;
const MIN_DISPLACEMENT_M = 15;

function hasMoved(position: DevicePosition, previous: DevicePosition): boolean {
  return (
    (position.speedKmh ?? 0) >= WALKING_SPEED_KMH ||
    getDistanceM(previous, position) >=
      Math.max(MIN_DISPLACEMENT_M, position.accuracyM)
  );
}

/** Watches GPS and writes the session's live point, with at most one write in flight. */
export function startLivePointUpload(
  { location, backend, crashReporter }: AppServices,
  sessionId: string,
): Unsubscribe {
  let lastUpload: { position: DevicePosition; uploadedAt: number } | null =
    null;
  let isWriting = false;

  function uploadPosition(position: DevicePosition): void {
    const isDue =
      !lastUpload ||
      hasMoved(position, lastUpload.position) ||
      Date.now() - lastUpload.uploadedAt >= STILL_INTERVAL_MS;
    if (isWriting || !isDue) {
      return;
    }
    isWriting = true;
    lastUpload = { position, uploadedAt: Date.now() };
    const { lat, lng, accuracyM, ts } = position;
    backend
      .setDocument(`shareSessions/${sessionId}/livePoints/latest`, {
        lat,
        lng,
        accuracyM,
        ts: new Date(ts),
      })
      .catch(error => {
        lastUpload = null;
        crashReporter.reportError(error);
      })
      .finally(() => {
        isWriting = false;
      });
  }

  const throttledUpload = throttle(uploadPosition, MOVING_INTERVAL_MS);
  return combineSubscriptions(
    location.watchPosition(throttledUpload),
    throttledUpload.cancel,
  );
}
