import type { SyncMark as Mark } from '@fsc/client/cache/replay';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../kit/badge';
import { useSyncMark } from '../session/state';

const badgeProps: Record<Mark, ComponentProps<typeof Badge>> = {
  pending: { label: 'pending sync', tone: 'warning', icon: CloudUpload },
  attention: { label: 'Needs attention', tone: 'danger', icon: TriangleAlert },
};

/** A badge that is shown while the complaint or record `id` has unsent work. */
export function SyncBadge({ id }: { id: string }): ReactNode {
  const mark = useSyncMark(id);
  return mark && <Badge {...badgeProps[mark]} />;
}

/**
 * A `SyncBadge` that keeps its layout space after the work is sent. A sync can finish at any time,
 * and a reflow at that moment would move the button that the user is tapping.
 */
export function SyncMark({ id }: { id: string }): ReactNode {
  const mark = useSyncMark(id);
  const [lastMark, setLastMark] = useState(mark);
  if (mark && mark !== lastMark) setLastMark(mark);

  if (!lastMark) return null;
  return (
    <View aria-hidden={!mark} style={!mark && styles.invisible}>
      <Badge {...badgeProps[lastMark]} />
    </View>
  );
}

const styles = StyleSheet.create({ invisible: { opacity: 0 } });
