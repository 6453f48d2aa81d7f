import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ComplaintList } from '../list/complaint-list';
import { useIsDesk } from '../kit/theme';
import { sectionOf, useDestinations } from './destinations';
import { SideBar, TabBar } from './navigation';
import { ListPane } from './split-layout';

/** Puts navigation around the current screen, and on a desk keeps the list beside a complaint. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const isDesk = useIsDesk();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isOnTab = useDestinations().some(({ path, inTabBar }) => inTabBar && path === pathname);
  const hasTabBar = isOnTab && !isDesk;

  return (
    <View style={[styles.fill, isDesk && styles.across]}>
      {isDesk && <SideBar />}
      <View role="main" style={[styles.fill, styles.across]}>
        {isDesk && sectionOf(pathname) === '/' && (
          <ListPane>
            <ComplaintList />
          </ListPane>
        )}
        <SafeAreaInsetsContext value={hasTabBar ? { ...insets, bottom: 0 } : insets}>
          <View style={styles.fill}>{children}</View>
        </SafeAreaInsetsContext>
      </View>
      {hasTabBar && <TabBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
});
