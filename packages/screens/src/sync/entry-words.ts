import type { OutboxEntry } from '@fsc/client/outbox/entry';
import { actionLabels } from '@fsc/domain/audit/actions';
import { statuses, statusLabels } from '@fsc/domain/complaints/complaint';
import { evidenceTitle, mediaTypes } from '@fsc/domain/evidence/evidence';
import { addsEvidence } from '@fsc/domain/evidence/new-evidence';

/** The input fields that hold what a person typed. */
const TYPED_FIELDS = [
  'serialNo',
  'oldSerial',
  'newSerial',
  'assignedSerial',
  'name',
  'customerName',
  'phone',
  'address',
  'description',
  'testName',
  'reading',
  'verdict',
  'text',
  'nextAction',
  'outcome',
  'reason',
  'remark',
  'note',
];

export function titleOf(work: Pick<OutboxEntry, 'name' | 'input'>): string {
  const { name, input } = work;
  if (addsEvidence(work))
    return evidenceTitle({ ...work.input, ...mediaTypes[work.input.mediaType] });
  const to = statuses.find((status) => 'to' in input && input.to === status);
  return to ? `Change to ${statusLabels[to]}` : actionLabels[name];
}

/** The words in an unsent command, so that they can be read even if it never goes through. */
export function wordsOf({ input }: Pick<OutboxEntry, 'input'>): string {
  const values = new Map<string, unknown>(Object.entries(input));
  if (values.has('pass')) {
    values.set('reading', [values.get('value'), values.get('unit')].join(' ').trim() || null);
    values.set('verdict', values.get('pass') ? 'Pass' : 'Fail');
  }
  return TYPED_FIELDS.map((field) => values.get(field))
    .filter((value) => typeof value === 'string')
    .join(' · ');
}
