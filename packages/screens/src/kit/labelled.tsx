import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from './announce';
import { Column } from './layout';
import { Detail, Text } from './text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it and its error right below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text kind="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" aria-live="assertive">
          <Text kind="label" colour="danger">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Detail>{hint}</Detail> : null}
    </Column>
  );
}
