import { useState } from 'react';
import type { FieldFrameProps } from './FieldFrame';
import { type PickerOption, PickerSheet } from './PickerSheet';
import { SelectField } from './SelectField';

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

/** A form field that shows the title of the option with `value` and opens a picker. */
export function ChoiceField<Value>({
  options,
  value,
  onSelect,
  ...frame
}: ChoiceFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...frame}
        value={options.find(option => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={frame.label}
          options={options}
          selectedValue={value}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
