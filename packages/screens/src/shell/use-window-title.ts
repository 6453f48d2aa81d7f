import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { useDevice } from '../device/context';

/** True around the list that a desk keeps beside the current screen. */
export const IsBesideContext = createContext(false);

/** Names the browser's tab, and so its history and bookmarks, after the screen in front. */
export function useWindowTitle(title: string): void {
  const { nameWindow } = useDevice();
  const isBeside = use(IsBesideContext);
  useFocusEffect(
    useCallback(() => (isBeside ? undefined : nameWindow?.(title)), [isBeside, nameWindow, title]),
  );
}
