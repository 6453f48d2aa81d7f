import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';

const light = {
  ground: '#F1F2F6',
  surface: '#FFFFFF',
  line: '#D5D7DE',
  outline: '#7A7E8A',
  scrim: '#00000080',
  text: '#111216',
  neutral: '#4B4E58',
  neutralTint: '#E4E5EB',
  accent: '#0A50D0',
  accentTint: '#DEE9FE',
  danger: '#B3151B',
  dangerTint: '#FDE4E3',
  warning: '#7A4300',
  warningTint: '#FFE9BD',
  success: '#0D6330',
  successTint: '#D8F3E0',
  active: '#5A2BB8',
  activeTint: '#ECE3FE',
  /** A map that has no tiles. */
  land: '#EFF2E9',
  town: '#DFE4D3',
  /** Text on any of the strong colours above. */
  onFill: '#FFFFFF',
};

export type Colours = typeof light;
export type Colour = keyof Colours;

const dark: Colours = {
  ground: '#000000',
  surface: '#1C1C1F',
  line: '#38393F',
  outline: '#85889A',
  scrim: '#000000B3',
  text: '#F5F5F7',
  neutral: '#B4B6C0',
  neutralTint: '#313238',
  accent: '#8AB8FF',
  accentTint: '#152C55',
  danger: '#FF9A94',
  dangerTint: '#4A1715',
  warning: '#FFC65C',
  warningTint: '#402C05',
  success: '#72DB97',
  successTint: '#103A20',
  active: '#C9B1FF',
  activeTint: '#31205A',
  land: '#232826',
  town: '#323935',
  onFill: '#0B0C10',
};

/** A meaning, drawn as its strong colour on its tint. */
export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success' | 'active';

/** Signatures are dark on white in both themes, as they will be on paper. */
export const paper = { sheet: '#FFFFFF', ink: '#111216', hint: '#5F636E' };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { group: 12, sheet: 20, capsule: 999 };
export const size = { target: 48, mainButton: 56, column: 760, desk: 1000, shortWindow: 700 };

export const type = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;

/**
 * One listener for the whole app. In a browser, a component that asks for the scheme while it is
 * changing, as `useColorScheme` does, can keep the others from hearing of the change.
 */
let isDark = Appearance.getColorScheme() === 'dark';
const watchers = new Set<() => void>();
Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  for (const notify of watchers) notify();
});

function watchScheme(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(watchScheme, () => isDark);
}

export function useColours(): Colours {
  return useIsDark() ? dark : light;
}

/** Layout follows the window's width, never the platform. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= size.desk;
}

/** A small phone, one on its side or one with large text: few lines fit in its height. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < size.shortWindow;
}
