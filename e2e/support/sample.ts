import { randomUUID } from 'node:crypto';
import type { Username } from '@fsc/dev/sample/accounts';
import type { stories } from '@fsc/dev/sample/complaints';
import { sampleId } from '@fsc/dev/sample/ids';
import { drawSignature } from '@fsc/dev/sample/pictures';

export function complaintId(story: keyof typeof stories) {
  return sampleId('complaint', story);
}

export function userId(username: Username) {
  return sampleId('user', username);
}

/** Input for `createComplaint`, with a new customer and unit in Pune. */
export function newComplaint(overrides = {}) {
  return {
    id: randomUUID(),
    serialNo: `NEW-${randomUUID().slice(0, 8)}`,
    category: 'not-working',
    description: 'The inverter does not start.',
    priority: 'P2',
    customer: {
      id: randomUUID(),
      name: 'Asha Bhosale',
      phone: '98765 43210',
      address: '5 FC Road, Pune',
      regionId: sampleId('region', 'Pune'),
    },
    unit: {
      id: randomUUID(),
      modelId: sampleId('model', 'Helio 5 kW inverter'),
      installDate: '2025-08-31',
    },
    ...overrides,
  };
}

export function newLog(id: string, text = 'Checked the wiring', type = 'note') {
  return { id: randomUUID(), complaintId: id, type, text };
}

export async function newSignOff(id: string, overrides = {}) {
  return {
    id: randomUUID(),
    complaintId: id,
    customerName: 'Asha Bhosale',
    signaturePng: await drawSignature(),
    summary: 'Work done: fixed',
    ...overrides,
  };
}
