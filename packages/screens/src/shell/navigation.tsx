import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../kit/badge';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Logo } from '../kit/logo';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useUnreadCount } from '../notifications/use-unread-count';
import { useOrganisation, useUser } from '../session/state';
import { SyncLine } from '../sync/sync-line';
import { sectionOf, useDestinations, type Destination } from './destinations';

/** The list stays under every destination, so that Back always ends there. */
function goTo(path: string): void {
  router.dismissTo('/');
  if (path !== '/') router.push(path);
}

function Item({ path, label, icon, inSideBar }: Destination & { inSideBar?: boolean }): ReactNode {
  const colours = useColours();
  const isCurrent = sectionOf(usePathname()) === path;
  const unread = useUnreadCount();
  const count = path === '/notifications' ? unread : 0;
  const colour = isCurrent ? 'accent' : 'neutral';

  return (
    <Tap
      aria-label={count > 0 ? `${label}, ${count} unread` : label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => goTo(path)}
      style={[
        inSideBar ? styles.sideItem : styles.tabItem,
        inSideBar && isCurrent && { backgroundColor: colours.accentTint },
      ]}
    >
      <Icon glyph={icon} colour={colour} />
      <Text kind={inSideBar ? 'label' : 'caption'} colour={colour} numberOfLines={1}>
        {label}
      </Text>
      {count > 0 && (
        <View style={inSideBar ? styles.sideCount : styles.tabCount}>
          <Badge label={count > 99 ? '99+' : String(count)} tone="danger" solid />
        </View>
      )}
    </Tap>
  );
}

export function TabBar(): ReactNode {
  const { surface, line } = useColours();
  const paddingBottom = useSafeAreaInsets().bottom;
  const tabs = useDestinations().filter(({ inTabBar }) => inTabBar);
  return (
    <View
      role="navigation"
      style={[styles.tabBar, { backgroundColor: surface, borderColor: line, paddingBottom }]}
    >
      {tabs.map((destination) => (
        <Item key={destination.path} {...destination} />
      ))}
    </View>
  );
}

export function SideBar(): ReactNode {
  const { surface, line } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const safe = { paddingTop: space.m + top, paddingBottom: space.m + bottom };
  const organisation = useOrganisation();
  const user = useUser();
  const destinations = useDestinations();
  return (
    <Column
      role="navigation"
      style={[styles.sideBar, safe, { backgroundColor: surface, borderColor: line }]}
    >
      <Inline gap="m" style={styles.brand}>
        <Logo size={36} />
        <Column gap="none" grow>
          <Text kind="label">{organisation.name}</Text>
          <Detail numberOfLines={1}>{user.name}</Detail>
        </Column>
      </Inline>
      <ScrollView>
        {destinations.map((destination) => (
          <Item key={destination.path} {...destination} inSideBar />
        ))}
      </ScrollView>
      <SyncLine />
    </Column>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row', borderTopWidth: 1 },
  tabItem: { flex: 1, alignItems: 'center', paddingVertical: space.s },
  tabCount: { position: 'absolute', top: 2, left: '54%' },
  sideBar: { width: 248, padding: space.m, borderRightWidth: 1 },
  brand: { padding: space.xs },
  sideItem: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
  sideCount: { marginLeft: 'auto' },
});
