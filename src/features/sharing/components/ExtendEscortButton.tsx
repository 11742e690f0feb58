import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../contracts/time';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { useCallable } from '../../../shared/hooks/useCallable';
import { formatTime } from '../../../shared/utils/formatters';

const EXTENSION_OPTIONS = [5, 15, 30, 60].map(value => ({
  value,
  label: `+${value}`,
  caption: 'min',
}));

export function ExtendEscortButton({
  sessionId,
  endsAt,
}: {
  sessionId: string;
  endsAt: number;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [extraMinutes, setExtraMinutes] = useState(15);
  const extendEscort = useCallable('extendEscort', {
    onSuccess: () => setIsOpen(false),
  });
  const newEndsAt = new Date(endsAt + extraMinutes * MINUTE_MS);
  return (
    <>
      <SubmitButton
        variant="outline"
        icon="timer-plus-outline"
        label={t('escort.extend')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('escort.extendTitle')}
          onClose={() => setIsOpen(false)}
          footer={
            <SubmitButton
              label={t('escort.extendUntil', { time: formatTime(newEndsAt) })}
              request={extendEscort}
              onPress={() =>
                extendEscort.mutate({
                  sessionId,
                  endsAt: newEndsAt.toISOString(),
                })
              }
            />
          }
        >
          <OptionGroup
            label={t('escort.extendTitle')}
            options={EXTENSION_OPTIONS}
            selectedValue={extraMinutes}
            onChange={setExtraMinutes}
          />
        </ModalSheet>
      )}
    </>
  );
}
