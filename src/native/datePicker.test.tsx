import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TEST_LOCALE } from '../../test/fakes/fakePlatform';
import { createTranslator } from '../i18n/translator';
import { TranslatorProvider } from '../i18n/TranslatorProvider';
import { DatePickerDialog, InlineDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_ON_1_MARCH = new Date(2024, 2, 1, 23, 30);

function createProps() {
  return { date: '2024-07-10', locale: 'en', onSelect: jest.fn(), onDismiss: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

test('the iOS calendar selects its local date only when Done is pressed', () => {
  const props = createProps();
  render(
    <TranslatorProvider translator={createTranslator('en', TEST_LOCALE)}>
      <InlineDatePicker {...props} />
    </TranslatorProvider>,
  );

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, LATE_ON_1_MARCH);
  expect(props.onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onSelect).toHaveBeenCalledWith('2024-03-01');
});

test('the Android dialog opens once and reports to the latest onSelect', () => {
  const latestProps = createProps();
  render(<DatePickerDialog {...createProps()} />);
  screen.rerender(<DatePickerDialog {...latestProps} />);

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, LATE_ON_1_MARCH);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(latestProps.onSelect).toHaveBeenCalledWith('2024-03-01');
});
