import type { Queue } from '@fsc/domain/search/queues';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { Glyph } from '../kit/icon';
import type { Tone } from '../kit/theme';

/** How each queue is drawn, and what it asks of a supervisor. */
export const queueLooks: Record<Queue, { icon: Glyph; tone: Tone; task: string }> = {
  unassigned: { icon: UserPlus, tone: 'accent', task: 'Give new jobs to a technician' },
  'due-soon': { icon: Clock, tone: 'warning', task: 'Check jobs that are nearly due' },
  breached: { icon: TriangleAlert, tone: 'danger', task: 'Chase jobs past their deadline' },
  parts: { icon: Package, tone: 'active', task: 'Decide part requests' },
  review: { icon: ClipboardCheck, tone: 'success', task: 'Review finished jobs' },
  reassign: { icon: UserX, tone: 'danger', task: 'Hand over the jobs of people who have left' },
};
