import { useState } from 'react';
import type { Appearance } from '../../../components/IconBadge';
import { ListRow } from '../../../components/ListRow';
import { PickerSheet, type PickerSheetProps } from '../../../components/PickerSheet';

type ChoiceRowProps<Value> = Omit<PickerSheetProps<Value>, 'onDismiss'> & {
  appearance: Appearance;
};

/** A setting that shows its current choice and opens a picker. */
export function ChoiceRow<Value>({ appearance, ...pickerProps }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = pickerProps;
  return (
    <>
      <ListRow
        appearance={appearance}
        title={title}
        value={options.find(option => option.value === selectedValue)?.title}
        valueColor="muted"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
