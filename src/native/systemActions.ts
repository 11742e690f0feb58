import { Linking, Share, Vibration } from 'react-native';
import type { SystemActions } from '../shared/types/services';

const VIBRATION_DURATIONS_MS = { light: 40, heavy: 500 };

export const systemActions: SystemActions = {
  dialNumber: phoneNumber =>
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  composeEmail: address => Linking.openURL(`mailto:${address}`),
  async shareText(message) {
    await Share.share({ message });
  },
  vibrate: intensity => Vibration.vibrate(VIBRATION_DURATIONS_MS[intensity]),
};
