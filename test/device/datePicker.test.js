import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateDialog, InlineCalendar } from '../../device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildProps = () => ({ value: '2026-03-02', maxDate: '2026-03-10', onChange: jest.fn(), onDismiss: jest.fn() });
const LATE_ON_5_MARCH = new Date(2026, 2, 5, 23, 30);

beforeEach(() => jest.clearAllMocks());

test("the iOS calendar shows the date in the phone's zone", () => {
  render(<InlineCalendar {...buildProps()} />);

  expect(DateTimePicker.mock.lastCall[0].value).toEqual(new Date(2026, 2, 2, 12));
});

test('the iOS calendar reports the day that was tapped', () => {
  const props = buildProps();
  render(<InlineCalendar {...props} />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_ON_5_MARCH);

  expect(props.onChange).toHaveBeenCalledWith('2026-03-05');
});

test('the Android dialog reports the day and closes', () => {
  const props = buildProps();
  render(<DateDialog {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_ON_5_MARCH);

  expect(props.onChange).toHaveBeenCalledWith('2026-03-05');
  expect(props.onDismiss).toHaveBeenCalled();
});

test('a render does not open the Android dialog again', () => {
  const { rerender } = render(<DateDialog {...buildProps()} />);

  rerender(<DateDialog {...buildProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
