import { statusLabels, type Priority, type Status } from '@fsc/domain/complaints/complaint';
import type { ComplaintCard } from '@fsc/domain/complaints/document';
import { isBreached, isDueSoon } from '@fsc/domain/sla/breach';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge } from '../kit/badge';
import type { Tone } from '../kit/theme';
import { formatDuration } from '../time/format';
import { useTimes } from '../time/use-times';

export const statusTones: Record<Status, Tone> = {
  Open: 'accent',
  InProgress: 'active',
  Resolved: 'success',
  Closed: 'neutral',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  return <Badge label={statusLabels[status]} tone={statusTones[status]} />;
}

export function PriorityBadge({ priority }: { priority: Priority }): ReactNode {
  return <Badge label={priority} tone={priority === 'P1' ? 'danger' : 'neutral'} />;
}

/** The time left, in amber for its last quarter, and the red badge once breached. */
export function DueBadge({ complaint }: { complaint: ComplaintCard }): ReactNode {
  const { now } = useTimes();
  if (complaint.slaBreached)
    return <Badge label="SLA breached" tone="danger" icon={TriangleAlert} solid />;
  if (complaint.resolvedAt) return null;

  const gap = formatDuration(Math.abs(Date.parse(complaint.dueAt) - Date.parse(now)));
  if (isBreached(complaint, now))
    return <Badge label={`${gap} overdue`} tone="danger" icon={Clock} />;
  return (
    <Badge
      label={`${gap} left`}
      tone={isDueSoon(complaint, now) ? 'warning' : 'neutral'}
      icon={Clock}
    />
  );
}
