import { useState } from 'react';
import { type PickerOption, PickerSheet } from '../../../components/PickerSheet';
import { SelectField } from '../../../components/SelectField';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

export function ChoiceField<Value>({ label, options, value, onSelect }: ChoiceFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={options.find(option => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
