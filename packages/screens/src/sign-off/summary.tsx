import type { ReactNode } from 'react';
import { Cell } from '../kit/group';
import { Text } from '../kit/text';

export function Summary({ text }: { text: string }): ReactNode {
  return (
    <Cell>
      {text.split('\n').map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </Cell>
  );
}
