import type { Action } from '../audit/actions';
import type { Complaint } from '../complaints/complaint';
import type { Notice } from '../notifications/notification';
import type { Site } from '../units/unit';
import type { Change } from './change';

/** One audited piece of a decision. Its audit event is derived from it, so none is forgotten. */
export interface Step {
  action: Action;
  /** The complaint whose audit chain this joins, as it stood before the command. */
  complaint?: Complaint;
  /** What the timeline shows under the action, such as a reason. */
  detail?: string | null;
  changes: Change[];
  /** The customer and unit that the complaint is about from this step on. */
  site?: Site;
  notices?: Notice[];
  /** Small files that must exist as soon as the rows do. */
  files?: { key: string; bytes: Uint8Array }[];
}
