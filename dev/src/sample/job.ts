import { hash, randomUUID } from 'node:crypto';
import type { RecordRef } from '@fsc/domain/commands/command';
import type { InputOf } from '@fsc/domain/commands/registry';
import type { Complaint, Status } from '@fsc/domain/complaints/complaint';
import type { SiteChoice } from '@fsc/domain/complaints/site-choice';
import type { EvidenceTag } from '@fsc/domain/evidence/evidence';
import { addHours, dayOf } from '@fsc/domain/time/calendar';
import { receivePiece } from '@fsc/server/media/receive';
import type { Services } from '@fsc/server/services';
import { memoize, once } from 'es-toolkit';
import type { Username } from './accounts';
import { act } from './act';
import type { parts } from './catalogues';
import { sampleId } from './ids';
import { drawInverter, drawSignature } from './pictures';
import { siteChoice, type SampleSerial } from './sites';

export interface Report extends Pick<Complaint, 'category' | 'description' | 'priority'> {
  serialNo: SampleSerial;
  hoursAgo: number;
  supervisor?: Username;
  assignee?: Username;
}

/** The things that people do on a sample complaint. Each takes a few minutes of its own clock. */
export interface Job {
  wait: (hours: number) => void;
  planVisit: (hoursFromNow: number, nextAction: string) => Promise<void>;
  arrive: () => Promise<void>;
  leave: (outcome: string) => Promise<void>;
  comeBack: () => Promise<void>;
  log: (entry: Omit<InputOf<'addWorkLog'>, keyof RecordRef>) => Promise<void>;
  photo: (tag: EvidenceTag) => Promise<string>;
  requestPart: (code: keyof typeof parts, reason: string) => Promise<RecordRef>;
  fitPart: (request: RecordRef) => Promise<void>;
  swap: (newSerial: string) => Promise<RecordRef>;
  resolve: (resolution: string) => Promise<void>;
  close: () => Promise<void>;
}

const inverterPhoto = memoize(drawInverter);
const signature = once(drawSignature);

async function addPhoto(
  services: Services,
  by: Username,
  ref: RecordRef,
  tag: EvidenceTag,
): Promise<void> {
  const bytes = await inverterPhoto(tag !== 'defect');
  const sha256 = hash('sha256', bytes);
  const file = { ...ref, mediaType: 'image/jpeg', sha256, sizeBytes: bytes.length } as const;
  await act(services, by, 'addEvidence', { ...file, tag, source: 'camera' });
  await receivePiece(services, file, { start: 0, end: bytes.length, bytes: [bytes] });
}

export function logComplaint(services: Services, name: string, report: Report): Promise<Job> {
  const today = dayOf(services.clock.now(), services.settings.organisation.timeZone);
  return logComplaintAt(services, name, report, siteChoice(report.serialNo, today));
}

export async function logComplaintAt(
  services: Services,
  name: string,
  report: Omit<Report, 'serialNo'>,
  site: Required<SiteChoice>,
): Promise<Job> {
  const { hoursAgo, supervisor = 'supervisor', assignee, ...fields } = report;
  const worker = assignee ?? supervisor;
  const complaintId = sampleId('complaint', name);
  const now = services.clock.now();
  const newRef = (): RecordRef => ({ id: randomUUID(), complaintId });
  let visit = newRef();
  let time = addHours(now, -hoursAgo);

  function later(): Services {
    const at = time;
    time = addHours(time, 0.15);
    return { ...services, clock: { now: () => at } };
  }

  function move(by: Username, from: Status, to: Status): Promise<void> {
    return act(later(), by, 'changeStatus', { complaintId, from, to });
  }

  function checkIn(): Promise<void> {
    const { lat, lng } = site.customer;
    visit = newRef();
    return act(later(), worker, 'checkIn', { ...visit, lat, lng });
  }

  const assigneeId = assignee && sampleId('user', assignee);
  await act(later(), supervisor, 'createComplaint', {
    id: complaintId,
    ...fields,
    ...site,
    assigneeId,
  });

  const job: Job = {
    wait(hours) {
      time = addHours(time, hours);
    },
    planVisit: (hours, nextAction) =>
      act(later(), worker, 'planVisit', {
        ...newRef(),
        plannedAt: addHours(now, hours),
        nextAction,
      }),
    async arrive() {
      await checkIn();
      await move(worker, 'Open', 'InProgress');
    },
    leave: (outcome) => act(later(), worker, 'checkOut', { ...visit, outcome }),
    comeBack: checkIn,
    log: (entry) => act(later(), worker, 'addWorkLog', { ...newRef(), ...entry }),
    async photo(tag) {
      const ref = newRef();
      await addPhoto(later(), worker, ref, tag);
      return ref.id;
    },
    async requestPart(code, reason) {
      const ref = newRef();
      await act(later(), worker, 'requestPart', {
        ...ref,
        partId: sampleId('part', code),
        qty: 1,
        reason,
      });
      return ref;
    },
    async fitPart(request) {
      await act(later(), supervisor, 'decidePart', { ...request, status: 'approved' });
      await act(later(), worker, 'installPart', request);
    },
    async swap(newSerial) {
      const evidenceIds = [await job.photo('replacement')];
      const ref = newRef();
      const swap = { ...ref, oldSerial: site.serialNo, newSerial, evidenceIds };
      await act(later(), worker, 'recordReplacement', swap);
      return ref;
    },
    async resolve(text) {
      await job.log({ type: 'resolution', text });
      await act(later(), worker, 'recordSignOff', {
        ...newRef(),
        customerName: site.customer.name,
        signaturePng: await signature(),
        summary: `Reported: ${report.description}\nWork done: ${text}`,
      });
      await move(worker, 'InProgress', 'Resolved');
    },
    close: () => move(supervisor, 'Resolved', 'Closed'),
  };
  return job;
}
