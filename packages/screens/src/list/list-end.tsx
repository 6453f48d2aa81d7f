import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { SetUpFirst, useNeedsSetup } from '../admin/setup';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { Detail } from '../kit/text';
import { useIsOnline } from '../session/state';
import type { Cards } from './use-cards';

interface Props {
  list: Cards;
  isFiltered: boolean;
  onClear: () => void;
  onNew: () => void;
}

/** What follows the last card, or stands in for the cards when there are none. */
export function ListEnd({ list, isFiltered, onClear, onNew }: Props): ReactNode {
  const isOnline = useIsOnline();
  const needsSetup = useNeedsSetup();

  if (list.cards.length === 0 && !isFiltered) {
    if (needsSetup) return <SetUpFirst />;
    return (
      <EmptyState
        icon={ClipboardList}
        title="No complaints yet"
        text="Jobs appear here as soon as they are logged or assigned to you."
      >
        <Button label="New complaint" look="main" icon={Plus} onPress={onNew} />
      </EmptyState>
    );
  }
  if (list.problem) {
    return (
      <Column>
        <Banner text={`Older complaints may be missing. ${list.problem}`} />
        <Button label="Look again" onPress={list.retry} />
      </Column>
    );
  }
  if (list.isLoading) return <Detail centred>Looking for older complaints…</Detail>;
  if (list.cards.length > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="No complaints match"
      text={
        isOnline
          ? 'Try fewer filters, or part of a name, phone, serial or ticket number.'
          : 'Only this device was searched. Connect to search older complaints too.'
      }
    >
      <Button label="Show all complaints" onPress={onClear} />
    </EmptyState>
  );
}
