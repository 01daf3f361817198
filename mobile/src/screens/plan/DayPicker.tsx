import { DAY, fromIst, istDay } from '@ambufleet/core/time';
import { View } from 'react-native';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';

interface DayPickerProps {
  /** As typed so far, which may not be a date. */
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DayPicker({ date, today, onChange }: DayPickerProps) {
  const days = [
    { value: today, label: 'Today' },
    { value: istDay(fromIst(today) + DAY), label: 'Tomorrow' },
  ];
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      <Segments label="Day" options={days} value={date} onChange={onChange} />
      <View style={{ width: 160 }}>
        <DateTimeInput label="Date" mode="date" value={date} onChange={onChange} />
      </View>
    </Row>
  );
}
