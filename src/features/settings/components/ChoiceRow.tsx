import { useState } from 'react';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { OptionGroup } from '../../../shared/components/OptionGroup';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  message?: string;
  /** If set, the row shows this and cannot be opened. */
  disabledReason?: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** A settings row that shows its value and opens a sheet of options. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  message,
  disabledReason,
  options,
  selectedValue,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={disabledReason}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={disabledReason ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={title}
          message={message}
          onClose={() => setIsOpen(false)}
        >
          <OptionGroup
            label={title}
            options={options}
            selectedValue={selectedValue}
            onChange={value => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
