import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import {
  SubmitButton,
  type RequestState,
} from '../../../shared/components/SubmitButton';
import {
  useDeviceState,
  useEnvironment,
  usePermissions,
} from '../../../shared/hooks/useEnvironment';
import { isLocationGranted } from '../../../shared/services/backgroundTasks';

export function LocationPermissionBanner() {
  const { t } = useTranslation();
  const { permissions, openSettings } = usePermissions();
  const hasAnswered = useDeviceState(
    state => state.hasAnsweredBackgroundLocationPrompt,
  );
  const action = {
    label: t('permissions.openSettings'),
    onPress: openSettings,
  };
  if (permissions.location === 'denied') {
    return (
      <Banner
        tone="danger"
        icon="map-marker-off-outline"
        message={t('permissions.locationDenied')}
        action={action}
      />
    );
  }
  return (
    permissions.location === 'foreground' &&
    hasAnswered && (
      <Banner
        icon="pause-circle-outline"
        message={t('permissions.foregroundOnly')}
        action={action}
      />
    )
  );
}

interface StartSessionButtonProps {
  label: string;
  icon: IconName;
  sharesLocation: boolean;
  disabled?: boolean;
  request: RequestState;
  onStart(): void;
}

/** Before the first session that shares a position, gives the reason and asks for permission. */
export function StartSessionButton({
  sharesLocation,
  disabled,
  onStart,
  ...buttonProps
}: StartSessionButtonProps) {
  const { t } = useTranslation();
  const { deviceStore } = useEnvironment();
  const { permissions, requestPermission } = usePermissions();
  const hasAnswered = useDeviceState(
    state => state.hasAnsweredBackgroundLocationPrompt,
  );
  const [isExplaining, setIsExplaining] = useState(false);
  const mustAsk =
    sharesLocation &&
    (permissions.location === 'undetermined' ||
      (permissions.location === 'foreground' && !hasAnswered));

  async function requestAndStart(): Promise<void> {
    setIsExplaining(false);
    if (isLocationGranted(await requestPermission('location'))) {
      await requestPermission('backgroundLocation');
      deviceStore.setState({ hasAnsweredBackgroundLocationPrompt: true });
      onStart();
    }
  }

  return (
    <>
      <SubmitButton
        {...buttonProps}
        disabled={
          disabled || (sharesLocation && permissions.location === 'denied')
        }
        onPress={mustAsk ? () => setIsExplaining(true) : onStart}
      />
      {isExplaining && (
        <ModalSheet
          title={t('permissions.locationTitle')}
          message={t('permissions.locationReason')}
          onClose={() => setIsExplaining(false)}
          footer={
            <>
              <Button label={t('common.continue')} onPress={requestAndStart} />
              <Button
                variant="link"
                label={t('common.notNow')}
                onPress={() => setIsExplaining(false)}
              />
            </>
          }
        />
      )}
    </>
  );
}
