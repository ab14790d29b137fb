import { useState } from 'react';
import { Button } from '../../../src/components/Button';
import type { DatePicker, DatePickerProps } from '../../../src/platform/DatePicker';

const INPUT_STYLE = {
  font: '18px Roboto, sans-serif',
  padding: 12,
  borderRadius: 12,
  border: '1px solid gray',
};

function BrowserDatePicker({ date, onSelect }: DatePickerProps) {
  const [value, setValue] = useState(date);
  return (
    <>
      <input
        type="date"
        aria-label="Pick a date"
        style={INPUT_STYLE}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
      <Button label="Done" isDisabled={value === ''} onPress={() => onSelect(value)} />
    </>
  );
}

export const datePicker: DatePicker = { presentation: 'inline', Component: BrowserDatePicker };
