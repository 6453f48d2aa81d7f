import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useDevice } from '../device/context';
import { Button } from '../kit/button';
import { Choice, type Option } from '../kit/choice';
import { Cell, Group } from '../kit/group';
import { Input, useFieldFrame, type InputProps } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { Column, Inline } from '../kit/layout';
import { Picker } from '../kit/picker';
import { size, space, type, useColours } from '../kit/theme';
import { formatDay } from '../time/format';
import { useField } from './use-field';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** A group of fields. */
export function Fields({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Group title={title}>
      <Cell gap="l">{children}</Cell>
    </Group>
  );
}

/** `beside` is a button that works on the text, such as Scan. */
type TextProps = FieldProps & InputProps & { beside?: ReactNode };

export function TextField({ name, label, hint, beside, ...input }: TextProps): ReactNode {
  const { value = '', error, onChange, ref } = useField<string | number>(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Inline>
        <Column grow>
          <Input
            {...input}
            ref={ref}
            label={label}
            value={String(value)}
            isInvalid={Boolean(error)}
            onChangeText={onChange}
          />
        </Column>
        {beside}
      </Inline>
    </Labelled>
  );
}

interface OptionProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

export function ChoiceField<Value>({ name, label, hint, options }: OptionProps<Value>): ReactNode {
  const { value, error, onChange } = useField<Value>(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}

export function PickerField({ name, label, hint, options }: OptionProps<string>): ReactNode {
  const { value, error, onChange } = useField<string>(name);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Picker
        label={label}
        options={options}
        value={value}
        isInvalid={Boolean(error)}
        onChange={onChange}
      />
    </Labelled>
  );
}

interface DateProps extends FieldProps {
  mode?: 'date' | 'time';
  /** Adds a button that empties the field, which a phone's picker cannot do. */
  optional?: boolean;
}

/** Holds `YYYY-MM-DD`, or `HH:mm` in time mode. */
export function DateField({ name, label, hint, mode = 'date', optional }: DateProps): ReactNode {
  const { value = '', error, onChange } = useField<string>(name);
  const { DateInput } = useDevice();
  const frame = useFieldFrame(Boolean(error));
  const style = {
    color: useColours().text,
    fontSize: type.body.fontSize,
    minHeight: size.target,
    paddingInline: space.m,
  };
  const text = value && mode === 'date' ? formatDay(value) : value;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Inline style={{ alignItems: 'flex-start' }}>
        <Column gap="none" grow style={frame}>
          <DateInput
            mode={mode}
            label={label}
            value={value}
            text={text || 'Choose'}
            onChange={onChange}
            style={style}
          />
        </Column>
        {optional && value !== '' && (
          <Button
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            iconOnly
            onPress={() => onChange('')}
          />
        )}
      </Inline>
    </Labelled>
  );
}
