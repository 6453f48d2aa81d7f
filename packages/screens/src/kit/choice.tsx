import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFieldFrame } from './input';
import { Inline } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { space, useColours } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string | null;
}

/** Options in the order of a record of labels. */
export function optionsFrom(labels: Record<string, string>): Option<string>[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in sight and each one tap away. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { accent } = useColours();
  const frame = useFieldFrame();
  return (
    <Inline wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              frame,
              styles.option,
              options.length === 4 && styles.twoByTwo,
              isChosen && { backgroundColor: accent, borderColor: accent },
            ]}
          >
            <Text kind="label" colour={isChosen ? 'onFill' : 'text'} centred>
              {option.label}
            </Text>
            {option.detail ? (
              <Text kind="detail" colour={isChosen ? 'onFill' : 'neutral'} centred>
                {option.detail}
              </Text>
            ) : null}
          </Tap>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  option: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.m, paddingVertical: space.xs },
  twoByTwo: { minWidth: '48%' },
});
