import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import { useSyncMark } from '../session/state';

/** Says that the complaint or record with this id has not reached the server, if it has not. */
export function SyncMark({ id }: { id: string }): ReactNode {
  const mark = useSyncMark(id);
  if (mark === 'attention')
    return <Badge label="Needs attention" tone="danger" icon={TriangleAlert} />;
  return mark && <Badge label="pending sync" tone="warning" icon={CloudUpload} />;
}
