import type { DateInputProps } from '@fsc/screens/device/date-input';
import DateTimePicker from '@react-native-community/datetimepicker';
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
  const [isOpen, setOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  function choose(date: Date): void {
    setOpen(isWheel);
    onChange(lightFormat(date, patterns[mode]));
  }

  function toggle(): void {
    // A wheel reports only turns, so the value that it opens on is taken at once.
    if (isWheel && !value) choose(new Date());
    else setOpen(!isOpen);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={toggle}
        style={{ minHeight, justifyContent: 'center' }}
      >
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={isWheel ? 'spinner' : 'default'}
          value={toLocalDate(props)}
          onValueChange={(_event, date) => choose(date)}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
