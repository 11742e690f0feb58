import { useTranslation } from 'react-i18next';
import { EMERGENCY_NUMBERS } from '../../../contracts/countries';
import { useCountry } from '../hooks/useAccount';
import { useDialer } from '../hooks/useDialer';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

type CallButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'fill'>;

/** Dialing needs no data connection, so call buttons are never disabled. */
export function CallButton({
  phoneNumber,
  ...buttonProps
}: CallButtonProps & { phoneNumber: string }) {
  const dialNumber = useDialer();
  return (
    <Button
      icon="phone"
      onPress={() => dialNumber(phoneNumber)}
      {...buttonProps}
    />
  );
}

export function CallEmergencyButton(props: Omit<CallButtonProps, 'label'>) {
  const { t } = useTranslation();
  const phoneNumber = EMERGENCY_NUMBERS[useCountry()];
  return (
    <CallButton
      phoneNumber={phoneNumber}
      label={t('common.callNumber', { phoneNumber })}
      {...props}
    />
  );
}

export function CallIconButton({
  name,
  phoneNumber,
}: {
  name: string;
  phoneNumber: string;
}) {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <IconButton
      variant="call"
      icon="phone"
      label={t('common.callName', { name })}
      onPress={() => dialNumber(phoneNumber)}
    />
  );
}
