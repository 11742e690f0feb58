import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useProfile } from '../../../shared/hooks/useAccount';
import { useServices, useUserId } from '../../../shared/hooks/useEnvironment';
import { getErrorReason } from '../../../shared/services/requestError';
import type { AlarmSite } from '../../../shared/types/documents';
import { useRequestCode } from '../../auth/hooks/useRequestCode';

/** What lets the user replace an existing PIN. Empty for the first one. */
type Credentials = { currentPin?: string; code?: string };

type PinStep =
  | { name: 'enter' }
  | { name: 'emailCode' }
  | { name: 'create'; credentials: Credentials; hasMismatch?: boolean }
  | { name: 'confirm'; credentials: Credentials; newPin: string };

export interface PinFlowOptions {
  site: AlarmSite;
  /** The action that the PIN authorizes. Without one, the flow changes the PIN. */
  runAction?(pin: string): Promise<unknown>;
  onSuccess(): void;
}

/** Steps through entering, creating, changing or resetting the user's PIN for a site. */
export function usePinFlow({ site, runAction, onSuccess }: PinFlowOptions) {
  const { backend } = useServices();
  const email = useProfile().data?.email ?? '';
  const hasPin = site.memberIdsWithPin.includes(useUserId());
  const [step, setStep] = useState<PinStep>(
    hasPin ? { name: 'enter' } : { name: 'create', credentials: {} },
  );

  const submission = useMutation({
    async mutationFn({
      pin,
      credentials,
    }: {
      pin: string;
      credentials?: Credentials;
    }) {
      if (credentials) {
        await backend.callFunction('setAlarmPin', {
          siteId: site.id,
          pin,
          ...credentials,
        });
        setStep({ name: 'enter' });
      }
      await runAction?.(pin);
    },
    onSuccess,
    onError(error) {
      const reason = getErrorReason(error);
      if (reason === 'code_incorrect') {
        setStep({ name: 'emailCode' });
      } else if (reason !== 'network') {
        setStep({ name: 'enter' });
      }
    },
  });
  const codeRequest = useRequestCode(() => setStep({ name: 'emailCode' }));

  function submitDigits(digits: string): void {
    submission.reset();
    codeRequest.reset();
    switch (step.name) {
      case 'enter':
        return runAction
          ? submission.mutate({ pin: digits })
          : setStep({ name: 'create', credentials: { currentPin: digits } });
      case 'emailCode':
        return setStep({ name: 'create', credentials: { code: digits } });
      case 'create':
        return setStep({
          name: 'confirm',
          credentials: step.credentials,
          newPin: digits,
        });
      case 'confirm':
        return digits === step.newPin
          ? submission.mutate({ pin: digits, credentials: step.credentials })
          : setStep({
              name: 'create',
              credentials: step.credentials,
              hasMismatch: true,
            });
    }
  }

  function requestReset(): void {
    submission.reset();
    codeRequest.mutate(email);
  }

  return {
    step,
    email,
    submitDigits,
    requestReset,
    isPending: submission.isPending || codeRequest.isPending,
    error: submission.error ?? codeRequest.error,
  };
}
