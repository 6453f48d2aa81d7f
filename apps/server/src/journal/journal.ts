import type { Step } from '@fsc/domain/changes/step';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import type { Version } from '@fsc/domain/sync/protocol';
import { audit, type AuditedStep, type Stamp } from '../audit/chain';
import { lockComplaintsById } from '../complaints/load';
import type { Transaction } from '../database/database';
import { lostRace } from '../database/errors';
import { buildLiveEvents } from '../live/events';
import { removeDeletedMedia } from '../media/deleted';
import { deliverNotifications } from '../notifications/deliver';
import type { Services } from '../services';
import { withHistoryRenewed } from './history';
import { buildSaveStatements, saveStatement, type Receipt } from './save';

const ATTEMPTS = 3;

/** The one way that business data is written: by commands, jobs and imports alike. */
export interface Journal {
  tx: Transaction;
  /** Locks and loads those of `ids` that exist. Their viewers get a push after any change. */
  lockComplaints: (ids: string[]) => Promise<Map<string, ComplaintFile>>;
  /** Adds steps to the next write, and returns them as audited. Times default to now. */
  record: (steps: Step[], stamp: Pick<Stamp, 'actorId'> & Partial<Stamp>) => Step[];
  addReceipt: (receipt: Receipt) => void;
  /** Writes what has been recorded so far, so that the transaction's next query sees it. */
  flush: () => Promise<void>;
  /** Writes a step that is on no complaint, and keeps none of it in memory. All devices then sync. */
  saveInBulk: (step: Step, actorId: Stamp['actorId']) => void;
}

interface JournalOptions {
  /** A session to exclude from complaint pushes. */
  originSessionId?: string;
  attemptsLeft?: number;
}

interface Written {
  steps: AuditedStep[];
  notificationIds: string[];
  openedVersions: Map<string, Version>;
  inBulk?: boolean;
}

function createJournal({ clock, media }: Services, tx: Transaction, written: Written): Journal {
  let steps: AuditedStep[] = [];
  let receipts: Receipt[] = [];

  async function save(): Promise<void> {
    const statements = buildSaveStatements(steps, receipts);
    written.steps = written.steps.concat(steps);
    steps = [];
    receipts = [];
    const notifications = await Promise.all(
      statements.map((statement) => tx.rows<{ id: string }>(statement)),
    );
    for (const { id } of notifications.flat()) written.notificationIds.push(id);
  }

  return {
    tx,
    async lockComplaints(ids) {
      const locked = await lockComplaintsById(tx, ids);
      for (const { file, version } of locked) written.openedVersions.set(file.id, version);
      return new Map(locked.map(({ file }) => [file.id, file]));
    },
    record(newSteps, { actorId, receivedAt = clock.now(), at = receivedAt }) {
      const audited = audit(newSteps, { actorId, at, receivedAt }).map(withHistoryRenewed);
      steps = steps.concat(audited);
      return audited;
    },
    addReceipt: (receipt) => receipts.push(receipt),
    async flush() {
      if (steps.length === 0 && receipts.length === 0) return;
      const files = steps.flatMap((step) => step.files ?? []);
      await Promise.all(files.map(({ key, bytes }) => media.write(key, bytes)));
      tx.commitWith(save());
    },
    saveInBulk(step, actorId) {
      const at = clock.now();
      written.inBulk = true;
      tx.commitWith(tx.rows(saveStatement(audit([step], { actorId, at, receivedAt: at }))));
    },
  };
}

/**
 * Runs `work` in a transaction and saves what it recorded, then tells devices. Work that loses a
 * race with another transaction runs again, so it must have no effect outside the journal.
 */
export async function inJournal<Result>(
  services: Services,
  work: (journal: Journal) => Promise<Result>,
  { originSessionId, attemptsLeft = ATTEMPTS }: JournalOptions = {},
): Promise<Result> {
  const written: Written = { steps: [], notificationIds: [], openedVersions: new Map() };
  let result: Result;
  try {
    result = await services.db.transaction(async (tx) => {
      const journal = createJournal(services, tx, written);
      const answer = await work(journal);
      await journal.flush();
      return answer;
    });
  } catch (error) {
    if (attemptsLeft <= 1 || !lostRace(error)) throw error;
    return inJournal(services, work, { originSessionId, attemptsLeft: attemptsLeft - 1 });
  }

  services.bus.publish(buildLiveEvents(written.steps, written.openedVersions, originSessionId));
  if (written.inBulk) services.bus.publish([{ kind: 'everything' }]);
  await deliverNotifications(services, written.notificationIds);
  await removeDeletedMedia(services, written.steps);
  return result;
}
