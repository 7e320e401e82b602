import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TEST_NOW } from '../../../test/buildEntry';
import { createFormatters } from '../../i18n/createFormatters';
import { FormattersContext } from '../../i18n/useFormatters';
import { DateTimeField } from '../DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openDialog(onChange) {
  render(
    <FormattersContext value={createFormatters('en-US', false)}>
      <DateTimeField mode="date" label="Start date" value={TEST_NOW} onChange={onChange} />
    </FormattersContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start date, Mar 18, 2026' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens the dialog without onChange, which also fires on dismissal', () => {
  expect(openDialog(jest.fn())).toEqual({
    mode: 'date',
    value: new Date(TEST_NOW),
    is24Hour: false,
    onValueChange: expect.any(Function),
  });
});

it('passes the picked timestamp to onChange', () => {
  const onChange = jest.fn();

  openDialog(onChange).onValueChange({}, new Date(TEST_NOW - 60_000));

  expect(onChange.mock.calls).toEqual([[TEST_NOW - 60_000]]);
});
