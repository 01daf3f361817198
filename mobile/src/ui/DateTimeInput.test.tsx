import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../testing/render';
import { DateTimeInput } from './DateTimeInput';

test("the system's picker gives Indian wall time", async () => {
  const picked = new Date('2027-01-06T20:00:00Z');
  const onChange = jest.fn();
  if (Platform.OS === 'android') mockAndroidDialogDateChange(picked);
  renderScreen(<DateTimeInput label="When" mode="datetime" value="2027-01-05T09:00" onChange={onChange} />);

  fireEvent.press(screen.getByLabelText('When'));
  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    expect(picker.props).toMatchObject({
      timeZoneName: 'Asia/Kolkata',
      date: Date.parse('2027-01-05T03:30Z'),
    });
    fireEvent(picker, 'change', { nativeEvent: { timestamp: picked.getTime() } });
    fireEvent.press(screen.getByText('Done'));
  }
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-01-07T01:30'));
});
