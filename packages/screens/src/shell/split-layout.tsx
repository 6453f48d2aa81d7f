import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours, useIsDesk } from '../kit/theme';
import { IsBesideContext } from './use-window-title';

/** The narrow pane of a desk, which holds a list. */
export function ListPane({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.list, { borderColor: useColours().line }]}>
      <IsBesideContext value>{children}</IsBesideContext>
    </View>
  );
}

/** The layout of a section whose list stays beside the open screen on a desk. */
export function SplitLayout({ list }: { list: ReactNode }): ReactNode {
  const backgroundColor = useColours().ground;
  return (
    <View style={styles.across}>
      {useIsDesk() && <ListPane>{list}</ListPane>}
      <View style={styles.fill}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      </View>
    </View>
  );
}

/** Opens one of a section's rows in place of any other, so that Back always ends at its list. */
export function openFromList(section: string, row: string): void {
  router.dismissTo(section);
  router.push(`${section}/${row}`);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flex: 1, flexDirection: 'row' },
  list: { width: '36%', minWidth: 376, maxWidth: 440, borderRightWidth: 1 },
});
