import { omit } from 'es-toolkit';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The height of each mounted page footer, by its React id. A desk shows two pages at once. */
const footerHeightsAtom = atom<Record<string, number>>({});

const maxFooterHeightAtom = atom((get) => Math.max(0, ...Object.values(get(footerHeightsAtom))));

/** Returns the footer's `onLayout` handler, which records its height until it unmounts. */
export function useRecordFooterHeight(): (event: LayoutChangeEvent) => void {
  const footerId = useId();
  const setHeights = useSetAtom(footerHeightsAtom);

  useEffect(() => {
    return () => setHeights((heights) => omit(heights, [footerId]));
  }, [footerId, setHeights]);

  return (event) => {
    const { height } = event.nativeEvent.layout;
    setHeights((heights) => ({ ...heights, [footerId]: height }));
  };
}

export function useMaxFooterHeight(): number {
  return useAtomValue(maxFooterHeightAtom);
}
