import { useState, type ReactNode } from 'react';
import { Row } from './group';

const SHOWN_AT_A_TIME = 20;

interface Props<Item> {
  items: Item[];
  children: (item: Item) => ReactNode;
}

/** The rows of a group, a screenful at a time: a solar farm has hundreds of units and complaints. */
export function ShowMore<Item>({ items, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Row
          title={`Show more (${items.length - shown} left)`}
          colour="accent"
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
