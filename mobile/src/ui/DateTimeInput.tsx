import { formatIst, fromIst, istDay } from '@ambufleet/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { serverNow } from '../platform/clock';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { WALL_FORMATS, type DateTimeInputProps } from './inputProps';
import { PickerButton } from './PickerButton';

const SHOWN_FORMATS = { datetime: 'D MMM YYYY, HH:mm', date: 'D MMM YYYY', time: 'HH:mm' };
const timeZoneName = 'Asia/Kolkata';

export function DateTimeInput({ label, mode, value, onChange, invalid }: DateTimeInputProps) {
  const [draft, setDraft] = useState<Date | null>(null);
  const held = () =>
    value ? fromIst(mode === 'time' ? `${istDay(serverNow())}T${value}` : value) : serverNow();

  function commit(date: Date) {
    setDraft(null);
    onChange(formatIst(date.getTime(), WALL_FORMATS[mode]));
  }

  // Android asks for the day and the time in two dialogs.
  function askOnAndroid(part: 'date' | 'time', from: Date) {
    DateTimePickerAndroid.open({
      mode: part,
      value: from,
      timeZoneName,
      is24Hour: true,
      onValueChange: (_event, date) =>
        mode === 'datetime' && part === 'date' ? askOnAndroid('time', date) : commit(date),
    });
  }

  function open() {
    if (Platform.OS === 'android') askOnAndroid(mode === 'time' ? 'time' : 'date', new Date(held()));
    else setDraft(new Date(held()));
  }

  return (
    <>
      <PickerButton
        label={label}
        shown={value ? formatIst(held(), SHOWN_FORMATS[mode]) : undefined}
        icon={mode === 'time' ? Clock : Calendar}
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Dialog
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => commit(draft)} style={{ flexGrow: 1 }} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            timeZoneName={timeZoneName}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Dialog>
      )}
    </>
  );
}
