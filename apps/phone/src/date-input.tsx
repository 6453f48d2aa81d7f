import type { DateInputProps } from '@fsc/screens/device/date-input';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The picker works in the phone's own zone, so values go in and out as that zone's wall time. */
function toLocalDate({ mode, value }: DateInputProps): Date {
  if (!value) return new Date();
  return new Date(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`);
}

/** Android opens its dialog. iOS unfolds a wheel under the field, which a second tap folds away. */
export function DateInput(props: DateInputProps): ReactNode {
  const { mode, value, text, label, onChange } = props;
  const { minHeight, ...textStyle } = props.style;
  const [isWheelOpen, setWheelOpen] = useState(false);

  function selectDate(date: Date): void {
    onChange(lightFormat(date, patterns[mode]));
  }

  /** `<DateTimePicker>` would reset the open dialog's selection to `value` on every render. */
  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value: toLocalDate(props),
      onValueChange: (_event, date) => selectDate(date),
    });
  }

  function toggleWheel(): void {
    if (value) {
      setWheelOpen(!isWheelOpen);
    } else {
      // The wheel emits only changes, so its initial value is selected as it opens.
      selectDate(new Date());
      setWheelOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={Platform.OS === 'android' ? openDialog : toggleWheel}
        style={{ minHeight, justifyContent: 'center' }}
      >
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {isWheelOpen && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={toLocalDate(props)}
          onValueChange={(_event, date) => selectDate(date)}
        />
      )}
    </>
  );
}
