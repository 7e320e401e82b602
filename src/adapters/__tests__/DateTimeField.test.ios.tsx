import { fireEvent, render, screen } from '@testing-library/react-native';
import { TEST_NOW } from '../../../test/buildEntry';
import { DateTimeField } from '../DateTimeField';

it('passes the timestamp of a native change event to onChange', () => {
  const onChange = jest.fn();
  render(<DateTimeField mode="time" label="Start time" value={TEST_NOW} onChange={onChange} />);

  fireEvent(screen.getByLabelText('Start time'), 'change', {
    nativeEvent: { timestamp: TEST_NOW - 60_000, utcOffset: 0 },
  });

  expect(onChange.mock.calls).toEqual([[TEST_NOW - 60_000]]);
});
