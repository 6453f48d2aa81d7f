import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Sends `text` to VoiceOver, since iOS has no live regions. Android and browsers announce the
 * caller's `aria-live` view themselves, so an announcement there would be a duplicate.
 */
export function announceText(text: string): void {
  if (Platform.OS !== 'ios') return;
  // Without `queue`, each error of a form would interrupt the previous one.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` on mount and whenever it changes, unless it is undefined. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
