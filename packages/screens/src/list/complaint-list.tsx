import { filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import { xor } from 'es-toolkit';
import { NavigationAwareActivity, router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { BulkAssign } from '../assign/bulk-assign';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Inline } from '../kit/layout';
import { useIsDesk } from '../kit/theme';
import { QueueTiles } from '../queues/queue-tiles';
import { useRunsDesk } from '../queues/use-queues';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useHasCache, useIsOnline } from '../session/state';
import { Screen } from '../shell/screen';
import { ExportButton } from '../transfers/export-button';
import { ListAddress, type Opener } from './address';
import { Card } from './card';
import { CardList } from './card-list';
import { FilterChips } from './filter-chips';
import { ListEnd } from './list-end';
import { SearchBar } from './search-bar';
import { SkipLink } from './skip-link';
import { useCards } from './use-cards';

/**
 * On a phone, defers rendering while another screen covers the list. A browser would also measure
 * every covered card as empty. A desk's list is outside the stack and always visible.
 */
function PausedWhileCovered({ children }: { children: ReactNode }): ReactNode {
  if (useIsDesk()) return children;
  return <NavigationAwareActivity hideWhenNestedAtLevel={1}>{children}</NavigationAwareActivity>;
}

export const ComplaintList = memo(function ComplaintList(): ReactNode {
  const [filters, setFilters] = useState<ComplaintFilters>({});
  const [checkedIds, setCheckedIds] = useState<string[]>();
  const list = useCards(filters);
  const { cards } = list;
  const query = filterQuery(filters);
  const isOnline = useIsOnline();
  const hasCache = useHasCache();
  const isDesk = useIsDesk();
  const runsDesk = useRunsDesk();

  const address = useRef<Opener>(null);
  const openCard = useRef<HostInstance>(null);
  const listStart = useRef<HostInstance>(null);
  // The pane comes next in the page, so from here Tab enters it without passing every card.
  const listEnd = useRef<HostInstance>(null);

  const toggle = useCallback((id: string) => setCheckedIds((ids = []) => xor(ids, [id])), []);
  const open = useCallback((id: string) => {
    address.current?.open(id);
    listEnd.current?.focus();
  }, []);

  function logComplaint(): void {
    router.push('/complaints/new');
    listEnd.current?.focus();
  }

  const actions = (cards.length > 0 || query !== '') && (
    <>
      <ExportButton filters={filters} />
      {runsDesk && (
        <Button
          label="Select several"
          icon={ListChecks}
          iconOnly
          onPress={() => setCheckedIds([])}
        />
      )}
      <Button label="New complaint" look="filled" icon={Plus} iconOnly onPress={logComplaint} />
    </>
  );
  const stopChoosing = (): void => setCheckedIds(undefined);
  const offline = `Offline. ${query ? 'Searching only' : 'Showing'} what is saved on this device.`;

  return (
    <>
      <ListAddress ref={address} filters={filters} onChange={setFilters} />
      {isDesk && <View ref={listStart} tabIndex={-1} />}
      <SkipLink label="Skip the list" onPress={() => listEnd.current?.focus()} />
      <PausedWhileCovered>
        <Screen
          title="Complaints"
          back="never"
          scroll="none"
          actions={checkedIds ? <Button label="Done" onPress={stopChoosing} /> : actions}
          header={
            <>
              {!isOnline && <Banner icon={WifiOff} text={offline} />}
              {checkedIds ? (
                <BulkAssign cards={cards} checkedIds={checkedIds} onCheck={setCheckedIds} />
              ) : (
                <SearchBar filters={filters} onChange={setFilters} />
              )}
            </>
          }
        >
          {!hasCache ? (
            <ScrollView>
              <NotSyncedYet loadingLabel="Fetching your complaints" />
            </ScrollView>
          ) : (
            <CardList
              cards={cards}
              scrollKey={query}
              onEndReached={list.onEndReached}
              header={
                <>
                  {runsDesk && (
                    <View style={{ display: filters.q ? 'none' : 'flex' }}>
                      <QueueTiles chosen={filters.queue} onChange={setFilters} />
                    </View>
                  )}
                  <Inline wrap style={{ rowGap: 0 }}>
                    <FilterChips filters={filters} example={cards[0]} onChange={setFilters} />
                  </Inline>
                </>
              }
              renderCard={(card) => (
                <Card
                  complaint={card}
                  isChecked={checkedIds?.includes(card.id)}
                  onPress={checkedIds ? toggle : open}
                  openCardRef={openCard}
                />
              )}
              footer={
                <ListEnd
                  list={list}
                  isFiltered={query !== ''}
                  onClear={() => setFilters({})}
                  onNew={logComplaint}
                />
              }
            />
          )}
        </Screen>
      </PausedWhileCovered>
      <SkipLink
        label="Return to the list"
        onPress={() => (openCard.current ?? listStart.current)?.focus()}
      />
      {isDesk && <View ref={listEnd} tabIndex={-1} />}
    </>
  );
});
