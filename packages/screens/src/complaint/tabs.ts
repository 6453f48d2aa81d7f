import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Signature from 'lucide-react-native/icons/signature';
import { EvidenceTab } from '../evidence/evidence-tab';
import { OverviewTab } from '../overview/overview-tab';
import { PartsTab } from '../parts/parts-tab';
import { SignOffTab } from '../sign-off/sign-off-tab';
import { VisitsTab } from '../visits/visits-tab';
import { WorkLogTab } from '../work-log/work-log-tab';

export const complaintTabs = [
  { key: 'overview', label: 'Overview', icon: Info, Content: OverviewTab },
  { key: 'visits', label: 'Visits', icon: CalendarClock, Content: VisitsTab },
  { key: 'work-log', label: 'Work log', icon: NotebookPen, Content: WorkLogTab },
  { key: 'evidence', label: 'Evidence', icon: Camera, Content: EvidenceTab },
  { key: 'parts', label: 'Parts', icon: Package, Content: PartsTab },
  { key: 'sign-off', label: 'Sign-off', icon: Signature, Content: SignOffTab },
] as const;
