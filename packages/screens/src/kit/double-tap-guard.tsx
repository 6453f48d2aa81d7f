import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { size } from './theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;
/** The largest distance, on either axis, between the two taps of a double tap. */
const DOUBLE_TAP_SLOP = size.target / 2;

interface Point {
  x: number;
  y: number;
}

/** The position of the latest tap, for `DOUBLE_TAP_TIMEOUT_MS` after it. */
const recentTapAtom = atom<Point | null>(null);

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

const acceptTapAtom = atom(null, (get, set, event?: GestureResponderEvent): boolean => {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no coordinates.
  if (x === 0 && y === 0) return true;

  const tap = { x, y };
  const recentTap = get(recentTapAtom);
  if (recentTap && isWithinSlop(recentTap, tap)) return false;

  set(recentTapAtom, tap);
  setTimeout(() => {
    if (get(recentTapAtom) === tap) set(recentTapAtom, null);
  }, DOUBLE_TAP_TIMEOUT_MS);
  return true;
});

/**
 * The returned function records a press, and returns false if it is the second tap of a double tap.
 * All controls share the record, because the first tap often puts another control at its position.
 */
export function useAcceptTap(): (event?: GestureResponderEvent) => boolean {
  return useSetAtom(acceptTapAtom);
}

/**
 * Covers the position of a recent tap, so that a second tap cannot reach a view that is not a `Tap`,
 * such as a text field, a map or a sheet's scrim. Render it last in the root view and in each modal.
 */
export function DoubleTapGuard(): ReactNode {
  const tap = useAtomValue(recentTapAtom);
  if (!tap) return null;
  const position = { left: tap.x - DOUBLE_TAP_SLOP, top: tap.y - DOUBLE_TAP_SLOP };
  return (
    <View style={styles.layer}>
      <View collapsable={false} style={[styles.guard, position]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
  },
});
